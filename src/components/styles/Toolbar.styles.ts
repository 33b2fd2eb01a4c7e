import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    items: { flexGrow: 1, justifyContent: 'space-around', padding: spacing.xs },
    button: {
      flexGrow: 1,
      minWidth: sizes.row,
      maxWidth: 120,
      minHeight: sizes.row,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xxs,
      padding: spacing.xs,
      borderRadius: radius.md,
    },
    selected: { backgroundColor: colors.primaryTint },
    disabled: { opacity: 0.35 },
  });
