import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    notices: {
      width: '100%',
      maxWidth: sizes.maxContentWidth,
      alignSelf: 'center',
    },
    notice: { marginHorizontal: spacing.gutter, marginTop: spacing.sm },
  });
