import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ colors, sizes, spacing }: Theme) =>
  StyleSheet.create({
    // A trailing control that would squeeze the title moves to a second line.
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      alignItems: 'center',
    },
    selected: { backgroundColor: colors.primaryTint },
    body: {
      flex: 1,
      minWidth: '40%',
      minHeight: sizes.row,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
    },
    wideBody: { minWidth: '60%' },
    bodyAfterControl: { paddingLeft: 0 },
    bodyBeforeControl: { paddingRight: spacing.sm },
    disabled: { opacity: 0.45 },
    leadingControl: {
      minWidth: sizes.rowIcon + 2 * spacing.md,
      alignItems: 'center',
    },
    trailingControl: {
      flexDirection: 'row',
      alignItems: 'center',
      maxWidth: '100%',
      paddingVertical: spacing.xs,
      paddingRight: spacing.md,
    },
  });
