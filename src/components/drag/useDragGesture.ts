import { useId, useMemo } from 'react';
import type { View } from 'react-native';
import {
  usePanGesture,
  type PanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import {
  measure,
  useSharedValue,
  type AnimatedRef,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { addPoints, subtractPoints } from '../../models/geometry';
import { useDragController, type DragSource } from './contexts';
import { convertToRect } from './measurement';
import type { GestureState } from './types';

const ACTIVATION_CONFIGS = {
  longPress: { activateAfterLongPress: 300 },
  // Below the distance at which a native scroll view claims the touch.
  move: { minDistance: 4 },
};

interface DragGestureOptions {
  source: DragSource;
  /** The child of the `GestureDetector`: the item or its handle. */
  touchTargetRef: AnimatedRef<View>;
  activation: keyof typeof ACTIVATION_CONFIGS;
  isEnabled?: boolean;
}

/** Starts a drag and writes the pointer's progress to `DragController.gesture`. */
export function useDragGesture({
  source: { position, itemRef },
  touchTargetRef,
  activation,
  isEnabled = true,
}: DragGestureOptions): PanGesture {
  const { areaRef, gesture, gaps, startDrag } = useDragController();
  const ownerId = useId();
  const touchStart = useSharedValue({ x: 0, y: 0, absoluteX: 0, absoluteY: 0 });

  // Every new config object is sent to the native handler.
  const config = useMemo((): PanGestureConfig => {
    const updateGesture = (
      phase: GestureState['phase'],
      event: { absoluteX: number; absoluteY: number },
    ): void => {
      'worklet';
      const translation = {
        x: event.absoluteX - touchStart.get().absoluteX,
        y: event.absoluteY - touchStart.get().absoluteY,
      };
      gesture.set({ ownerId, phase, translation });
    };
    const isDragOwner = (): boolean => {
      'worklet';
      const state = gesture.get();
      return state?.ownerId === ownerId && state.phase === 'dragging';
    };

    return {
      ...ACTIVATION_CONFIGS[activation],
      enabled: isEnabled,
      maxPointers: 1,
      testID: `${activation}-${position.zoneId}-${position.index}`,
      onBegin: ({ x, y, absoluteX, absoluteY }) => {
        'worklet';
        touchStart.set({ x, y, absoluteX, absoluteY });
      },
      onActivate: event => {
        'worklet';
        const area = measure(areaRef);
        const item = measure(itemRef);
        const touchTarget = measure(touchTargetRef);
        if (gesture.get() || !area || !item || !touchTarget) {
          return;
        }
        updateGesture('dragging', event);
        gaps.set([{ ...position, fraction: 1 }]);
        scheduleOnRN(startDrag, {
          source: position,
          itemRect: convertToRect(item),
          originInArea: subtractPoints(
            convertToRect(item),
            convertToRect(area),
          ),
          // The origin of absoluteX and absoluteY can differ from that of
          // measure(), as in a modal, so only their differences are used.
          pointer: addPoints(convertToRect(touchTarget), touchStart.get()),
        });
      },
      onUpdate: event => {
        'worklet';
        if (isDragOwner()) {
          updateGesture('dragging', event);
        }
      },
      onDeactivate: event => {
        'worklet';
        if (isDragOwner()) {
          updateGesture(event.canceled ? 'canceled' : 'released', event);
        }
      },
    };
  }, [
    activation,
    areaRef,
    gaps,
    gesture,
    isEnabled,
    itemRef,
    ownerId,
    position,
    startDrag,
    touchStart,
    touchTargetRef,
  ]);

  return usePanGesture(config);
}
