import { StyleSheet } from 'react-native';
import type { Theme } from '../../../../theme';

const SHEET_IMAGE_HEIGHT = 300;

export const createStyles = ({ radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    target: { paddingVertical: spacing.xs },
    left: { alignItems: 'flex-start' },
    right: { alignItems: 'flex-end' },
    thumbnail: {
      height: sizes.compactControl,
      aspectRatio: 3 / 2,
      borderRadius: radius.sm,
    },
    error: { paddingBottom: spacing.sm },
    sheetContent: { gap: spacing.md },
    image: { height: SHEET_IMAGE_HEIGHT, borderRadius: radius.lg },
    actions: { flexDirection: 'row', flexWrap: 'wrap' },
  });
