import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ sizes }: Theme) =>
  StyleSheet.create({
    target: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    disabled: { opacity: 0.45 },
  });
