import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    content: { gap: spacing.lg, paddingTop: spacing.lg },
  });
