import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ colors, radius, shadows, sizes }: Theme) =>
  StyleSheet.create({
    item: {
      overflow: 'hidden',
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderLeftWidth: sizes.hairline,
      borderRightWidth: sizes.hairline,
    },
    first: {
      borderTopWidth: sizes.hairline,
      borderTopLeftRadius: radius.lg,
      borderTopRightRadius: radius.lg,
    },
    last: {
      borderBottomWidth: sizes.hairline,
      borderBottomLeftRadius: radius.lg,
      borderBottomRightRadius: radius.lg,
      boxShadow: shadows.card,
    },
  });
