import { StyleSheet } from 'react-native';
import type { Theme } from '../../../../theme';

export const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
    button: {
      minWidth: sizes.touchTarget,
      alignItems: 'center',
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs + spacing.xxs,
      borderRadius: radius.md,
      backgroundColor: colors.neutralTint,
    },
    text: { fontVariant: ['tabular-nums'] },
  });
