import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, useStyles } from '../../../components';
import type { ImportPlan } from '../../../services/import/ImportPlan';
import { createStyles } from '../styles/ImportScreen.styles';

export function ImportCounts({ plan }: { plan: ImportPlan }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const counts = [
    { labelKey: 'fileImport.notes', count: plan.objects.length },
    { labelKey: 'fileImport.images', count: plan.images.length },
    { labelKey: 'fileImport.skipped', count: plan.skippedFiles.length },
  ] as const;

  return (
    <Card style={styles.counts}>
      {counts.map(({ labelKey, count }) => (
        <View key={labelKey} accessible style={styles.count}>
          <AppText variant="number">
            {t('common.number', { value: count })}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {t(labelKey, { count })}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
