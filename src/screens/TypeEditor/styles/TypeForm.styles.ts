import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    nameRow: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      marginTop: spacing.lg,
    },
    nameInput: { flex: 1 },
    objectCount: { marginRight: spacing.md },
    nameError: { marginTop: spacing.sm },
  });
