import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

const BAR_HEIGHT = 6;

export const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    breakdown: { gap: spacing.md },
    bar: {
      height: BAR_HEIGHT,
      flexDirection: 'row',
      gap: spacing.xxs,
      borderRadius: radius.full,
      overflow: 'hidden',
    },
    emptyBar: { backgroundColor: colors.border },
    segment: { minWidth: BAR_HEIGHT },
    legend: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: spacing.md,
      rowGap: spacing.xs,
    },
    legendItem: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
    },
    legendLabel: { flexShrink: 1 },
  });
