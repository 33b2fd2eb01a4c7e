import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.lg, paddingTop: spacing.md },
    header: { flexDirection: 'row', gap: spacing.lg },
    labels: { flex: 1, gap: spacing.xxs, paddingTop: spacing.xs },
    total: { alignItems: 'flex-end' },
  });
