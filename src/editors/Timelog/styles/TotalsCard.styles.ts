import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { paddingVertical: spacing.md },
    navigator: {
      flexDirection: 'row',
      alignItems: 'center',
      marginHorizontal: -spacing.md,
      marginBottom: spacing.xs,
    },
    period: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'center',
      columnGap: spacing.xs,
    },
    periodLabel: { flexShrink: 1, textAlign: 'center' },
    statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    statistic: { flexGrow: 1, minWidth: '45%' },
  });
