import { StyleSheet } from 'react-native';
import type { Theme } from '../../../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    fields: { gap: spacing.lg },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    saveButton: { flexGrow: 1 },
  });
