import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, radius, sizes }: Theme) =>
  StyleSheet.create({
    indicator: {
      ...StyleSheet.absoluteFill,
      overflow: 'hidden',
      pointerEvents: 'none',
      borderWidth: sizes.hairline,
      borderStyle: 'dashed',
      borderColor: colors.primary,
      borderRadius: radius.lg,
      backgroundColor: colors.primaryTint,
    },
  });
