import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      gap: spacing.xl,
      padding: spacing.gutter,
      borderBottomWidth: sizes.hairline,
      borderColor: colors.border,
    },
    header: { backgroundColor: colors.surfaceMuted },
    cell: {
      flex: 1,
      height: spacing.md,
      borderRadius: radius.sm,
      backgroundColor: colors.border,
    },
    titleCell: { flex: 2 },
  });
