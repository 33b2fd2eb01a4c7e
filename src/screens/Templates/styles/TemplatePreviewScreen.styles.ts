import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ radius, spacing }: Theme) =>
  StyleSheet.create({
    summary: { gap: spacing.md, paddingTop: spacing.lg },
    illustration: { height: 132, borderRadius: radius.lg },
  });
