import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
    content: {
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.gutter,
    },
  });
