import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    status: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
    },
    statusLabel: { flexShrink: 1, textAlign: 'center' },
    clock: { textAlign: 'center', marginBottom: spacing.sm },
    addButton: { marginRight: -spacing.md },
    duration: { fontVariant: ['tabular-nums'] },
    boundRow: {
      minHeight: sizes.row,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
    },
    boundLabel: { flexGrow: 1 },
  });
