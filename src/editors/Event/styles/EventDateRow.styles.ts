import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    buttons: {
      flexShrink: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      columnGap: spacing.xs,
    },
    target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
    button: {
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs + spacing.xxs,
      borderRadius: radius.md,
      backgroundColor: colors.neutralTint,
    },
    buttonText: { fontVariant: ['tabular-nums'] },
    error: { margin: spacing.md, marginTop: 0 },
  });
