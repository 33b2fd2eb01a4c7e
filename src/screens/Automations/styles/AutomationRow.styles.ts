import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    // With large text the controls move to a second line.
    row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
    body: {
      flex: 1,
      minWidth: '52%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.md,
      paddingRight: spacing.xs,
    },
    labels: { flex: 1 },
    controls: { flexDirection: 'row', alignItems: 'center' },
  });
