import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ spacing, typography }: Theme) =>
  StyleSheet.create({
    hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
    compact: { flexDirection: 'row', paddingRight: spacing.md },
    full: { paddingTop: 2 * spacing.xxl, paddingBottom: spacing.lg },
    name: { marginTop: -spacing.md },
    tagline: {
      marginTop: spacing.xs,
      fontWeight: typography.body.fontWeight,
      textAlign: 'center',
    },
  });
