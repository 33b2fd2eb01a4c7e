import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ spacing, typography }: Theme) =>
  StyleSheet.create({
    input: { minHeight: 2 * typography.code.lineHeight + 2 * spacing.md },
    inputAbovePosition: { paddingBottom: spacing.xs },
    position: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
      paddingBottom: spacing.md,
    },
  });
