import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    form: { gap: spacing.sm },
    // A section header includes the gap above it.
    sections: { marginTop: -spacing.md },
    buttonRow: { flexDirection: 'row', flexWrap: 'wrap' },
    buttonCell: { minWidth: '25%', flexGrow: 1 },
    swatchTarget: {
      width: '20%',
      height: sizes.touchTarget,
      padding: spacing.xs,
    },
    swatch: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1.5,
      borderRadius: radius.md,
    },
    selectedSwatch: { borderWidth: 3 },
  });
