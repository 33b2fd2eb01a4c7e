import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    bar: { height: 6, flexDirection: 'row', gap: spacing.xs },
    track: {
      flex: 1,
      borderRadius: radius.full,
      backgroundColor: colors.border,
    },
    fill: {
      height: '100%',
      borderRadius: radius.full,
      backgroundColor: colors.primary,
    },
  });
