import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    target: {
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      justifyContent: 'center',
      paddingVertical: spacing.xs,
    },
    chip: {
      minHeight: sizes.compactControl,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
      backgroundColor: colors.surface,
      borderWidth: sizes.hairline,
      borderColor: colors.border,
      borderRadius: radius.md,
    },
    selected: {
      backgroundColor: colors.primaryTint,
      borderColor: colors.primary,
    },
    label: { flexShrink: 1 },
  });
