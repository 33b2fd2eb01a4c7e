import { usePanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useLatestCallback } from '../../../hooks/useLatestCallback';

/** Below the distance at which a scroll view takes the touch. */
const ACTIVATION_DISTANCE = 2;

interface HandleDragOptions {
  axis: 'x' | 'y';
  minDistance: number;
  maxDistance: number;
  onRelease: (distance: number) => void;
}

interface HandleDrag {
  gesture: ReturnType<typeof usePanGesture>;
  /** In points. It is 0 between drags. */
  distance: SharedValue<number>;
}

/** Follows a drag along one axis on the UI thread. */
export function useHandleDrag({
  axis,
  minDistance,
  maxDistance,
  onRelease,
}: HandleDragOptions): HandleDrag {
  const distance = useSharedValue(0);
  const reportRelease = useLatestCallback(onRelease);
  const gesture = usePanGesture({
    minDistance: ACTIVATION_DISTANCE,
    onUpdate: ({ translationX, translationY }) => {
      'worklet';
      distance.value = clamp(
        axis === 'x' ? translationX : translationY,
        minDistance,
        maxDistance,
      );
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      if (!canceled) {
        scheduleOnRN(reportRelease, distance.value);
      }
      distance.value = 0;
    },
  });
  return { gesture, distance };
}
