import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, sizes, spacing }: Theme) =>
  StyleSheet.create({
    section: {
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.xs,
    },
    surface: { backgroundColor: colors.surface },
    firstSection: { paddingTop: spacing.sm },
    lastSection: {
      borderBottomWidth: sizes.hairline,
      borderBottomColor: colors.border,
    },
    // The negative margin cancels the gutter of the list that holds this section.
    querySection: {
      gap: spacing.xs,
      marginHorizontal: -spacing.gutter,
      paddingBottom: spacing.sm,
    },
    errorNotice: { marginVertical: spacing.xs },
    runRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    scopeControl: { flex: 1 },
  });
