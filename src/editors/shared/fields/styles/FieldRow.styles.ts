import { StyleSheet } from 'react-native';
import type { Theme } from '../../../../theme';

export const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    row: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
    inline: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
    inlineLabel: { maxWidth: '50%' },
    inlineValue: { flex: 1 },
    stackedValue: {
      marginTop: -spacing.sm,
      marginLeft: sizes.rowIcon + spacing.md,
    },
    label: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
    },
    icon: { width: sizes.rowIcon, alignItems: 'center' },
    labelText: { flexShrink: 1, paddingVertical: spacing.xs },
    mismatch: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      marginTop: -spacing.sm,
      marginLeft: sizes.rowIcon + spacing.md,
      marginRight: -spacing.md,
    },
    mismatchText: { flex: 1 },
  });
