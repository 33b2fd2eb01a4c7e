import { StyleSheet } from 'react-native';
import type { Theme } from '../../../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    value: { flexShrink: 1, textAlign: 'right' },
    form: { gap: spacing.md },
    days: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
    // Four and three to a row.
    day: { flexGrow: 1, flexBasis: '21%' },
  });
