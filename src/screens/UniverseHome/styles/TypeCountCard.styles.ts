import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      flexGrow: 1,
      minHeight: sizes.row,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs + spacing.xxs,
      paddingLeft: spacing.sm,
      paddingRight: 0,
      paddingVertical: spacing.xs,
    },
    labels: { flex: 1 },
  });
