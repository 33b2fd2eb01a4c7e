import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    skeleton: {
      width: 164,
      height: 88,
      alignSelf: 'center',
      marginTop: '60%',
      borderRadius: radius.lg,
      backgroundColor: colors.neutralTint,
    },
    card: {
      position: 'absolute',
      left: spacing.gutter,
      right: spacing.gutter,
      bottom: spacing.md,
      maxWidth: 480,
      flexDirection: 'row',
      alignItems: 'center',
      padding: spacing.md,
    },
    cardText: { flex: 1 },
    afterTile: { marginLeft: spacing.md },
    footer: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.sm,
    },
    truncation: { width: '100%' },
    counts: { flexGrow: 3, flexBasis: 140 },
    depthControl: { flexGrow: 1, minWidth: 136 },
  });
