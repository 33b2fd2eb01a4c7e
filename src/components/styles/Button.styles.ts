import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    target: {
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      justifyContent: 'center',
      borderRadius: radius.md,
    },
    body: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
      borderRadius: radius.md,
    },
    compact: {
      minHeight: sizes.compactControl,
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
    },
    outlined: { borderWidth: sizes.hairline, borderColor: colors.border },
    label: { flexShrink: 1, textAlign: 'center' },
  });
