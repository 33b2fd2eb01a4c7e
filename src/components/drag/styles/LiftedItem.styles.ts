import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, radius, shadows }: Theme) =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      top: 0,
      left: 0,
      pointerEvents: 'none',
      zIndex: 1,
      // Android draws siblings in order of elevation before zIndex.
      elevation: 8,
    },
    background: {
      ...StyleSheet.absoluteFill,
      borderRadius: radius.lg,
      backgroundColor: colors.surface,
      boxShadow: shadows.floating,
    },
    outline: {
      ...StyleSheet.absoluteFill,
      borderWidth: 1.5,
      borderColor: colors.primary,
      borderRadius: radius.lg,
    },
  });
