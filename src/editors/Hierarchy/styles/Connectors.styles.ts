import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const LINE_WIDTH = 1;
export const CORNER_RADIUS = 8;

export const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    line: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      width: LINE_WIDTH,
      backgroundColor: colors.iconMuted,
    },
    lineToCorner: { bottom: '50%', marginBottom: CORNER_RADIUS },
    lineFromChevron: { top: '50%', marginTop: spacing.md },
    branch: { position: 'absolute', top: '50%', marginTop: -CORNER_RADIUS },
  });
