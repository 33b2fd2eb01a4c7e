import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    card: { padding: 0, overflow: 'hidden' },
    progressRow: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignContent: 'center',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    counts: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
    hideButton: { marginRight: -spacing.md },
  });
