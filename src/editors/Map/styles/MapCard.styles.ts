import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

const MAX_CARD_WIDTH = 480;

const MAX_CHIP_WIDTH = 240;

export const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      alignSelf: 'center',
      width: '100%',
      maxWidth: MAX_CARD_WIDTH,
      paddingVertical: spacing.sm,
    },
    header: {
      minHeight: sizes.row,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
    },
    labels: { flex: 1 },
    actions: {
      flexDirection: 'row',
      alignItems: 'center',
      marginLeft: -spacing.sm,
      marginRight: -spacing.md,
    },
    linkedChip: { maxWidth: MAX_CHIP_WIDTH },
  });
