import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

/** The size of a large `IconTile`. */
const TILE_SIZE = 40;

export const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      gap: spacing.xs,
      paddingVertical: spacing.sm,
      borderRadius: radius.lg,
    },
    outline: {
      width: TILE_SIZE,
      height: TILE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: sizes.hairline,
      borderStyle: 'dashed',
      borderColor: colors.iconMuted,
      borderRadius: radius.md,
    },
    label: { maxWidth: '100%', textAlign: 'center' },
  });
