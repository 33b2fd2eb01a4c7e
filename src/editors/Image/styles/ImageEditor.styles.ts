import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    backdrop: { flex: 1, backgroundColor: colors.imageBackdrop },
    size: { padding: spacing.md, textAlign: 'center' },
    presets: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  });
