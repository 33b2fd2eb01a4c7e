import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({
  colors,
  radius,
  shadows,
  sizes,
  spacing,
}: Theme) =>
  StyleSheet.create({
    empty: { ...StyleSheet.absoluteFill },
    listChip: {
      position: 'absolute',
      bottom: spacing.md,
      left: spacing.gutter,
    },
    hint: {
      position: 'absolute',
      top: spacing.sm,
      alignSelf: 'center',
      pointerEvents: 'none',
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      backgroundColor: colors.inverseSurface,
      borderRadius: radius.full,
    },
    palette: {
      position: 'absolute',
      left: spacing.sm,
      right: spacing.sm,
      bottom: spacing.sm,
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: spacing.xs,
      backgroundColor: colors.surfaceRaised,
      borderWidth: sizes.hairline,
      borderColor: colors.border,
      borderRadius: radius.lg,
      boxShadow: shadows.floating,
    },
  });
