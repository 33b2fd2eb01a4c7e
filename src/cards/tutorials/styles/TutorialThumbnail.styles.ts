import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors, radius }: Theme) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
    },
    small: { width: 88, height: 56, borderRadius: radius.md },
    large: { width: '100%', aspectRatio: 1.9 },
    // Without a size, a bundled image takes its size in pixels.
    image: { position: 'absolute', width: '100%', height: '100%' },
    placeholder: { backgroundColor: colors.neutralTint },
  });
