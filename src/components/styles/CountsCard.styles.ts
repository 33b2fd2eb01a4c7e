import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    count: { flexGrow: 1, alignItems: 'center' },
  });
