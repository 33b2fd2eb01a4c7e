import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    line: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xs },
    text: { flex: 1 },
  });
