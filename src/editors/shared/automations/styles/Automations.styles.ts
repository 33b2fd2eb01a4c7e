import { StyleSheet } from 'react-native';
import type { Theme } from '../../../../theme';

export const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    buttons: { gap: spacing.sm },
    sheet: { gap: spacing.md },
    hint: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      padding: spacing.sm,
      backgroundColor: colors.primaryTint,
    },
    hintText: { flexShrink: 1 },
  });
