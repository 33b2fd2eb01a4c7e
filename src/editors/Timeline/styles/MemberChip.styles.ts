import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    target: {
      alignSelf: 'flex-start',
      maxWidth: '100%',
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
    },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      padding: spacing.xs,
      paddingRight: spacing.sm,
      borderRadius: radius.sm,
      backgroundColor: colors.neutralTint,
    },
    label: { flexShrink: 1 },
  });
