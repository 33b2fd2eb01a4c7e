import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    target: {
      minHeight: sizes.touchTarget,
      flexShrink: 1,
      justifyContent: 'center',
    },
    body: {
      minHeight: 32,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.sm,
      backgroundColor: colors.appBarControl,
      borderRadius: radius.md,
    },
    label: { flexShrink: 1, paddingHorizontal: spacing.xxs },
  });
