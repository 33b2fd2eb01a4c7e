import { StyleSheet } from 'react-native';
import type { Theme } from '../../../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    iconButton: { marginRight: -spacing.md },
    emptyMessage: { marginBottom: spacing.md },
  });
