import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    lines: { gap: spacing.md, padding: spacing.gutter },
    line: {
      height: spacing.md,
      borderRadius: radius.sm,
      backgroundColor: colors.neutralTint,
    },
  });
