import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, spacing, typography }: Theme) =>
  StyleSheet.create({
    frame: { flexDirection: 'column', alignItems: 'stretch' },
    text: { padding: spacing.md },
    coloredCopy: { position: 'absolute', width: '100%' },
    input: {
      minHeight: 2 * typography.code.lineHeight + 2 * spacing.md,
      // Android stores 'transparent' as 0, which also means that no colour is set.
      color: `${colors.surface}00`,
    },
    inputAbovePosition: { minHeight: 0, paddingBottom: spacing.xs },
    position: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
      paddingBottom: spacing.md,
    },
  });
