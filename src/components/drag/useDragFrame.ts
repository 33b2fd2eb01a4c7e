import { useCallback, useContext, useMemo } from 'react';
import {
  scrollTo,
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { advanceScrollOffsets } from './autoScroll';
import {
  ScrollViewsContext,
  useDragController,
  type ActiveDrag,
  type ScrollViewRegistration,
} from './contexts';
import { advanceFrame, createFrame, getEasingFactor } from './dragFrame';
import { measureView } from './measurement';
import type {
  DragFrame,
  DragLayout,
  DragVariant,
  DropEvent,
  ScrollOffsets,
  ScrollState,
  ZoneLayout,
} from './types';

/** Limits the jump that follows dropped frames. */
const MAX_FRAME_DURATION_MS = 50;

export interface DragFrameOptions {
  drag: ActiveDrag;
  variant: DragVariant;
  onFinish: (dragId: number, event: DropEvent) => void;
}

function readScrollState(scrollViews: ScrollViewRegistration[]): ScrollState {
  'worklet';
  const state: ScrollState = { offsets: {}, contentLengths: {} };
  for (const { id, offset, contentLength } of scrollViews) {
    state.offsets[id] = offset.get();
    state.contentLengths[id] = contentLength.get();
  }
  return state;
}

function applyScrollOffsets(
  scrollViews: ScrollViewRegistration[],
  offsets: ScrollOffsets,
): void {
  'worklet';
  for (const { id, axis, ref, offset } of scrollViews) {
    const value = offsets[id];
    if (value !== offset.get()) {
      offset.set(value);
      scrollTo(ref, axis === 'x' ? value : 0, axis === 'y' ? value : 0, false);
    }
  }
}

/**
 * Returns a worklet that measures on its first call only. measure() reads the
 * shadow tree, whose scroll offsets lag behind scrollTo(), so later positions
 * are derived from the offsets.
 */
function useDragLayout(
  { start, zones }: ActiveDrag,
  variant: DragVariant,
): () => DragLayout | null {
  const { areaRef } = useDragController();
  const areaScrollViews = useContext(ScrollViewsContext);
  const cachedLayout = useSharedValue<DragLayout | null>(null);

  return useMemo(() => {
    const serializableZones = zones.map(
      ({ id, kind, ref, scrollViews, getItemHeights }) => ({
        id,
        kind,
        ref,
        scrollViews,
        itemHeights: getItemHeights(),
      }),
    );
    const measureLayout = (): DragLayout | null => {
      'worklet';
      const zoneLayouts: ZoneLayout[] = [];
      for (const zone of serializableZones) {
        const view = measureView(zone.ref, zone.scrollViews);
        if (!view) {
          return null;
        }
        const { id, kind, itemHeights } = zone;
        zoneLayouts.push({ ...view, id, kind, itemHeights });
      }
      const area = measureView(areaRef, areaScrollViews);
      return area && { ...start, variant, area, zones: zoneLayouts };
    };
    return () => {
      'worklet';
      if (!cachedLayout.get()) {
        cachedLayout.set(measureLayout());
      }
      return cachedLayout.get();
    };
  }, [areaRef, areaScrollViews, cachedLayout, start, variant, zones]);
}

/** Advances `drag` once per frame on the UI thread, until the item is at rest. */
export function useDragFrame({
  drag,
  variant,
  onFinish,
}: DragFrameOptions): SharedValue<DragFrame> {
  const { id: dragId, zones } = drag;
  const { source, originInArea } = drag.start;
  const { gesture, gaps } = useDragController();
  const isMotionReduced = useReducedMotion();
  const getLayout = useDragLayout(drag, variant);
  const frame = useSharedValue(createFrame(source, originInArea));
  const scrollViews = useMemo(
    () => [...new Set(zones.flatMap(zone => zone.scrollViews))],
    [zones],
  );

  const handleFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo): void => {
      'worklet';
      if (frame.get().isFinished) {
        return;
      }
      const state = gesture.get();
      const layout = state && getLayout();
      if (!state || !layout) {
        frame.set({ ...frame.get(), isFinished: true });
        scheduleOnRN(onFinish, dragId, { source, target: source });
        return;
      }

      const elapsedMs = Math.min(
        timeSincePreviousFrame ?? 0,
        MAX_FRAME_DURATION_MS,
      );
      const scrollState = readScrollState(scrollViews);
      const offsets =
        state.phase === 'dragging'
          ? advanceScrollOffsets(
              layout,
              state.translation,
              scrollState,
              elapsedMs,
            )
          : scrollState.offsets;
      applyScrollOffsets(scrollViews, offsets);

      const easingFactor = getEasingFactor(elapsedMs, isMotionReduced);
      const nextFrame = advanceFrame(
        frame.get(),
        layout,
        state,
        offsets,
        easingFactor,
      );
      frame.set(nextFrame);
      gaps.set(nextFrame.gaps);
      if (nextFrame.isFinished && nextFrame.dropTarget) {
        scheduleOnRN(onFinish, dragId, {
          source,
          target: nextFrame.dropTarget,
        });
      }
    },
    [
      dragId,
      frame,
      gaps,
      gesture,
      getLayout,
      isMotionReduced,
      onFinish,
      scrollViews,
      source,
    ],
  );
  useFrameCallback(handleFrame);

  return frame;
}
