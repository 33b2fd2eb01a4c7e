import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './Button';
import { createStyles } from './styles/DialogButtons.styles';
import { useStyles } from './useStyles';

interface DialogButtonsProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  canConfirm?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DialogButtons({
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  canConfirm = true,
  onConfirm,
  onCancel,
}: DialogButtonsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.row}>
      <Button
        variant="outlined"
        label={cancelLabel ?? t('common.cancel')}
        onPress={onCancel}
        style={styles.button}
      />
      <Button
        variant={isDestructive ? 'destructive' : 'filled'}
        label={confirmLabel}
        isLoading={isLoading}
        disabled={!canConfirm}
        onPress={onConfirm}
        style={styles.button}
      />
    </View>
  );
}
