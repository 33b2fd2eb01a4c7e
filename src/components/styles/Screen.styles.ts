import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ colors, sizes, spacing }: Theme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    limitedWidth: {
      width: '100%',
      maxWidth: sizes.maxContentWidth,
      alignSelf: 'center',
    },
    scrollContent: {
      flexGrow: 1,
      paddingHorizontal: spacing.gutter,
      paddingBottom: spacing.xl,
    },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.md,
    },
    footerInset: { backgroundColor: colors.surface },
  });
