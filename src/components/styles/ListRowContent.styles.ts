import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    icon: { width: sizes.rowIcon, alignItems: 'center' },
    labels: { flex: 1, gap: spacing.xxs },
    value: { maxWidth: '50%', textAlign: 'right' },
    trailing: {
      maxWidth: '50%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
    },
    chevron: { marginLeft: -spacing.sm },
  });
