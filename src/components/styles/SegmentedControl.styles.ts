import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({
  colors,
  radius,
  shadows,
  sizes,
  spacing,
}: Theme) =>
  StyleSheet.create({
    control: { flexDirection: 'row', maxWidth: '100%' },
    wrapping: { flexWrap: 'wrap' },
    // The track is drawn shorter than the segments' touch targets.
    track: {
      position: 'absolute',
      top: spacing.xs,
      bottom: spacing.xs,
      left: 0,
      right: 0,
      backgroundColor: colors.surfaceMuted,
      borderRadius: radius.md,
    },
    target: {
      flexGrow: 1,
      flexShrink: 1,
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      paddingVertical: spacing.xs + spacing.xxs,
      paddingHorizontal: spacing.xxs,
    },
    segment: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.sm,
      borderWidth: sizes.hairline,
      borderColor: 'transparent',
      borderRadius: radius.md - spacing.xxs,
    },
    compact: { paddingHorizontal: spacing.xs },
    selected: {
      backgroundColor: colors.surfaceRaised,
      borderColor: colors.border,
      boxShadow: shadows.card,
    },
    label: { flexShrink: 1, textAlign: 'center' },
  });
