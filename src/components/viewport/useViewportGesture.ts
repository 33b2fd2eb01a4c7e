import { useMemo } from 'react';
import {
  GestureStateManager,
  State,
  useManualGesture,
  type ManualGesture,
  type ManualGestureConfig,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import type { Point } from '../../models/geometry';
import { confineTransform } from './confineTransform';
import {
  followPointers,
  IDLE_TOUCH_STATE,
  trackTouchDown,
  trackTouchMove,
  type ViewportTool,
} from './touchTracking';
import { convertToCanvas } from './transform';
import type { ViewportController } from './useViewport';

/** One recogniser tracks all fingers, so that a second finger can turn a tool's drag into a pinch. */
export function useViewportGesture(
  { transform, scaleRange, confinedSize, size }: ViewportController,
  tool: ViewportTool | undefined,
  onTap: (point: Point) => void,
): ManualGesture {
  const touchState = useSharedValue(IDLE_TOUCH_STATE);
  const reportTap = useLatestCallback(onTap);

  // Every new config object is sent to the native handler.
  const config = useMemo((): ManualGestureConfig => {
    const endTouch = (isCanceled: boolean): void => {
      'worklet';
      if (touchState.get().phase === 'tool') {
        tool?.onEnd(isCanceled);
      }
      touchState.set(IDLE_TOUCH_STATE);
    };

    return {
      testID: 'viewport',
      onTouchesDown: ({ allTouches }) => {
        'worklet';
        touchState.set(
          trackTouchDown(touchState.get(), allTouches, transform.get(), tool),
        );
      },
      onTouchesMove: ({ allTouches, handlerTag, state: handlerState }) => {
        'worklet';
        const previousState = touchState.get();
        const state = trackTouchMove(
          previousState,
          allTouches,
          transform.get(),
          tool,
        );
        touchState.set(state);
        if (state.phase === 'navigating') {
          const next = followPointers(
            transform.get(),
            previousState.pointers,
            allTouches,
            scaleRange,
          );
          transform.set(
            confinedSize && size
              ? confineTransform(next, confinedSize, size)
              : next,
          );
        }
        const isDragging =
          state.phase === 'navigating' || state.phase === 'tool';
        if (isDragging && handlerState !== State.ACTIVE) {
          GestureStateManager.activate(handlerTag);
        }
      },
      onTouchesUp: ({ changedTouches, handlerTag }) => {
        'worklet';
        const { phase, pointers } = touchState.get();
        const remainingPointers = pointers.filter(pointer =>
          changedTouches.every(({ id }) => id !== pointer.id),
        );
        if (remainingPointers.length > 0) {
          touchState.set({ phase, pointers: remainingPointers });
          return;
        }
        endTouch(false);
        if (phase === 'pending') {
          scheduleOnRN(
            reportTap,
            convertToCanvas(pointers[0], transform.get()),
          );
          GestureStateManager.fail(handlerTag);
        } else {
          GestureStateManager.deactivate(handlerTag);
        }
      },
      onTouchesCancel: () => {
        'worklet';
        endTouch(true);
      },
    };
  }, [confinedSize, reportTap, scaleRange, size, tool, touchState, transform]);

  return useManualGesture(config);
}
