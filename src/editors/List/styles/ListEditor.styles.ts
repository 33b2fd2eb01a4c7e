import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    // A section header includes the gap above it.
    summary: { marginTop: -spacing.sm },
    hint: { marginBottom: spacing.md },
    card: { padding: 0 },
    row: { flexDirection: 'row', alignItems: 'center' },
    fill: { flex: 1 },
    divider: { position: 'absolute', left: 0, right: 0, bottom: 0 },
    entryIcon: { width: sizes.rowTile + 2 * spacing.md, alignItems: 'center' },
    entryInput: { flex: 1, minWidth: 0, minHeight: sizes.row },
  });
