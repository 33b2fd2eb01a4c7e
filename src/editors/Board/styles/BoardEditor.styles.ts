import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.background },
    fill: { flex: 1 },
    columns: { gap: spacing.sm, padding: spacing.md },
    filterBar: {
      paddingTop: spacing.md,
      paddingHorizontal: spacing.gutter,
      gap: spacing.xs,
      marginBottom: -spacing.xs,
    },
    entryBar: {
      paddingTop: spacing.xs,
      paddingBottom: spacing.sm,
      paddingHorizontal: spacing.gutter,
      gap: spacing.xs,
    },
    entryRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  });
