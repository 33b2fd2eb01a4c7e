import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

/** Wider than any card. */
const OVERFLOW_COLUMN_GAP = 10_000;

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    // A line that does not fit wraps to a second column, which is outside the card.
    content: {
      flex: 1,
      flexWrap: 'wrap',
      alignContent: 'stretch',
      rowGap: spacing.sm,
      columnGap: OVERFLOW_COLUMN_GAP,
      paddingHorizontal: spacing.md,
      paddingBottom: spacing.md,
    },
    line: {
      width: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
    },
    pills: {
      width: '100%',
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: spacing.xs,
    },
    textArea: { width: '100%', flexGrow: 1 },
    textClip: { position: 'absolute', width: '100%', overflow: 'hidden' },
    text: { position: 'absolute', width: '100%' },
    fill: { flex: 1 },
    value: { maxWidth: '60%' },
    done: { textDecorationLine: 'line-through' },
  });
