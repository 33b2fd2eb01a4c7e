import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, useStyles } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import type { UniverseSummary } from '../../../models/universes';
import { createStyles } from '../styles/UniverseCard.styles';
import { TypeBreakdown } from './TypeBreakdown';

interface UniverseCardProps {
  universe: UniverseSummary;
  onPress: () => void;
  onLongPress: () => void;
}

export function UniverseCard({
  universe,
  ...pressHandlers
}: UniverseCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatNumber, formatRelativeTime } = useFormatters();

  return (
    <Card style={styles.card} {...pressHandlers}>
      <View style={styles.header}>
        <View style={styles.labels}>
          <AppText variant="heading" numberOfLines={2}>
            {universe.name}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {t('universes.updated', {
              time: formatRelativeTime(universe.lastUpdatedAt),
            })}
          </AppText>
        </View>
        <View style={styles.total}>
          <AppText variant="number">
            {formatNumber(universe.objectCount)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('universes.objectUnit', { count: universe.objectCount })}
          </AppText>
        </View>
      </View>
      <TypeBreakdown typeCounts={universe.typeCounts} />
    </Card>
  );
}
