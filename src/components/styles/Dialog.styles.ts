import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    panel: {
      flexGrow: 0,
      width: '100%',
      maxWidth: 344,
      backgroundColor: colors.surface,
      borderWidth: sizes.hairline,
      borderColor: colors.border,
      borderRadius: radius.lg,
    },
    widePanel: { maxWidth: 520 },
    content: { gap: spacing.lg, padding: spacing.xl },
    labels: { gap: spacing.xs },
  });
