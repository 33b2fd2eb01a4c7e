import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ radius, spacing }: Theme) =>
  StyleSheet.create({
    pill: {
      minHeight: 22,
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.sm - spacing.xxs,
      borderRadius: radius.sm,
    },
    label: { flexShrink: 1 },
  });
