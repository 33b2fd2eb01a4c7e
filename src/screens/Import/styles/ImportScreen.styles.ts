import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
    error: { marginHorizontal: spacing.gutter, marginTop: spacing.lg },
    spaced: { marginTop: spacing.lg },
    hint: { textAlign: 'center', padding: spacing.lg },
    progress: { flex: 1, justifyContent: 'center', padding: spacing.gutter },
    nameField: { padding: spacing.md },
    nextGroup: { paddingTop: spacing.md },
    reason: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      gap: spacing.md,
      padding: spacing.md,
    },
    reasonText: { flex: 1 },
    path: { padding: spacing.md },
  });
