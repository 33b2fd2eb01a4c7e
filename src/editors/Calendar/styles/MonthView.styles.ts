import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

/** Seven columns share the window's width, so larger text would be cut. */
export const MAX_GRID_FONT_SCALE = 1.4;

const CIRCLE_SIZE = 32;
const MARK_SIZE = 5;

export const createStyles = ({ colors, sizes, spacing, typeColors }: Theme) =>
  StyleSheet.create({
    surface: {
      backgroundColor: colors.surface,
      borderBottomWidth: sizes.hairline,
      borderBottomColor: colors.border,
      paddingVertical: spacing.xs,
      alignItems: 'center',
    },
    column: { width: '100%', maxWidth: sizes.maxContentWidth },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.gutter,
      paddingRight: spacing.xs,
    },
    monthButton: {
      flex: 1,
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
    },
    monthName: { flexShrink: 1 },
    pager: { overflow: 'hidden', marginTop: spacing.xs },
    adjacentPage: { position: 'absolute', top: 0, left: 0, right: 0 },
    week: { flexDirection: 'row', paddingHorizontal: spacing.xs },
    weekday: { flex: 1, textAlign: 'center' },
    day: {
      flex: 1,
      minHeight: sizes.touchTarget + spacing.xs,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xxs,
    },
    circle: {
      width: CIRCLE_SIZE,
      height: CIRCLE_SIZE,
      borderRadius: CIRCLE_SIZE / 2,
      overflow: 'hidden',
      alignItems: 'center',
      justifyContent: 'center',
    },
    today: { backgroundColor: colors.primaryTint },
    selected: { backgroundColor: colors.primaryStrong },
    marks: { height: MARK_SIZE, flexDirection: 'row', gap: spacing.xxs },
    mark: {
      width: MARK_SIZE,
      borderRadius: MARK_SIZE / 2,
      backgroundColor: typeColors.orange.icon,
    },
  });
