import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapWater },
    drawing: { position: 'absolute' },
  });
