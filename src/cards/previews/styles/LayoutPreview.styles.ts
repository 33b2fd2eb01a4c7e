import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    canvas: { flex: 1, margin: spacing.md, marginTop: 0 },
    item: {
      position: 'absolute',
      overflow: 'hidden',
    },
    tile: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.sm,
    },
    textTile: { backgroundColor: colors.neutralTint },
  });
