import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    page: { gap: spacing.md, padding: spacing.gutter },
    card: { gap: spacing.lg },
    line: {
      height: spacing.sm,
      borderRadius: radius.sm,
      backgroundColor: colors.neutralTint,
    },
    title: { width: '35%', height: spacing.xl, backgroundColor: colors.border },
    caption: { width: '55%' },
  });
