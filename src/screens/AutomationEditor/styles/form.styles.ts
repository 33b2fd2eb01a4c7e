import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    section: { gap: spacing.xs, marginTop: spacing.md },
    nestedSection: { marginTop: spacing.xs },
    chips: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
    },
    chip: { maxWidth: '100%' },
    valueFrame: {
      flexDirection: 'column',
      alignItems: 'stretch',
      paddingHorizontal: spacing.md,
    },
    reference: {
      color: colors.primaryStrong,
      backgroundColor: colors.primaryTint,
    },
  });
