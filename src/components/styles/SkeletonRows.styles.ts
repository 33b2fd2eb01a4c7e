import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.md,
    },
    tile: {
      width: sizes.rowTile,
      height: sizes.rowTile,
      borderRadius: radius.md,
      backgroundColor: colors.neutralTint,
    },
    labels: { flex: 1, gap: spacing.sm },
    title: {
      height: spacing.md,
      borderRadius: radius.sm,
      backgroundColor: colors.border,
    },
    subtitle: {
      width: '30%',
      height: spacing.sm,
      borderRadius: radius.sm,
      backgroundColor: colors.neutralTint,
    },
  });
