import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

const CARD_PADDING = 10;

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: {
      padding: CARD_PADDING,
      paddingVertical: spacing.md,
      gap: spacing.xs,
    },
    caption: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingRight: spacing.xl,
    },
    captionText: { flexShrink: 1 },
    footer: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.xs,
      marginTop: spacing.xs,
    },
    menuButton: { position: 'absolute', top: 0, right: 0 },
  });
