import { StyleSheet } from 'react-native';
import type { Theme } from '../../../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    chooser: { gap: spacing.sm },
    options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
    thirdWidthOption: { flexGrow: 1, minWidth: '31%' },
    halfWidthOption: { flexGrow: 1, minWidth: '48%' },
  });
