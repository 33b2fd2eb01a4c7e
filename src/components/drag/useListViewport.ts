import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  scrollTo,
  useAnimatedReaction,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import type { ZoneRegistration } from './contexts';
import type { MountedRange } from './listSegments';
import { measureView } from './measurement';

/** Points of scrolling between two renders of a virtualised list. */
const SCROLL_STEP = 200;
/** Points that stay mounted above and below the window. */
const OVERSCAN = 1000;
const FULL_RANGE: MountedRange = { start: 0, end: Infinity };

interface ListViewport {
  mountedRange: MountedRange;
  /** Call it on each layout of the list. */
  measureList: () => void;
  /** Centres the point at `offset` from the list's top, unless it is visible. */
  revealOffset: (offset: number) => void;
}

/** Tracks a list's position in its innermost vertical `DragScrollView`. */
export function useListViewport(
  { ref, scrollViews }: ZoneRegistration,
  isVirtualized: boolean,
): ListViewport {
  const { height: windowHeight } = useWindowDimensions();
  const [scrolledDistance, setScrolledDistance] = useState(0);
  const offsetInContent = useSharedValue(0);
  const scrollView = scrollViews.filter(({ axis }) => axis === 'y').at(-1);
  const scrollOffset = isVirtualized ? scrollView?.offset : undefined;

  useAnimatedReaction(
    () =>
      scrollOffset
        ? Math.round((scrollOffset.get() - offsetInContent.get()) / SCROLL_STEP)
        : 0,
    (stepCount, previousStepCount) => {
      if (stepCount !== (previousStepCount ?? 0)) {
        scheduleOnRN(setScrolledDistance, stepCount * SCROLL_STEP);
      }
    },
  );

  const measureList = (): void =>
    scheduleOnUI(() => {
      'worklet';
      const list = scrollView && measureView(ref, [scrollView]);
      if (list) {
        const [{ rect, initialOffset }] = list.scrollViews;
        offsetInContent.set(list.rect.y - rect.y + initialOffset);
      }
    });

  const revealOffset = (offset: number): void =>
    scheduleOnUI(() => {
      'worklet';
      const list = scrollView && measureView(ref, [scrollView]);
      if (!list) {
        return;
      }
      const [{ rect, initialOffset }] = list.scrollViews;
      const y = list.rect.y + offset - rect.y;
      if (y < 0 || y > rect.height) {
        scrollTo(scrollView.ref, 0, initialOffset + y - rect.height / 2, false);
      }
    });

  return {
    mountedRange: scrollOffset
      ? {
          start: scrolledDistance - OVERSCAN,
          end: scrolledDistance + windowHeight + OVERSCAN,
        }
      : FULL_RANGE,
    measureList,
    revealOffset,
  };
}
