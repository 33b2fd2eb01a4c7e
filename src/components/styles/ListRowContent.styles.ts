import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    icon: { width: sizes.rowIcon, alignItems: 'center' },
    inline: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
    },
    stacked: { flex: 1, gap: spacing.xs },
    labels: { gap: spacing.xxs },
    inlineLabels: { flex: 1 },
    inlineValue: { maxWidth: '60%', textAlign: 'right' },
    trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    inlineTrailing: { maxWidth: '55%' },
    chevron: { marginLeft: -spacing.sm },
  });
