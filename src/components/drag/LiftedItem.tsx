import type { ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';
import { useStyles } from '../useStyles';
import { DragSourceContext } from './contexts';
import { createStyles } from './styles/LiftedItem.styles';
import { useDragFrame, type DragFrameOptions } from './useDragFrame';

const CARD_ROTATION_DEGREES = -3;

/** A copy of the dragged item, drawn by the area so that no zone clips it. */
export function LiftedItem({
  drag,
  variant,
  onFinish,
}: DragFrameOptions): ReactElement {
  const styles = useStyles(createStyles);
  const frame = useDragFrame({ drag, variant, onFinish });
  const isMotionReduced = useReducedMotion();
  const rotation =
    variant === 'card' && !isMotionReduced ? CARD_ROTATION_DEGREES : 0;
  const { width, height } = drag.start.itemRect;

  const transformStyle = useAnimatedStyle(() => {
    const { origin, lift } = frame.get();
    return {
      transform: [
        { translateX: origin.x },
        { translateY: origin.y },
        { rotate: `${lift * rotation}deg` },
      ],
    };
  });
  const liftStyle = useAnimatedStyle(() => ({ opacity: frame.get().lift }));

  return (
    <Animated.View
      aria-hidden
      testID="lifted-item"
      style={[styles.container, { width, height }, transformStyle]}
    >
      <Animated.View style={[styles.background, liftStyle]} />
      <DragSourceContext value={null}>{drag.liftedItem}</DragSourceContext>
      <Animated.View style={[styles.outline, liftStyle]} />
    </Animated.View>
  );
}
