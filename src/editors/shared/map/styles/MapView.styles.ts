import { StyleSheet } from 'react-native';
import type { Theme } from '../../../../theme';

export const createStyles = ({
  colors,
  radius,
  shadows,
  sizes,
  spacing,
}: Theme) =>
  StyleSheet.create({
    fill: { flex: 1, overflow: 'hidden' },
    skeleton: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.mapWater,
    },
    overlay: {
      position: 'absolute',
      left: spacing.gutter,
      right: spacing.gutter,
      bottom: spacing.gutter,
      gap: spacing.md,
      pointerEvents: 'box-none',
    },
    zoomButtons: {
      alignSelf: 'flex-end',
      borderWidth: sizes.hairline,
      borderColor: colors.border,
      borderRadius: radius.lg,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
  });
