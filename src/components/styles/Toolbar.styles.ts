import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    items: { flexGrow: 1, justifyContent: 'space-around', padding: spacing.xs },
    equalCell: { flexGrow: 1, flexBasis: 0 },
    fittedCell: { flexGrow: 1 },
    spacedCell: { paddingHorizontal: spacing.sm },
  });
