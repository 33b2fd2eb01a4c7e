import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    stack: { gap: spacing.sm },
    output: {
      gap: spacing.xs,
      padding: spacing.lg,
      borderRadius: radius.lg,
      backgroundColor: colors.surfaceMuted,
    },
    target: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    targetChip: { flexShrink: 1 },
    hint: { textAlign: 'center' },
  });
