import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { flex: 1, backgroundColor: colors.surface },
    overlay: {
      position: 'absolute',
      inset: 0,
      backgroundColor: colors.surface,
    },
  });
