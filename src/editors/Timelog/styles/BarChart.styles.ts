import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const PLOT_HEIGHT = 92;
const AXIS_WIDTH = 48;
// A label is centred on its column and may be wider than it.
const LABEL_WIDTH = 88;

export const createStyles = ({ colors, sizes, spacing, typography }: Theme) => {
  const line = {
    position: 'absolute',
    left: 0,
    right: 0,
    height: sizes.hairline,
    backgroundColor: colors.border,
  } as const;

  return StyleSheet.create({
    plot: {
      height: PLOT_HEIGHT,
      marginTop: spacing.xxl,
      marginBottom: spacing.xl,
    },
    plotBesideAxis: {
      marginLeft: spacing.md,
      marginRight: AXIS_WIDTH - spacing.md,
    },
    baseline: { ...line, top: PLOT_HEIGHT },
    gridLine: line,
    gridLabel: {
      position: 'absolute',
      left: '100%',
      top: -typography.caption.lineHeight / 2,
      width: AXIS_WIDTH,
      height: spacing.xl,
      paddingLeft: spacing.xs,
    },
    columns: { position: 'absolute', inset: 0, flexDirection: 'row' },
    column: { flex: 1, alignItems: 'center' },
    label: {
      position: 'absolute',
      width: LABEL_WIDTH,
      alignItems: 'center',
      paddingVertical: spacing.xs,
      pointerEvents: 'none',
    },
    axisLabel: { top: PLOT_HEIGHT + spacing.xxs },
  });
};
