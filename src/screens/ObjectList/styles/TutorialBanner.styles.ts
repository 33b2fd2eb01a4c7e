import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    banner: { marginHorizontal: spacing.gutter, marginTop: spacing.lg },
    body: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.md,
      borderRadius: radius.lg,
      backgroundColor: colors.primaryTint,
    },
    playBadge: {
      padding: spacing.xs,
      borderRadius: radius.full,
      backgroundColor: colors.brand,
    },
    labels: { flex: 1, gap: spacing.xxs },
    title: { marginRight: spacing.xl },
    dismissButton: { position: 'absolute', top: 0, right: 0 },
  });
