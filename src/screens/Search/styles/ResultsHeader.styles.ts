import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    // The margin aligns a text button's label with the edge of the results card.
    control: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: sizes.touchTarget,
      marginRight: -spacing.md,
      marginVertical: -spacing.xs,
    },
  });
