import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

const MAX_BADGE_WIDTH = 80;

export const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    shape: {
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1.5,
      borderRadius: radius.full,
      backgroundColor: colors.surface,
    },
    centerCard: {
      gap: spacing.sm,
      paddingHorizontal: spacing.xs,
      borderRadius: radius.lg,
    },
    selectedShape: { borderWidth: 2.5, borderColor: colors.primary },
    circle: {
      ...StyleSheet.absoluteFill,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.full,
    },
    titleAbove: { justifyContent: 'flex-end' },
    text: { textAlign: 'center' },
    badge: {
      position: 'absolute',
      width: MAX_BADGE_WIDTH,
      alignItems: 'flex-end',
      marginLeft: spacing.xs - MAX_BADGE_WIDTH,
      marginTop: -spacing.xs,
    },
    badgeText: {
      overflow: 'hidden',
      paddingHorizontal: spacing.xs + spacing.xxs,
      paddingVertical: spacing.xxs,
      borderRadius: radius.md,
      backgroundColor: colors.inverseSurface,
    },
    label: {
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xxs,
      borderWidth: sizes.hairline,
      borderColor: colors.border,
      borderRadius: radius.sm,
      backgroundColor: colors.surface,
    },
    selectedLabel: {
      borderColor: colors.primaryTint,
      backgroundColor: colors.primaryTint,
    },
  });
