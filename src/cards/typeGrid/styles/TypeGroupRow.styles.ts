import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

const LABEL_WIDTH = 70;

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    inline: { flexDirection: 'row', alignItems: 'center' },
    stacked: { paddingTop: spacing.md },
    label: { minWidth: LABEL_WIDTH },
    buttons: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      paddingVertical: spacing.xxs,
    },
    inlineButtons: { flex: 1 },
  });
