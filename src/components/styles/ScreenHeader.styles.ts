import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ colors, sizes, spacing }: Theme) =>
  StyleSheet.create({
    bar: { backgroundColor: colors.surface },
    bordered: { borderBottomWidth: sizes.hairline, borderColor: colors.border },
    row: {
      minHeight: sizes.row,
      flexDirection: 'row',
      alignItems: 'center',
      padding: spacing.xs,
    },
    identity: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
    },
    // The subtitle wraps under a title that leaves it too little width.
    labels: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      columnGap: spacing.sm,
    },
    label: { maxWidth: '100%' },
  });
