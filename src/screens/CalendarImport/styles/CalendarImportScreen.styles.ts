import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

const SWATCH_SIZE = 14;

export const createStyles = ({ radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    notice: { marginTop: spacing.lg },
    caption: { marginTop: spacing.md },
    swatch: {
      width: SWATCH_SIZE,
      height: SWATCH_SIZE,
      marginHorizontal: (sizes.rowIcon - SWATCH_SIZE) / 2,
      borderRadius: radius.full,
    },
  });
