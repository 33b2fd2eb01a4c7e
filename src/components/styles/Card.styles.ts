import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({
  colors,
  radius,
  shadows,
  sizes,
  spacing,
}: Theme) =>
  StyleSheet.create({
    card: {
      padding: spacing.lg,
      backgroundColor: colors.surface,
      borderWidth: sizes.hairline,
      borderColor: colors.border,
      borderRadius: radius.lg,
      boxShadow: shadows.card,
    },
  });
