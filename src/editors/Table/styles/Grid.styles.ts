import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';
import { ADD_COLUMN_WIDTH } from '../viewmodel/gridLayout';

const OUTLINE_WIDTH = 2;

export const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    grid: { flex: 1, overflow: 'hidden' },
    fill: { flex: 1 },
    body: { flexGrow: 1, flexDirection: 'row' },
    overlay: { position: 'absolute', width: '100%', height: '100%' },
    addRow: { position: 'absolute', left: 0 },
    row: { position: 'absolute', flexDirection: 'row' },
    cell: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: spacing.sm,
      borderRightWidth: sizes.hairline,
      borderBottomWidth: sizes.hairline,
      borderColor: colors.border,
    },
    frozenCell: { paddingLeft: spacing.md, borderRightWidth: OUTLINE_WIDTH },
    highlighted: { backgroundColor: colors.primaryTint },
    pressed: { backgroundColor: colors.pressedOverlay },
    text: { flex: 1 },
    number: { textAlign: 'right', fontVariant: ['tabular-nums'] },
    thumbnail: {
      height: sizes.rowTile,
      aspectRatio: 3 / 2,
      borderRadius: radius.sm,
    },
    checkbox: { flex: 1, alignItems: 'center' },
    outline: {
      position: 'absolute',
      borderWidth: OUTLINE_WIDTH,
      borderColor: colors.primary,
      pointerEvents: 'box-none',
    },
    input: {
      flex: 1,
      paddingHorizontal: spacing.sm - OUTLINE_WIDTH,
      backgroundColor: colors.surface,
    },

    band: {
      flexDirection: 'row',
      backgroundColor: colors.surfaceMuted,
      borderColor: colors.border,
    },
    header: { borderBottomWidth: sizes.hairline },
    totalHint: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      right: spacing.sm,
      justifyContent: 'center',
    },
    totals: { borderTopWidth: sizes.hairline },
    bandContent: { flexGrow: 1, flexDirection: 'row' },
    bandCell: {
      minHeight: sizes.row,
      justifyContent: 'center',
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
      borderRightWidth: sizes.hairline,
      borderColor: colors.border,
    },
    addColumn: {
      width: ADD_COLUMN_WIDTH,
      alignItems: 'center',
      justifyContent: 'center',
    },

    resizer: {
      position: 'absolute',
      height: '100%',
      width: sizes.touchTarget,
      left: -sizes.touchTarget / 2,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    resizeTarget: {
      width: sizes.touchTarget,
      height: sizes.row,
      alignItems: 'center',
      justifyContent: 'center',
    },
    resizeGrip: {
      width: 6,
      height: spacing.xl,
      borderRadius: radius.full,
      backgroundColor: colors.primary,
    },
    resizeGuide: {
      flex: 1,
      width: OUTLINE_WIDTH,
      backgroundColor: colors.primary,
      pointerEvents: 'none',
    },
    rowHandle: {
      position: 'absolute',
      right: 0,
      top: -OUTLINE_WIDTH,
      bottom: -OUTLINE_WIDTH,
      width: sizes.touchTarget,
      alignItems: 'flex-end',
      justifyContent: 'center',
    },
    liftedRow: {
      flex: 1,
      justifyContent: 'center',
      paddingLeft: spacing.md - OUTLINE_WIDTH,
      paddingRight: spacing.xl,
      backgroundColor: colors.primaryTint,
      pointerEvents: 'none',
    },
  });
