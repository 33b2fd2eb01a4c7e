import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

const NODE_SIZE = 58;

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    // The margins centre the node on its `left` and `top`.
    node: {
      position: 'absolute',
      width: NODE_SIZE,
      height: NODE_SIZE,
      marginLeft: -NODE_SIZE / 2,
      marginTop: -NODE_SIZE / 2,
      padding: spacing.sm,
    },
  });
