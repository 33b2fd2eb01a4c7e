import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    bar: {
      minHeight: 28,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.xs,
    },
    offline: { backgroundColor: colors.statusBanner },
    progress: { backgroundColor: colors.primaryTint },
    label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
    track: { flex: 1, minWidth: spacing.xxl },
  });
