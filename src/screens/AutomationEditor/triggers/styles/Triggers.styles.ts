import { StyleSheet } from 'react-native';
import type { Theme } from '../../../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    value: { flexShrink: 1 },
    inlineValue: { textAlign: 'right' },
    form: { gap: spacing.md },
    days: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      marginHorizontal: -spacing.xs,
    },
    // Four equal columns, and fewer when large text needs the width.
    day: { minWidth: '25%', paddingHorizontal: spacing.xs },
  });
