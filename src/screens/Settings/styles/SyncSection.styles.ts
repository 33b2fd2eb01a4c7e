import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    controls: { gap: spacing.xs, padding: spacing.sm },
    hint: { padding: spacing.xs, textAlign: 'center' },
  });
