import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    card: { flexGrow: 1, padding: 0, overflow: 'hidden' },
    illustration: { height: 118 },
    skeletonIllustration: { backgroundColor: colors.neutralTint },
    labels: {
      flexGrow: 1,
      justifyContent: 'space-between',
      gap: spacing.xs,
      padding: spacing.md,
    },
    details: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    icons: { flexDirection: 'row', gap: spacing.xxs },
  });
