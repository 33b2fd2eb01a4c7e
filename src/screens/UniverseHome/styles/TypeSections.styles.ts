import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    newType: {
      flexGrow: 1,
      minHeight: sizes.row,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      borderWidth: sizes.hairline,
      borderStyle: 'dashed',
      borderColor: colors.iconMuted,
      borderRadius: radius.lg,
    },
  });
