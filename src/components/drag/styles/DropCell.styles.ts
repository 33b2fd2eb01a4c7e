import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

const INDICATOR_ALPHA_HEX = '24';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    item: { flexGrow: 1 },
    draggedItem: { opacity: 0.3 },
    // Translucent, because it covers the cell's content.
    indicator: { backgroundColor: `${colors.primary}${INDICATOR_ALPHA_HEX}` },
  });
