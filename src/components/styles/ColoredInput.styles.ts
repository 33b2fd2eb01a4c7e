import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    frame: { flexDirection: 'column', alignItems: 'stretch' },
    text: { padding: spacing.md },
    coloredCopy: { position: 'absolute', width: '100%' },
    // Android stores 'transparent' as 0, which also means that no colour is set.
    input: { color: `${colors.surface}00` },
  });
