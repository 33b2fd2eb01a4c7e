import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ radius, spacing }: Theme) =>
  StyleSheet.create({
    canvas: { flex: 1, margin: spacing.md, marginTop: 0 },
    item: {
      position: 'absolute',
      justifyContent: 'center',
      overflow: 'hidden',
    },
    tile: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.sm,
    },
  });
