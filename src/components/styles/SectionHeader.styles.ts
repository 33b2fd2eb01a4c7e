import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    // The margins bring the label nearer to its own section and keep a full touch target.
    header: {
      minHeight: sizes.touchTarget,
      marginTop: spacing.xs,
      marginBottom: -spacing.xs,
      flexDirection: 'row',
      alignItems: 'center',
      columnGap: spacing.sm,
    },
    wrapping: { flexWrap: 'wrap', marginBottom: 0 },
    label: { flexGrow: 1, flexShrink: 1, marginVertical: spacing.sm },
    detail: {
      flexShrink: 0,
      maxWidth: '60%',
      marginVertical: spacing.xs,
      textAlign: 'right',
    },
    action: { marginHorizontal: -spacing.md },
  });
