import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    shrink: { flexShrink: 1 },
    cellBar: {
      paddingVertical: spacing.xs,
      borderTopWidth: sizes.hairline,
      borderColor: colors.border,
    },
    cellDetail: { paddingHorizontal: spacing.gutter },
    cellError: { paddingVertical: spacing.xs },
    cellControls: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingVertical: spacing.xxs,
      paddingLeft: spacing.gutter,
      paddingRight: spacing.xs,
    },
    valueBox: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      borderWidth: sizes.hairline,
      borderColor: colors.border,
      borderRadius: radius.md,
    },
    cellValue: { flex: 1, marginRight: spacing.xs },
    filterBar: {
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.xs,
      borderBottomWidth: sizes.hairline,
      borderColor: colors.border,
    },
    form: { gap: spacing.md },
    field: { gap: spacing.xs },
    wrappedChips: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: spacing.sm,
    },
    result: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radius.md,
      backgroundColor: colors.surfaceMuted,
    },
    invalidResult: { backgroundColor: colors.errorTint },
  });
