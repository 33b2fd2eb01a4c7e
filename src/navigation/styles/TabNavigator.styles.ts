import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

/** Excludes the bottom safe area. */
export const TAB_BAR_HEIGHT = 56;

export const createStyles = ({ colors, sizes, typography }: Theme) =>
  StyleSheet.create({
    tabBar: {
      backgroundColor: colors.surface,
      borderTopColor: colors.border,
      borderTopWidth: sizes.hairline,
      elevation: 0,
    },
    // At size 12, "Automations" is truncated in a window 320 wide.
    label: { ...typography.captionMedium, fontFamily: 'System', fontSize: 11 },
  });
