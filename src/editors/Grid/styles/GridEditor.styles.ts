import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

const MIN_TARGET_WIDTH = 88;

export const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.background },
    fill: { flex: 1 },
    rows: { gap: spacing.sm, padding: spacing.md },
    row: { flexDirection: 'row', gap: spacing.sm },
    hint: { padding: spacing.md, textAlign: 'center' },
    fieldBar: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: spacing.xs,
    },
    fieldBarLabel: { flex: 1, textAlign: 'center' },
    targets: { flexGrow: 1, flexDirection: 'column', gap: spacing.sm },
    target: {
      flexGrow: 1,
      width: MIN_TARGET_WIDTH,
      minHeight: sizes.row,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.xs,
      borderWidth: sizes.hairline,
      borderColor: colors.border,
      borderRadius: radius.md,
    },
    targetText: { textAlign: 'center' },
    occupiedTarget: { backgroundColor: colors.neutralTint },
    currentTarget: {
      backgroundColor: colors.primaryTint,
      borderColor: colors.primary,
    },
  });
