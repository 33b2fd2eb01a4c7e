import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row' },
    body: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.md,
    },
    inlineBody: { flex: 1, paddingRight: spacing.xs },
    labels: { flex: 1 },
    controls: { flexDirection: 'row', alignItems: 'center' },
    stackedControls: {
      justifyContent: 'space-between',
      paddingLeft: spacing.md,
      paddingBottom: spacing.md,
    },
  });
