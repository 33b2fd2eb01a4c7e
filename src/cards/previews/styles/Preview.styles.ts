import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    content: {
      flex: 1,
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingBottom: spacing.md,
    },
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
    fill: { flex: 1 },
    value: { maxWidth: '60%' },
    done: { textDecorationLine: 'line-through' },
  });
