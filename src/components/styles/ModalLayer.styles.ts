import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    modal: { margin: 0 },
    fill: { flex: 1 },
    inert: { pointerEvents: 'none' },
    backdrop: { position: 'absolute', width: '100%', height: '100%' },
    overlay: { flex: 1, pointerEvents: 'box-none' },
    sheet: {
      alignItems: 'center',
      justifyContent: 'flex-end',
      paddingTop: sizes.touchTarget,
    },
    dialog: {
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.lg,
    },
  });
