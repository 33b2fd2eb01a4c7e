import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    container: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  });
