import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    columns: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md },
    column: { flex: 1, gap: spacing.sm },
    card: { gap: spacing.lg },
    title: {
      width: '80%',
      height: spacing.md,
      borderRadius: radius.sm,
      backgroundColor: colors.border,
    },
    detail: {
      width: '40%',
      height: spacing.sm,
      borderRadius: radius.sm,
      backgroundColor: colors.neutralTint,
    },
  });
