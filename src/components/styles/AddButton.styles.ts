import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ radius, shadows, spacing }: Theme) =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      right: spacing.gutter,
      bottom: spacing.gutter,
      borderRadius: radius.full,
      boxShadow: shadows.floating,
    },
    button: { borderRadius: radius.full },
  });
