import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

const MIN_EMPTY_HEIGHT = 64;
const FOCUS_BORDER_WIDTH = 2;

export const createStyles = ({
  colors,
  radius,
  sizes,
  spacing,
  typeColors,
}: Theme) =>
  StyleSheet.create({
    fill: { flexGrow: 1 },
    text: { flexShrink: 1 },
    header: {
      flexGrow: 1,
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      alignContent: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radius.md,
      backgroundColor: typeColors.violet.tile,
    },
    image: {
      flexGrow: 1,
      borderRadius: radius.lg,
      pointerEvents: 'none',
    },
    empty: {
      flexGrow: 1,
      minHeight: MIN_EMPTY_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: sizes.hairline,
      borderStyle: 'dashed',
      borderColor: colors.iconMuted,
      borderRadius: radius.lg,
    },
    dropMark: {
      position: 'absolute',
      top: -spacing.xs,
      right: -spacing.xs,
      padding: spacing.xxs,
      borderWidth: sizes.hairline,
      borderColor: colors.border,
      borderRadius: radius.full,
      backgroundColor: colors.surface,
      pointerEvents: 'none',
    },
    card: { flexGrow: 1, padding: 0 },
    cardTitle: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
    },
    preview: {
      borderBottomLeftRadius: radius.lg - sizes.hairline,
      borderBottomRightRadius: radius.lg - sizes.hairline,
    },
    field: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
      paddingHorizontal: spacing.md,
    },
    fieldLabel: { maxWidth: '50%' },
    fieldValue: { flex: 1 },
    // A date that does not fit beside its label goes below it.
    dateField: { flexWrap: 'wrap' },
    dateValue: { flexGrow: 1, flexShrink: 1 },
    fieldText: { flex: 1, textAlign: 'right' },
    focusFrame: {
      position: 'absolute',
      top: spacing.xs,
      bottom: spacing.xs,
      left: -spacing.xxs,
      right: -spacing.sm,
      borderWidth: FOCUS_BORDER_WIDTH,
      borderColor: colors.primary,
      borderRadius: radius.md,
    },
  });
