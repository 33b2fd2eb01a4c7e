import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    spaced: { marginTop: spacing.md },
    progress: {
      flexGrow: 1,
      justifyContent: 'center',
      gap: spacing.lg,
      padding: spacing.gutter,
    },
    result: { flexGrow: 1, justifyContent: 'center' },
    hint: { textAlign: 'center' },
  });
