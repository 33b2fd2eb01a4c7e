import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, sizes, spacing }: Theme) =>
  StyleSheet.create({
    footnote: { marginTop: spacing.lg, textAlign: 'center' },
    expandedRow: { backgroundColor: colors.background },
    details: {
      gap: spacing.sm,
      paddingLeft: sizes.rowTile + 2 * spacing.md,
      paddingRight: spacing.md,
      paddingBottom: spacing.xs,
    },
    excerpt: { gap: spacing.xs, padding: spacing.md },
    taskLine: { flexDirection: 'row', gap: spacing.xs },
    taskText: { flex: 1 },
  });
