import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ colors, typography }: Theme) =>
  StyleSheet.create({
    highlight: {
      color: colors.primaryStrong,
      backgroundColor: colors.primaryTint,
      fontWeight: typography.bodyStrong.fontWeight,
    },
  });
