import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** In points. */
const ACTIVATION_DISTANCE = 12;
/** The time for which a released swipe is assumed to keep its velocity. */
const PROJECTION_SECONDS = 0.2;
/** The part of a page that a swipe must cover to change the month. */
const PAGE_THRESHOLD = 0.25;

const TIMING_CONFIG = { duration: 250, easing: Easing.out(Easing.cubic) };

interface MonthSwipe {
  gesture: PanGesture;
  /** The month index on screen. It is fractional between two months. */
  position: SharedValue<number>;
}

export function useMonthSwipe(
  monthIndex: number,
  selectMonth: (monthIndex: number) => void,
): MonthSwipe {
  const { width } = useWindowDimensions();
  const position = useSharedValue(monthIndex);

  useEffect(() => {
    // Only the adjacent months are rendered, so a longer jump starts from one of them.
    position.value = clamp(position.value, monthIndex - 1, monthIndex + 1);
    position.value = withTiming(monthIndex, TIMING_CONFIG);
  }, [position, monthIndex]);

  const gesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      position.value = monthIndex - translationX / width;
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      const isPageChange =
        !canceled && Math.abs(distance) > width * PAGE_THRESHOLD;
      const nextIndex = monthIndex - (isPageChange ? Math.sign(distance) : 0);
      position.value = withTiming(nextIndex, TIMING_CONFIG);
      if (isPageChange) {
        scheduleOnRN(selectMonth, nextIndex);
      }
    },
  });

  return { gesture, position };
}
