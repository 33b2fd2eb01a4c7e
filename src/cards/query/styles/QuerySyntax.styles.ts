import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, typography }: Theme) =>
  StyleSheet.create({
    keyword: {
      color: colors.primaryStrong,
      fontWeight: typography.title.fontWeight,
    },
    type: { color: colors.warning },
    field: { color: colors.text },
    operator: { color: colors.text },
    punctuation: { color: colors.text },
    plain: { color: colors.text },
    string: { color: colors.success },
    number: { color: colors.success },
    constant: { color: colors.success },
    invalid: { color: colors.error },
    errorStart: { color: colors.onPrimary, backgroundColor: colors.error },
    error: {
      color: colors.error,
      backgroundColor: colors.errorTint,
      textDecorationLine: 'underline',
    },
  });
