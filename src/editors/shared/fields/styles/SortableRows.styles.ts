import { StyleSheet } from 'react-native';
import type { Theme } from '../../../../theme';

export const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    card: { padding: 0 },
    divider: { position: 'absolute', top: 0, left: 0, right: 0 },
    controls: {
      flexDirection: 'row',
      alignItems: 'center',
      marginRight: -spacing.sm,
    },
    kind: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
    },
    doneButton: { marginTop: spacing.sm },
    hint: { padding: spacing.md },
  });
