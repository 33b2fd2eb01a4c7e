import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ sizes }: Theme) =>
  StyleSheet.create({
    icon: { width: sizes.rowIcon, alignItems: 'center' },
    tile: { width: sizes.rowTile, alignItems: 'center' },
  });
