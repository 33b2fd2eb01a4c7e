import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const MAX_FORM_WIDTH = 420;

export const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    column: {
      flexGrow: 1,
      width: '100%',
      maxWidth: MAX_FORM_WIDTH,
      alignSelf: 'center',
      gap: spacing.sm,
    },
    heading: { paddingTop: spacing.md },
    statusLine: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
    },
    countdown: { fontVariant: ['tabular-nums'] },
    footnote: { marginTop: 'auto', textAlign: 'center' },
  });
