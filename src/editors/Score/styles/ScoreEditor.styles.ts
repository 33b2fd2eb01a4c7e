import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    signatureBar: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingTop: spacing.xs,
      paddingLeft: spacing.gutter,
      paddingRight: spacing.sm,
    },
    chips: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: spacing.sm,
    },
    skeletonStaff: {
      height: sizes.touchTarget,
      marginVertical: sizes.touchTarget,
      marginHorizontal: spacing.gutter,
      borderRadius: radius.sm,
      backgroundColor: colors.neutralTint,
    },
    editRow: { borderBottomWidth: sizes.hairline, borderColor: colors.border },
    scrollingTools: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'space-around',
      padding: spacing.xs,
    },
    separator: {
      width: sizes.hairline,
      height: sizes.rowIcon,
      backgroundColor: colors.border,
    },
    durationRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: spacing.xs,
    },
    keypad: {
      paddingVertical: spacing.xs,
      paddingHorizontal: spacing.xs + spacing.xxs,
      borderBottomWidth: sizes.hairline,
      borderColor: colors.border,
    },
    keypadRow: { flexDirection: 'row', alignItems: 'center' },
    keyTarget: { flex: 1, minHeight: sizes.control, padding: spacing.xxs },
    key: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.md,
      backgroundColor: colors.neutralTint,
    },
  });
