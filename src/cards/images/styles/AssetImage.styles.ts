import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      overflow: 'hidden',
      backgroundColor: colors.neutralTint,
    },
    image: { position: 'absolute', width: '100%', height: '100%' },
    message: { paddingHorizontal: spacing.sm, textAlign: 'center' },
  });
