import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    tileSlot: { width: sizes.rowTile + 2 * spacing.md, alignItems: 'center' },
    doneTitle: { textDecorationLine: 'line-through' },
  });
