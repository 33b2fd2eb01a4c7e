import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';
import { ERASER_RADIUS } from '../viewmodel/useEraserTool';

export const createStyles = ({ colors, sizes, spacing }: Theme) =>
  StyleSheet.create({
    canvas: { flex: 1 },
    layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
    deferredLayer: { transformOrigin: 'left top' },
    hint: {
      ...StyleSheet.absoluteFill,
      pointerEvents: 'none',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      padding: spacing.xxl,
    },
    hintTitle: { marginTop: spacing.sm, textAlign: 'center' },
    hintMessage: { textAlign: 'center' },
    eraserCursor: {
      position: 'absolute',
      pointerEvents: 'none',
      left: -ERASER_RADIUS,
      top: -ERASER_RADIUS,
      width: 2 * ERASER_RADIUS,
      height: 2 * ERASER_RADIUS,
      backgroundColor: colors.pressedOverlay,
      borderWidth: sizes.hairline,
      borderColor: colors.controlOutline,
      borderRadius: ERASER_RADIUS,
    },
  });
