import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

const HANDLE_SIZE = 13;
/** Centres a handle on the corner of the 1-point outline. */
const HANDLE_OFFSET = -7;

export const createStyles = ({ colors, radius, shadows, sizes }: Theme) =>
  StyleSheet.create({
    outline: {
      position: 'absolute',
      pointerEvents: 'none',
      borderWidth: sizes.hairline,
      borderColor: colors.primary,
    },
    handle: {
      position: 'absolute',
      width: HANDLE_SIZE,
      height: HANDLE_SIZE,
      backgroundColor: colors.surface,
      borderWidth: 2,
      borderColor: colors.primary,
      borderRadius: radius.full,
    },
    left: { left: HANDLE_OFFSET },
    right: { right: HANDLE_OFFSET },
    top: { top: HANDLE_OFFSET },
    bottom: { bottom: HANDLE_OFFSET },
    actionBar: {
      position: 'absolute',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.surfaceRaised,
      borderWidth: sizes.hairline,
      borderColor: colors.border,
      borderRadius: radius.lg,
      boxShadow: shadows.floating,
    },
  });
