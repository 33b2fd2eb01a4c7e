import { StyleSheet } from 'react-native';
import type { Theme } from '../../../../theme';

export const createStyles = ({ sizes }: Theme) =>
  StyleSheet.create({
    editButton: {
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'flex-end',
    },
  });
