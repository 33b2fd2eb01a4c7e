import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ radius, sizes }: Theme) =>
  StyleSheet.create({
    tile: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.md,
    },
    small: { width: 28, height: 28 },
    medium: { width: sizes.rowTile, height: sizes.rowTile },
    large: { width: 40, height: 40 },
    hero: { width: 64, height: 64, borderRadius: radius.sheet },
  });
