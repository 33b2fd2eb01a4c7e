import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    content: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xl,
      paddingHorizontal: spacing.xl,
      paddingVertical: spacing.xxl,
    },
    labels: { width: '100%', maxWidth: 320, gap: spacing.sm },
    text: { textAlign: 'center' },
    actions: { minWidth: 152, maxWidth: 296, gap: spacing.md },
    wide: { maxWidth: '100%' },
    stackedActions: { width: '100%' },
  });
