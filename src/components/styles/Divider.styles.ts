import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    line: { height: sizes.hairline },
    none: { marginLeft: 0 },
    text: { marginLeft: spacing.md },
    icon: { marginLeft: sizes.rowIcon + 2 * spacing.md },
    tile: { marginLeft: sizes.rowTile + 2 * spacing.md },
  });
