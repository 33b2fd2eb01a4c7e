import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

const NODE_SIZE = 40;

export const createStyles = ({ colors, radius }: Theme) =>
  StyleSheet.create({
    layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    node: {
      position: 'absolute',
      width: NODE_SIZE,
      height: NODE_SIZE,
      margin: -NODE_SIZE / 2,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: colors.brandSurface,
      borderRadius: radius.full,
    },
    nodeTint: {
      position: 'absolute',
      inset: 0,
      backgroundColor: colors.onBrand,
      opacity: 0.16,
    },
  });
