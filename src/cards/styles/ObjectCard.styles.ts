import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { padding: 0, overflow: 'hidden' },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
    },
    title: { flex: 1 },
    preview: { flexGrow: 1, overflow: 'hidden', pointerEvents: 'none' },
    previewContent: { position: 'absolute', width: '100%', height: '100%' },
  });
