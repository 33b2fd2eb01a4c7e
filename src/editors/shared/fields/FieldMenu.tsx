import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionSheet,
  OptionSheet,
  PromptDialog,
  type SheetAction,
} from '../../../components';
import type { FieldDefinition, FieldKind } from '../../../models/fields';
import { FIELD_KIND_ICONS } from './fieldKinds';

export type FieldMenuModal = 'menu' | 'rename' | 'kind';

interface FieldMenuProps {
  field: FieldDefinition | undefined;
  kinds: readonly FieldKind[];
  /** The owner may use further names for modals of its own. */
  visibleModal: string | null;
  onShowModal: (modal: FieldMenuModal | null) => void;
  /** A thrown `UserFacingError` is shown under the name. */
  onRename: (label: string) => unknown;
  onChangeKind: (kind: FieldKind) => void;
  onKindSheetHidden?: () => void;
  extraActions: readonly SheetAction[];
}

/** The menu of one field, with the modals that rename it and change its kind. */
export function FieldMenu({
  field,
  kinds,
  visibleModal,
  onShowModal,
  onRename,
  onChangeKind,
  onKindSheetHidden,
  extraActions,
}: FieldMenuProps): ReactElement {
  const { t } = useTranslation();
  const closeModal = (): void => onShowModal(null);

  return (
    <>
      <ActionSheet
        isVisible={visibleModal === 'menu'}
        title={field?.label ?? ''}
        actions={[
          {
            icon: 'pencil-outline',
            label: t('fields.rename'),
            onPress: () => onShowModal('rename'),
          },
          {
            icon: 'swap-horizontal',
            label: t('fields.changeKind'),
            onPress: () => onShowModal('kind'),
          },
          ...extraActions,
        ]}
        onClose={closeModal}
      />
      <PromptDialog
        isVisible={visibleModal === 'rename'}
        title={t('fields.rename')}
        label={t('fields.name')}
        initialValue={field?.label}
        confirmLabel={t('common.save')}
        onSubmit={onRename}
        onClose={closeModal}
      />
      <OptionSheet
        isVisible={visibleModal === 'kind'}
        title={t('fields.changeKind')}
        subtitle={t('fields.changeKindHint')}
        options={kinds.map(kind => ({
          value: kind,
          label: t(`fields.kinds.${kind}`),
          icon: FIELD_KIND_ICONS[kind],
        }))}
        value={field?.kind}
        onChange={onChangeKind}
        onClose={closeModal}
        onHidden={onKindSheetHidden}
      />
    </>
  );
}
