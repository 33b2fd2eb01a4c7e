import { StyleSheet } from 'react-native';
import { themes, type Theme } from '../../../theme';

export const createStyles = ({
  colors,
  radius,
  shadows,
  sizes,
  spacing,
  typeColors,
}: Theme) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.background },
    fill: { flex: 1 },
    item: { pointerEvents: 'none' },
    text: { flex: 1, overflow: 'hidden', padding: spacing.sm },
    // The tint is translucent, so an opaque base hides the items below.
    stickyBase: {
      overflow: 'hidden',
      backgroundColor: colors.surface,
      borderWidth: sizes.hairline,
      borderColor: typeColors.amber.base,
      borderRadius: radius.md,
    },
    stickyTint: { backgroundColor: typeColors.amber.tile },
    placeholder: { ...StyleSheet.absoluteFill },
    exportNotice: {
      position: 'absolute',
      top: spacing.md,
      left: spacing.gutter,
      right: spacing.gutter,
      boxShadow: shadows.floating,
    },
    exportHost: {
      ...StyleSheet.absoluteFill,
      overflow: 'hidden',
      pointerEvents: 'none',
    },
    exportView: {
      position: 'absolute',
      overflow: 'hidden',
      backgroundColor: themes.light.colors.background,
    },
    exportContent: { position: 'absolute', transformOrigin: 'left top' },
  });
