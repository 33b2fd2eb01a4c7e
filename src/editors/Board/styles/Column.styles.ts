import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    column: {
      backgroundColor: colors.surfaceMuted,
      borderWidth: sizes.hairline,
      borderColor: colors.border,
      borderRadius: radius.lg,
      overflow: 'hidden',
    },
    entryTarget: { borderColor: colors.primary },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.md,
    },
    name: { flexShrink: 1 },
    count: { flexGrow: 1, marginLeft: spacing.sm },
    dropMark: { marginRight: -spacing.xs },
    fill: { flex: 1 },
    cards: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
    hint: { padding: spacing.sm, textAlign: 'center' },
    addButton: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.sm,
      borderRadius: radius.md,
    },
  });
