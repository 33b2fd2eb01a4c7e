import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    // The buttons stack when their labels do not fit side by side.
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    button: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
  });
