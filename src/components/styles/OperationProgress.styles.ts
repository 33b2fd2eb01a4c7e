import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    container: { gap: spacing.md },
    labels: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.md,
    },
    label: { flexGrow: 1, flexShrink: 1 },
    counts: { fontVariant: ['tabular-nums'] },
    cancel: { marginTop: spacing.xs },
  });
