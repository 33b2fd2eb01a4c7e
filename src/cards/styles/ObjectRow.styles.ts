import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    tileSlot: { width: sizes.rowTile + 2 * spacing.md, alignItems: 'center' },
    thumbnail: {
      width: sizes.rowTile,
      height: sizes.rowTile,
      borderRadius: radius.md,
    },
    doneTitle: { textDecorationLine: 'line-through' },
  });
