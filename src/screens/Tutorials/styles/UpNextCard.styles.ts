import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    card: { padding: 0 },
    picture: {
      overflow: 'hidden',
      borderTopLeftRadius: radius.lg - sizes.hairline,
      borderTopRightRadius: radius.lg - sizes.hairline,
    },
    badge: {
      position: 'absolute',
      right: spacing.sm,
      bottom: spacing.sm,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xxs,
      borderRadius: radius.sm,
      backgroundColor: colors.statusBanner,
    },
    details: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.md,
    },
    labels: { flex: 1, minWidth: '55%', gap: spacing.xxs },
  });
