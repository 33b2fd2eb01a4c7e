import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    container: { gap: spacing.md },
    labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    label: { flex: 1 },
    counts: { fontVariant: ['tabular-nums'] },
    cancel: { marginTop: spacing.xs },
  });
