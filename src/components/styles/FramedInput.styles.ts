import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderWidth: sizes.hairline,
      borderColor: colors.border,
      borderRadius: radius.md,
    },
    // A shadow thickens the border without moving the text.
    focused: {
      borderColor: colors.primary,
      boxShadow: `0 0 0 1px ${colors.primary}`,
    },
    invalid: {
      borderColor: colors.error,
      boxShadow: `0 0 0 1px ${colors.error}`,
    },
    icon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
    input: {
      flex: 1,
      minHeight: sizes.control - 2 * sizes.hairline,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
    },
    inputAfterIcon: { paddingLeft: spacing.xxl + spacing.sm },
    multiline: { minHeight: 2 * sizes.control, paddingVertical: spacing.md },
  });
