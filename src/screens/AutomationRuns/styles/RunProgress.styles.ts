import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, radius, shadows, spacing }: Theme) =>
  StyleSheet.create({
    pill: {
      position: 'absolute',
      alignSelf: 'center',
      maxWidth: '80%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      marginTop: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radius.full,
      backgroundColor: colors.inverseSurface,
      boxShadow: shadows.floating,
      pointerEvents: 'none',
    },
    label: { flexShrink: 1 },
  });
