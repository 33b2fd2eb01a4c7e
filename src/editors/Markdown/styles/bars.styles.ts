import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, sizes, spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
    findRow: { paddingVertical: spacing.sm },
    toolsScroller: { flex: 1 },
    tools: { flexGrow: 1, justifyContent: 'space-around' },
    separator: {
      width: sizes.hairline,
      height: sizes.rowIcon,
      backgroundColor: colors.border,
    },
    mainControl: { flex: 1, marginLeft: spacing.md, marginRight: spacing.sm },
    matchCount: {
      maxWidth: '50%',
      alignSelf: 'center',
      paddingRight: spacing.md,
    },
  });
