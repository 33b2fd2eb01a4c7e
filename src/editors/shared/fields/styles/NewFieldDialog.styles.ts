import { StyleSheet } from 'react-native';
import type { Theme } from '../../../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    kinds: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  });
