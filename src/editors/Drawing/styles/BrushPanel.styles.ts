import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

const SWATCH_SIZE = 28;

export const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    panel: {
      paddingVertical: spacing.xs,
      borderTopWidth: sizes.hairline,
      borderColor: colors.border,
    },
    inactive: { opacity: 0.4 },
    colors: {
      flexGrow: 1,
      justifyContent: 'space-between',
      // Aligns the outer swatches, not their touch targets, with the gutter.
      paddingHorizontal: spacing.gutter - (sizes.touchTarget - SWATCH_SIZE) / 2,
      paddingTop: spacing.xxs,
    },
    colorTarget: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    ring: {
      padding: spacing.xxs,
      borderWidth: 2,
      borderColor: 'transparent',
      borderRadius: radius.full,
    },
    swatch: {
      width: SWATCH_SIZE,
      height: SWATCH_SIZE,
      borderRadius: radius.full,
    },
    widths: { marginHorizontal: spacing.gutter, marginBottom: spacing.xxs },
  });
