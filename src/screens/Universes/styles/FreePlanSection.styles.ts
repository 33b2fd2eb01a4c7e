import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { paddingTop: spacing.xs },
    header: { flexDirection: 'row', alignItems: 'center' },
    usage: { flex: 1, marginVertical: spacing.sm },
    button: { marginRight: -spacing.md },
  });
