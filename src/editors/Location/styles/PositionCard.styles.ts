import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

const MAP_HEIGHT = 200;

export const createStyles = ({
  colors,
  radius,
  shadows,
  sizes,
  spacing,
}: Theme) =>
  StyleSheet.create({
    card: { padding: 0, overflow: 'hidden' },
    map: { height: MAP_HEIGHT, pointerEvents: 'none' },
    copyButton: {
      position: 'absolute',
      top: spacing.sm,
      right: spacing.sm,
      borderRadius: radius.md,
      backgroundColor: colors.surface,
      boxShadow: shadows.floating,
    },
    placeholder: {
      minHeight: MAP_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      padding: spacing.lg,
    },
    placeholderText: { textAlign: 'center' },
    actions: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-evenly',
      paddingVertical: spacing.xxs,
      borderTopWidth: sizes.hairline,
      borderTopColor: colors.border,
    },
  });
