import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    viewport: { flex: 1, overflow: 'hidden' },
    fill: { flex: 1 },
    hidden: { opacity: 0 },
    layer: {
      position: 'absolute',
      left: 0,
      top: 0,
      width: '100%',
      height: '100%',
      transformOrigin: 'left top',
    },
    canvas: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
    grid: {
      ...StyleSheet.absoluteFill,
      pointerEvents: 'none',
      backgroundColor: colors.background,
    },
    bottomLeft: {
      position: 'absolute',
      bottom: spacing.md,
      left: spacing.gutter,
    },
    bottomRight: {
      position: 'absolute',
      bottom: spacing.md,
      right: spacing.gutter,
    },
  });
