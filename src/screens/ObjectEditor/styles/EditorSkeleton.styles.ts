import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, radius, spacing, typography }: Theme) =>
  StyleSheet.create({
    page: { gap: spacing.lg, padding: spacing.gutter },
    title: {
      width: '55%',
      height: typography.title.lineHeight,
      borderRadius: radius.sm,
      backgroundColor: colors.border,
    },
  });
