import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    track: {
      width: 44,
      padding: spacing.xxs,
      borderRadius: radius.full,
      backgroundColor: colors.controlOutline,
    },
    checked: { backgroundColor: colors.primary },
    thumb: {
      width: 22,
      height: 22,
      borderRadius: radius.full,
      backgroundColor: colors.onBrand,
    },
  });
