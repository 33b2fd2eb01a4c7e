import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ colors, radius, sizes }: Theme) =>
  StyleSheet.create({
    box: {
      width: sizes.rowIcon,
      height: sizes.rowIcon,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1.5,
      borderColor: colors.controlOutline,
    },
    square: { borderRadius: 6 },
    round: { borderRadius: radius.full },
    checked: { backgroundColor: colors.primary, borderColor: colors.primary },
  });
