import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ colors, sizes, spacing }: Theme) =>
  StyleSheet.create({
    bar: { backgroundColor: colors.appBar },
    bordered: { borderBottomWidth: sizes.hairline, borderColor: colors.border },
    row: {
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.gutter,
    },
    title: { flexGrow: 1, flexShrink: 0, maxWidth: '100%' },
  });
