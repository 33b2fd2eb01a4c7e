import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

const MAX_MESSAGE_WIDTH = 260;

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    introduction: { alignItems: 'center', gap: spacing.xs },
    title: { marginTop: spacing.md, textAlign: 'center' },
    message: { maxWidth: MAX_MESSAGE_WIDTH, textAlign: 'center' },
    accountNotice: { marginTop: spacing.lg },
    inlinePanel: { gap: spacing.sm, marginTop: spacing.sm },
    usage: { gap: spacing.md, marginTop: spacing.lg },
  });
