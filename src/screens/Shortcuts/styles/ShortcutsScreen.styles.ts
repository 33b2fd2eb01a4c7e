import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    caption: { marginTop: spacing.sm },
    setup: { gap: spacing.md },
    step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
    stepNumber: {
      minWidth: sizes.rowIcon,
      minHeight: sizes.rowIcon,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.full,
      backgroundColor: colors.primaryTint,
    },
    stepText: { flex: 1 },
    reset: { marginTop: spacing.xl },
  });
