import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, useStyles, useTheme } from '../../../components';
import type { UniverseSummary } from '../../../models/universes';
import { createStyles } from '../styles/TypeBreakdown.styles';
import { useTypeBreakdown } from '../viewmodel/useTypeBreakdown';

export function TypeBreakdown({
  typeCounts,
}: Pick<UniverseSummary, 'typeCounts'>): ReactElement {
  const { t } = useTranslation();
  const { typeColors } = useTheme();
  const styles = useStyles(createStyles);
  const { colorCounts, topTypes } = useTypeBreakdown(typeCounts);
  const isEmpty = topTypes.length === 0;

  return (
    <View style={styles.breakdown}>
      <View aria-hidden style={[styles.bar, isEmpty && styles.emptyBar]}>
        {colorCounts.map(({ color, count }) => (
          <View
            key={color}
            style={[
              styles.segment,
              { flexGrow: count, backgroundColor: typeColors[color].base },
            ]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {isEmpty && (
          <AppText variant="caption" color="textSecondary">
            {t('universes.noObjects')}
          </AppText>
        )}
        {topTypes.map(({ type, count }) => (
          <View key={type.id} style={styles.legendItem}>
            <Icon name={type.icon} color={type.color} size={16} />
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              style={styles.legendLabel}
            >
              {type.formatCount(count)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
