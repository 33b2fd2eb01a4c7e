import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    notes: { minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
  });
