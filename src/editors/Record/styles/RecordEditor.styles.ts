import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    // A section header includes the gap above it.
    fields: { marginTop: -spacing.sm },
  });
