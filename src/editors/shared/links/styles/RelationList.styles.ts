import { StyleSheet } from 'react-native';
import type { Theme } from '../../../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    list: { padding: spacing.gutter, paddingTop: spacing.xs },
  });
