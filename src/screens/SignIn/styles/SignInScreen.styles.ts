import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';
import { MAX_FORM_WIDTH } from './Verification.styles';

export const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    statusBar: { backgroundColor: colors.brandSurface },
    content: { flexGrow: 1, backgroundColor: colors.brandSurface },
    panel: {
      alignItems: 'center',
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.xl,
      backgroundColor: colors.surface,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
    },
    form: { width: '100%', maxWidth: MAX_FORM_WIDTH, gap: spacing.md },
    heading: { gap: spacing.xs, marginBottom: spacing.sm },
    separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    separatorLine: {
      flex: 1,
      height: sizes.hairline,
      backgroundColor: colors.border,
    },
    footnote: { textAlign: 'center' },
  });
