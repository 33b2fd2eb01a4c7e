import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';
import { createStyles } from './styles/CountsCard.styles';
import { useStyles } from './useStyles';

interface CountsCardProps {
  counts: readonly { label: string; count: number }[];
}

/** A row of large numbers over their labels. */
export function CountsCard({ counts }: CountsCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <Card style={styles.card}>
      {counts.map(({ label, count }) => (
        <View key={label} accessible style={styles.count}>
          <AppText variant="number">
            {t('common.number', { value: count })}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
