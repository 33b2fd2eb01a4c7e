import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    field: { marginBottom: spacing.xs },
    boxes: { flexDirection: 'row', gap: spacing.sm },
    box: {
      flex: 1,
      minHeight: 64,
      alignItems: 'center',
      justifyContent: 'center',
      // Makes up the width of the focused border, so that the boxes keep their size.
      padding: sizes.hairline,
      backgroundColor: colors.background,
      borderColor: colors.border,
      borderRadius: radius.md,
      borderWidth: sizes.hairline,
    },
    focusedBox: {
      padding: 0,
      backgroundColor: colors.surface,
      borderColor: colors.primary,
      borderWidth: 2 * sizes.hairline,
    },
    invalidBox: { borderColor: colors.error },
    caret: { width: 2, height: spacing.xxl, backgroundColor: colors.primary },
    input: {
      position: 'absolute',
      inset: 0,
      color: 'transparent',
      // iOS sends no touches to a view whose opacity is 0.01 or less.
      opacity: 0.02,
    },
  });
