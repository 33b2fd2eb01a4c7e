import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

const PRICE_SKELETON_WIDTH = 96;

export const createStyles = ({ colors, radius, spacing, typography }: Theme) =>
  StyleSheet.create({
    offer: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.md,
    },
    priceSkeleton: {
      width: PRICE_SKELETON_WIDTH,
      height: typography.number.lineHeight,
      borderRadius: radius.sm,
      backgroundColor: colors.neutralTint,
    },
    // The text button's touch target supplies the bottom padding.
    buttons: { marginBottom: -spacing.sm },
  });
