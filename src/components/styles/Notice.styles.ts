import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ radius, spacing }: Theme) =>
  StyleSheet.create({
    notice: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      gap: spacing.sm,
      padding: spacing.md,
      borderRadius: radius.md,
    },
    body: { flex: 1, gap: spacing.xs },
    action: { alignSelf: 'flex-start' },
    inlineNotice: {
      alignItems: 'center',
      paddingVertical: spacing.xs,
      paddingRight: spacing.sm,
    },
    // An action that would squeeze the title moves to a second line.
    inlineBody: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
    },
    inlineLabels: { flex: 1, minWidth: '60%', paddingVertical: spacing.sm },
  });
