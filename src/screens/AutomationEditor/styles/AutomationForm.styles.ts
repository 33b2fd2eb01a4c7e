import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    heading: { gap: spacing.md, paddingTop: spacing.xs },
    name: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  });
