import { useMemo } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import type {
  ViewportController,
  ViewportTool,
} from '../../../components/viewport';
import { useLatestCallback } from '../../../hooks/useLatestCallback';
import { getDistance, type Point } from '../../../models/geometry';
import {
  formatPathData,
  smoothPoints,
} from '../../../services/drawings/polylines';

/** In screen points. Shorter moves are sensor noise, which would make a slow line rough. */
const MIN_SAMPLE_DISTANCE = 2;

export interface InkToolState {
  tool: ViewportTool;
  /** SVG path data of the strokes that React has not rendered yet. */
  livePathData: DerivedValue<string>;
}

/** Collects a stroke on the UI thread, so it follows the finger while the previous one is saved. */
export function useInkTool(
  { transform }: ViewportController,
  onFinish: (touchPoints: Point[]) => void,
): InkToolState {
  const touchPoints = useSharedValue<Point[]>([]);
  /** Path data of the finished strokes that wait for `onFinish`, oldest first. */
  const pendingPaths = useSharedValue<string[]>([]);
  const livePathData = useDerivedValue(
    () =>
      pendingPaths.get().join('') +
      formatPathData(smoothPoints(touchPoints.get())),
  );

  const finishStroke = useLatestCallback((points: Point[]) => {
    onFinish(points);
    // The stored stroke is rendered by the next frame. An earlier removal would flicker.
    requestAnimationFrame(() =>
      scheduleOnUI(() => {
        'worklet';
        pendingPaths.set(pendingPaths.get().slice(1));
      }),
    );
  });

  const tool = useMemo(
    (): ViewportTool => ({
      startsOnTouch: true,
      onStart: point => {
        'worklet';
        touchPoints.set([point]);
        return true;
      },
      onMove: point => {
        'worklet';
        const points = touchPoints.get();
        const distance = getDistance(points[points.length - 1], point);
        if (distance * transform.get().scale >= MIN_SAMPLE_DISTANCE) {
          touchPoints.set([...points, point]);
        }
      },
      onEnd: isCanceled => {
        'worklet';
        const points = touchPoints.get();
        touchPoints.set([]);
        if (!isCanceled) {
          pendingPaths.set([
            ...pendingPaths.get(),
            formatPathData(smoothPoints(points)),
          ]);
          scheduleOnRN(finishStroke, points);
        }
      },
    }),
    [finishStroke, pendingPaths, touchPoints, transform],
  );

  return { tool, livePathData };
}
