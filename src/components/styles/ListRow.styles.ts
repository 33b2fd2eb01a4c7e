import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ colors, sizes, spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    selected: { backgroundColor: colors.primaryTint },
    body: {
      flex: 1,
      minHeight: sizes.row,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
    },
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
      maxWidth: '70%',
      paddingRight: spacing.md,
    },
  });
