import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    heading: {
      alignItems: 'center',
      gap: spacing.sm,
      paddingTop: spacing.xxl,
      paddingBottom: spacing.xl,
    },
    title: { marginTop: spacing.sm, textAlign: 'center' },
    message: { maxWidth: '100%', textAlign: 'center' },
  });
