import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ radius, sizes }: Theme) =>
  StyleSheet.create({
    handle: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.full,
    },
  });
