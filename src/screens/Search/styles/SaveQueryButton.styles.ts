import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    // Aligns the label with the edge of the results card.
    button: { marginRight: -spacing.md, marginVertical: -spacing.xs },
  });
