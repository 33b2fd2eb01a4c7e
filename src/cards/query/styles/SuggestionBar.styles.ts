import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    // The height is reserved without chips too, so the Run button does not move.
    bar: { minHeight: sizes.touchTarget },
    target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
    chip: {
      minWidth: sizes.touchTarget,
      maxWidth: 6 * sizes.touchTarget,
      minHeight: sizes.compactControl,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.md,
      borderRadius: radius.md,
      backgroundColor: colors.neutralTint,
    },
  });
