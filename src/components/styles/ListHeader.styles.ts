import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.md,
      paddingVertical: spacing.sm,
    },
    description: { flex: 1, minWidth: '35%' },
    wideDescription: { flexGrow: 1, maxWidth: '100%' },
  });
