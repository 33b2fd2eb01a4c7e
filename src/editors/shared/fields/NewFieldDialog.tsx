import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Chip,
  PromptDialog,
  useStyles,
  type ModalProps,
} from '../../../components';
import type { FieldKind } from '../../../models/fields';
import { FIELD_KIND_ICONS } from './fieldKinds';
import { createStyles } from './styles/NewFieldDialog.styles';

interface NewFieldDialogProps extends Omit<ModalProps, 'onShown'> {
  kinds: readonly FieldKind[];
  /** A thrown `UserFacingError` is shown under the name. */
  onSubmit: (label: string, kind: FieldKind) => unknown;
}

export function NewFieldDialog({
  kinds,
  onSubmit,
  onHidden,
  ...dialogProps
}: NewFieldDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [selectedKind, setSelectedKind] = useState<FieldKind>('text');

  return (
    <PromptDialog
      {...dialogProps}
      title={t('fields.newField')}
      label={t('fields.name')}
      confirmLabel={t('common.add')}
      onSubmit={label => onSubmit(label, selectedKind)}
      onHidden={() => {
        setSelectedKind('text');
        onHidden?.();
      }}
    >
      <View
        role="radiogroup"
        aria-label={t('fields.kind')}
        style={styles.kinds}
      >
        {kinds.map(kind => (
          <Chip
            key={kind}
            role="radio"
            icon={FIELD_KIND_ICONS[kind]}
            label={t(`fields.kinds.${kind}`)}
            isSelected={kind === selectedKind}
            onPress={() => setSelectedKind(kind)}
          />
        ))}
      </View>
    </PromptDialog>
  );
}
