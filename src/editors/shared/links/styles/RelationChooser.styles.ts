import { StyleSheet } from 'react-native';
import type { Theme } from '../../../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    chooser: { gap: spacing.sm },
    options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
    // Three to a row, and fewer when large text needs the width.
    option: { flexGrow: 1, minWidth: '31%' },
  });
