import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    fullHeight: { flex: 1 },
    page: { paddingVertical: spacing.lg },
    gutter: { paddingHorizontal: spacing.gutter },
  });
