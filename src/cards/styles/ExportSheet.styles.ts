import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    form: { gap: spacing.lg },
    buttons: { gap: spacing.sm },
  });
