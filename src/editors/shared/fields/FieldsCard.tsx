import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionRow, RowGroup } from '../../../components';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { getFieldValue } from '../../../models/fields';
import { EXTRA_FIELD_KINDS } from './fieldKinds';
import { FieldMenu } from './FieldMenu';
import { FieldRow, type FieldRowProps } from './FieldRow';
import { NewFieldDialog } from './NewFieldDialog';
import {
  useFieldsCardViewModel,
  type FieldsBinding,
} from './useFieldsCardViewModel';

interface FieldsCardProps extends FieldsBinding {
  /** Replaces `FieldRow`, for a type that presents some of its fields differently. */
  renderRow?: (rowProps: FieldRowProps) => ReactElement;
  /** Called before a linked object opens. */
  onNavigate?: () => void;
}

/** Edits an object's defined and extra fields. */
export function FieldsCard({
  renderRow = rowProps => <FieldRow {...rowProps} />,
  onNavigate,
  ...binding
}: FieldsCardProps): ReactElement {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();
  const viewModel = useFieldsCardViewModel(binding);
  const { visibleModal, showModal, isExtraField, openMenu } = viewModel;

  function openObject(objectId: string): void {
    onNavigate?.();
    openScreen('ObjectEditor', { objectId });
  }

  return (
    <View>
      <RowGroup inset="icon">
        {viewModel.fields.map(field => (
          <Fragment key={field.key}>
            {renderRow({
              field,
              value: getFieldValue(binding.values, field.key),
              onChange: (value, isTyping) =>
                viewModel.changeValue(field, value, isTyping),
              onOpenMenu: isExtraField(field.key)
                ? () => openMenu(field.key)
                : undefined,
              onOpenObject: openObject,
            })}
          </Fragment>
        ))}
        <ActionRow
          inset="icon"
          label={t('fields.add')}
          onPress={() => showModal('add')}
        />
      </RowGroup>
      <NewFieldDialog
        isVisible={visibleModal === 'add'}
        kinds={EXTRA_FIELD_KINDS}
        onSubmit={viewModel.addField}
        onClose={() => showModal(null)}
      />
      <FieldMenu
        field={viewModel.selectedField}
        kinds={EXTRA_FIELD_KINDS}
        visibleModal={visibleModal}
        onShowModal={showModal}
        onRename={viewModel.renameSelectedField}
        onChangeKind={viewModel.changeSelectedKind}
        extraActions={[
          {
            icon: 'trash-can-outline',
            label: t('fields.remove'),
            isDestructive: true,
            onPress: viewModel.removeSelectedField,
          },
        ]}
      />
    </View>
  );
}
