import { StyleSheet } from 'react-native';
import type { Theme } from '../../../../theme';

export const createStyles = ({ colors, sizes, spacing, typography }: Theme) =>
  StyleSheet.create({
    text: {
      minHeight: sizes.touchTarget,
      paddingVertical: (sizes.touchTarget - typography.body.lineHeight) / 2,
    },
    row: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
    },
    left: { justifyContent: 'flex-start' },
    right: { justifyContent: 'flex-end' },
    fill: { flex: 1 },
    icon: { marginRight: spacing.xs },
    label: { flexShrink: 1, paddingVertical: spacing.xs },
    // These cancel the space around a glyph, so that it aligns with the values of other rows.
    trailingIcon: { marginLeft: spacing.xxs, marginRight: -spacing.xs },
    trailingButton: { marginRight: -spacing.md },
    wrapped: { flexWrap: 'wrap', columnGap: spacing.xs },
    chip: { maxWidth: '100%' },
    pickerOverlay: {
      position: 'absolute',
      width: '100%',
      height: '100%',
      // Android's screen reader skips a view whose opacity is 0.
      opacity: 0.001,
    },
    pickerItem: { color: colors.text },
    sheetContent: { gap: spacing.md },
    listItem: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  });
