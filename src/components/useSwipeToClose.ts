import type { ViewStyle } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MODAL_TRANSITION_MS } from './ModalLayer';

/** Distances are in points, and the velocity is in points per second. */
const ACTIVATION_DISTANCE = 8;
const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

interface SwipeToClose {
  gesture: ReturnType<typeof usePanGesture>;
  animatedStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

export function useSwipeToClose(onClose: () => void): SwipeToClose {
  const offsetY = useSharedValue(0);

  const gesture = usePanGesture({
    activeOffsetY: ACTIVATION_DISTANCE,
    onUpdate: ({ translationY }) => {
      'worklet';
      offsetY.value = Math.max(0, translationY);
    },
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      'worklet';
      const shouldClose =
        !canceled &&
        (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY);
      if (shouldClose) {
        scheduleOnRN(onClose);
      }
      // The owner may keep the sheet open, so the offset is reset in both cases.
      offsetY.value = withDelay(
        shouldClose ? MODAL_TRANSITION_MS : 0,
        withTiming(0),
      );
    },
  });

  const animatedStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: offsetY.value }],
  }));

  return { gesture, animatedStyle };
}
