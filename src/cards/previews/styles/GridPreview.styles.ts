import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, radius, spacing, typeColors }: Theme) =>
  StyleSheet.create({
    rows: { rowGap: spacing.xs },
    row: {
      width: '100%',
      flex: 1,
      minHeight: spacing.xl,
      flexDirection: 'row',
      gap: spacing.xs,
    },
    cell: {
      flex: 1,
      justifyContent: 'center',
      borderRadius: radius.sm,
      backgroundColor: colors.neutralTint,
    },
    header: { backgroundColor: typeColors.violet.tile },
    text: { paddingHorizontal: spacing.xs },
  });
