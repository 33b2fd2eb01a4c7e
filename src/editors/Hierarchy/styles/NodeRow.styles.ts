import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const INDENT_WIDTH = 28;
// Half a touch target, so that a top-level chevron's target lies inside its row.
const FIRST_COLUMN_CENTER = 22;

/** The x coordinate of the chevron at `depth`, and of the line to its children. */
export function getColumnCenter(depth: number): number {
  return FIRST_COLUMN_CENTER + depth * INDENT_WIDTH;
}

export const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    grow: { flexGrow: 1 },
    list: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
    row: { justifyContent: 'center', borderRadius: radius.md },
    selected: { backgroundColor: colors.primaryTint },
    content: {
      minHeight: sizes.row,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingRight: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radius.md,
    },
    inline: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
    },
    stacked: { flex: 1, paddingVertical: spacing.xs },
    inlineLabels: { flex: 1 },
    labels: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      columnGap: spacing.sm,
    },
    title: { flexShrink: 1 },
    trailing: { flexDirection: 'row' },
    inlineTrailing: { maxWidth: '45%' },
    toggle: { position: 'absolute', marginLeft: -sizes.touchTarget / 2 },
  });
