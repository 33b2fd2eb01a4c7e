import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ sizes, spacing, typography }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      paddingVertical: spacing.xs,
    },
    checkbox: { width: sizes.rowIcon + 2 * spacing.md, alignItems: 'center' },
    inputContainer: { flex: 1 },
    input: {
      paddingVertical: (sizes.touchTarget - typography.body.lineHeight) / 2,
    },
    done: { textDecorationLine: 'line-through' },
    divider: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  });
