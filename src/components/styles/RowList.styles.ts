import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
    contentAboveAddButton: {
      paddingHorizontal: spacing.gutter,
      paddingBottom: sizes.addButtonClearance,
    },
  });
