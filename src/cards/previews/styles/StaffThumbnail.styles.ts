import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const LINE_SPACING = 8;
export const STAFF_HEIGHT = 4 * LINE_SPACING;

export const createStyles = ({ colors, sizes, spacing }: Theme) =>
  StyleSheet.create({
    frame: {
      overflow: 'hidden',
      paddingTop: spacing.lg,
      paddingBottom: spacing.sm,
    },
    line: {
      position: 'absolute',
      left: 0,
      right: 0,
      height: sizes.hairline,
      backgroundColor: colors.iconMuted,
    },
    note: { position: 'absolute' },
  });
