import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, ProgressBar, useStyles } from '../../../components';
import { createStyles } from '../styles/ChecklistEditor.styles';

interface ChecklistProgressProps {
  itemCount: number;
  doneCount: number;
  isDoneHidden: boolean;
  onToggleDoneHidden: () => void;
}

export function ChecklistProgress({
  itemCount,
  doneCount,
  isDoneHidden,
  onToggleDoneHidden,
}: ChecklistProgressProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View>
      <View style={styles.progressRow}>
        {itemCount === 0 ? (
          <AppText variant="secondary" color="textSecondary">
            {t('checklist.empty')}
          </AppText>
        ) : (
          <View accessible style={styles.counts}>
            <AppText variant="number">
              {t('common.number', { value: doneCount })}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {t('checklist.ofTotalDone', { itemCount })}
            </AppText>
          </View>
        )}
        {(doneCount > 0 || isDoneHidden) && (
          <Button
            variant="text"
            isCompact
            label={t(
              isDoneHidden ? 'checklist.showDone' : 'checklist.hideDone',
            )}
            onPress={onToggleDoneHidden}
            style={styles.hideButton}
          />
        )}
      </View>
      <ProgressBar
        label={t('checklist.progress')}
        value={doneCount}
        max={itemCount}
      />
    </View>
  );
}
