import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ radius, spacing }: Theme) =>
  StyleSheet.create({
    summary: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: spacing.sm - spacing.xxs,
      marginTop: spacing.xs,
    },
    group: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm - spacing.xxs,
    },
    token: {
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
      borderRadius: radius.sm,
    },
    label: { flexShrink: 1 },
  });
