import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { AppText } from './AppText';
import { Button } from './Button';
import { ProgressBar } from './ProgressBar';
import { createStyles } from './styles/OperationProgress.styles';
import { useStyles } from './useStyles';

interface OperationProgressProps {
  label: string;
  completedCount: number;
  /** 0 while the total is unknown. */
  totalCount: number;
  onCancel?: () => void;
}

export function OperationProgress({
  label,
  completedCount,
  totalCount,
  onCancel,
}: OperationProgressProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <AppText variant="bodyMedium" style={styles.label}>
          {label}
        </AppText>
        {totalCount > 0 ? (
          <AppText
            variant="secondary"
            color="textSecondary"
            style={styles.counts}
          >
            {t('common.progress', { completedCount, totalCount })}
          </AppText>
        ) : (
          <ActivityIndicator aria-hidden size={18} />
        )}
      </View>
      <ProgressBar label={label} value={completedCount} max={totalCount} />
      {onCancel && (
        <Button
          variant="outlined"
          label={t('common.cancel')}
          onPress={onCancel}
          style={styles.cancel}
        />
      )}
    </View>
  );
}
