import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    notice: { margin: spacing.gutter, marginBottom: 0 },
  });
