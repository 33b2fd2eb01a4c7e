import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

const SWATCH_SIZE = 28;
const RING_WIDTH = 2;

export const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    iconCard: {
      flexDirection: 'row',
      justifyContent: 'space-between',
      padding: spacing.sm,
    },
    icon: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.md,
    },
    selectedIcon: {
      backgroundColor: colors.primaryTint,
      borderWidth: sizes.hairline,
      borderColor: colors.primary,
    },
    search: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
    grid: { padding: spacing.sm },
    gridCell: { alignItems: 'center', paddingVertical: spacing.xs },
    colorCard: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      paddingHorizontal: 0,
      paddingVertical: spacing.sm,
    },
    colorGroup: { flexGrow: 1, flexDirection: 'row' },
    color: {
      flexGrow: 1,
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    ring: {
      padding: RING_WIDTH,
      borderWidth: RING_WIDTH,
      borderColor: colors.surface,
      borderRadius: radius.full,
    },
    swatch: {
      width: SWATCH_SIZE,
      height: SWATCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.full,
    },
  });
