import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    introduction: { alignItems: 'center', gap: spacing.xs },
    title: { marginTop: spacing.md, textAlign: 'center' },
    message: { width: '100%', textAlign: 'center' },
    accountNotice: { marginTop: spacing.lg },
    inlinePanel: { gap: spacing.sm, marginTop: spacing.sm },
    usage: { gap: spacing.md, marginTop: spacing.lg },
  });
