import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, sizes, spacing }: Theme) =>
  StyleSheet.create({
    emptyCard: { padding: 0 },
    noMatches: { paddingHorizontal: spacing.md, paddingVertical: spacing.lg },
    row: { flexDirection: 'row', alignItems: 'center' },
    copied: { backgroundColor: colors.primaryTint },
    // A value that does not fit beside its key wraps under it.
    pair: {
      flex: 1,
      minHeight: sizes.row,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignContent: 'center',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.md,
      rowGap: spacing.xxs,
      paddingLeft: spacing.md,
      paddingVertical: spacing.sm,
    },
    key: { maxWidth: '100%', alignItems: 'flex-start', gap: spacing.xxs },
    value: { maxWidth: '100%' },
  });
