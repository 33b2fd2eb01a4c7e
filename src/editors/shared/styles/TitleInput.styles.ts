import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    container: { flex: 1, overflow: 'hidden' },
    input: { paddingVertical: spacing.sm },
    truncatedText: { marginVertical: spacing.sm },
    // The input lies over the truncated text, so that a tap still focuses it.
    overlay: { position: 'absolute', top: 0, left: 0, right: 0 },
    transparentText: { color: 'transparent' },
  });
