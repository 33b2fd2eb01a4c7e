import { StyleSheet } from 'react-native';
import type { Theme } from '../../../../theme';

export const createStyles = ({ colors, sizes, spacing }: Theme) =>
  StyleSheet.create({
    card: { padding: 0, overflow: 'hidden' },
    backlinksHeader: {
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      backgroundColor: colors.surfaceMuted,
      borderColor: colors.border,
      borderBottomWidth: sizes.hairline,
    },
    afterLinks: { borderTopWidth: sizes.hairline },
  });
