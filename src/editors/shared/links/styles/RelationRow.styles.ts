import { StyleSheet } from 'react-native';
import type { Theme } from '../../../../theme';

const MAX_PILL_WIDTH = 132;

export const createStyles = ({ sizes }: Theme) =>
  StyleSheet.create({
    editButton: {
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      maxWidth: MAX_PILL_WIDTH,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'flex-end',
    },
  });
