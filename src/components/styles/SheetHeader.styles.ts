import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    handle: {
      width: 36,
      height: 4,
      alignSelf: 'center',
      marginTop: spacing.sm,
      borderRadius: radius.full,
      backgroundColor: colors.border,
    },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingLeft: spacing.gutter,
      paddingRight: spacing.xs,
      paddingVertical: spacing.sm,
    },
    labels: { flex: 1 },
  });
