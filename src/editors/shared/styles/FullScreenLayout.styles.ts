import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, sizes, spacing }: Theme) =>
  StyleSheet.create({
    // A long title scrolls while it is edited, so that the content keeps most of the screen.
    heading: { flexGrow: 0, maxHeight: '35%' },
    headingContent: {
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.sm,
      paddingBottom: spacing.xs,
    },
    bordered: {
      borderBottomWidth: sizes.hairline,
      borderBottomColor: colors.border,
    },
    titleRow: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      gap: spacing.sm,
    },
    links: { justifyContent: 'center' },
    detailsRow: {
      flexDirection: 'row',
      alignItems: 'center',
      marginVertical: -spacing.xs,
    },
    fieldsButton: { marginRight: -spacing.md },
    fill: { flex: 1 },
  });
