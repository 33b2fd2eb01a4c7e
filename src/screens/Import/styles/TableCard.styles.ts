import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, sizes, spacing }: Theme) =>
  StyleSheet.create({
    question: { margin: spacing.md, marginBottom: spacing.xs },
    grid: { flexGrow: 1 },
    column: { flexGrow: 1 },
    nextColumn: { borderLeftWidth: sizes.hairline, borderColor: colors.border },
    header: {
      minHeight: sizes.row,
      justifyContent: 'center',
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      backgroundColor: colors.surfaceMuted,
    },
    kind: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    kindName: { flexShrink: 1 },
    cell: {
      height: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: spacing.md,
      borderTopWidth: sizes.hairline,
      borderColor: colors.border,
    },
  });
