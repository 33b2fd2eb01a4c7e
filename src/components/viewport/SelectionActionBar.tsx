import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import {
  clampNumber,
  intersectsFrame,
  type Frame,
} from '../../models/geometry';
import { IconButton, type IconAction } from '../IconButton';
import { useStyles } from '../useStyles';
import { useTheme } from '../useTheme';
import { createStyles } from './styles/Selection.styles';
import { convertFrameToScreen } from './transform';
import type { ViewportController } from './useViewport';

/** Screen points between the frame and the bar. It keeps the bar off the handles. */
const FRAME_GAP = 22;

export interface SelectionAction extends IconAction {
  isDestructive?: boolean;
}

interface SelectionActionBarProps {
  viewport: ViewportController;
  /** A shared or derived value, in canvas coordinates. */
  frame: { get: () => Frame | null };
  isDragging: { get: () => boolean };
  actions: readonly SelectionAction[];
}

/** Floats above `frame`, or below it when there is no space above. */
export function SelectionActionBar({
  viewport: { transform, size },
  frame,
  isDragging,
  actions,
}: SelectionActionBarProps): ReactElement {
  const styles = useStyles(createStyles);
  const { sizes, spacing } = useTheme();
  const width = actions.length * sizes.touchTarget + 2 * spacing.xs;
  const height = sizes.control;
  const margin = spacing.sm;

  const animatedStyle = useAnimatedStyle(() => {
    const canvasFrame = frame.get();
    const target =
      canvasFrame && convertFrameToScreen(canvasFrame, transform.get());
    if (
      !target ||
      !size ||
      isDragging.get() ||
      !intersectsFrame(target, { x: 0, y: 0, ...size })
    ) {
      // Outside the viewport, the bar receives no touches.
      return { opacity: 0, left: -width, top: 0 };
    }
    const topAbove = target.y - FRAME_GAP - height;
    const top = topAbove >= margin ? topAbove : target.y + target.h + FRAME_GAP;
    return {
      opacity: 1,
      left: clampNumber(
        target.x + (target.w - width) / 2,
        margin,
        size.w - width - margin,
      ),
      top: Math.min(top, size.h - height - margin),
    };
  });

  return (
    <Animated.View
      role="toolbar"
      style={[styles.actionBar, { width, height }, animatedStyle]}
    >
      {actions.map(({ isDestructive, ...action }) => (
        <IconButton
          key={action.label}
          {...action}
          size={22}
          color={isDestructive ? 'error' : 'text'}
        />
      ))}
    </Animated.View>
  );
}
