import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({
  colors,
  radius,
  sizes,
  spacing,
  typeColors,
}: Theme) =>
  StyleSheet.create({
    list: { backgroundColor: colors.background },
    listContent: { paddingBottom: spacing.lg },
    column: {
      width: '100%',
      maxWidth: sizes.maxContentWidth,
      alignSelf: 'center',
      paddingHorizontal: spacing.gutter,
    },
    header: { paddingTop: spacing.xs },
    row: {
      minHeight: sizes.row,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.sm + spacing.xxs,
      paddingHorizontal: spacing.md,
    },
    accent: {
      width: 3,
      alignSelf: 'stretch',
      marginRight: spacing.xs,
      borderRadius: radius.full,
      backgroundColor: typeColors.orange.base,
    },
    fill: { flex: 1 },
    detail: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  });
