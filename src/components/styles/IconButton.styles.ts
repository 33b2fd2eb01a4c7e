import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.md,
    },
    square: { width: sizes.touchTarget, height: sizes.touchTarget },
    labelled: {
      flexGrow: 1,
      minWidth: sizes.touchTarget,
      minHeight: sizes.row,
      gap: spacing.xxs,
      paddingHorizontal: spacing.xxs,
      paddingVertical: spacing.xs,
    },
    selected: { backgroundColor: colors.primaryTint },
    disabled: { opacity: 0.35 },
  });
