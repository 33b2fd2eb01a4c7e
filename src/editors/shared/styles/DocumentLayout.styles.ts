import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    titleRow: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      marginTop: spacing.sm,
    },
    // Aligns the control's icon, not its touch target, with the gutter.
    titleControl: {
      justifyContent: 'center',
      marginLeft: (sizes.rowIcon - sizes.touchTarget) / 2,
    },
    // As high without the Fields button as with it.
    subtitle: {
      minHeight: sizes.touchTarget - 2 * spacing.sm,
      flexDirection: 'row',
      alignItems: 'center',
      marginTop: -spacing.xs,
      marginBottom: spacing.sm,
    },
    addButtonClearance: { height: sizes.addButton },
    fill: { flex: 1 },
    fieldsButton: { marginVertical: -spacing.sm, marginRight: -spacing.md },
    content: { gap: spacing.md, marginTop: spacing.xs },
  });
