import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, spacing, typography }: Theme) =>
  StyleSheet.create({
    block: { flexDirection: 'row', gap: spacing.xs },
    quote: {
      paddingLeft: spacing.sm,
      borderLeftWidth: spacing.xxs,
      borderLeftColor: colors.border,
    },
    text: { flex: 1 },
    bold: { fontWeight: typography.bodyStrong.fontWeight },
    italic: { fontStyle: 'italic' },
    strikethrough: { textDecorationLine: 'line-through' },
    code: typography.codeCaption,
    link: { color: colors.primaryStrong },
  });
