import { useMemo, useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type {
  ViewportController,
  ViewportTool,
} from '../../../components/viewport';
import { useLatestCallback } from '../../../hooks/useLatestCallback';
import type { Point } from '../../../models/geometry';
import type { DrawingBody, Stroke } from '../../../models/objectTypes/drawing';
import { listTouchedStrokes } from '../../../services/drawings/strokeGeometry';
import { removeStrokes } from '../../../services/drawings/strokes';
import type { EditorProps } from '../../EditorProps';

/** In screen points. */
export const ERASER_RADIUS = 12;

export interface EraserToolState {
  tool: ViewportTool;
  /** In canvas coordinates. Null between drags. */
  position: SharedValue<Point | null>;
  /** The body's strokes, without those that the current drag has touched. */
  remainingStrokes: Stroke[];
}

/** Hides strokes as they are touched, and removes them as one undo step when the drag ends. */
export function useEraserTool(
  { object: { body }, session }: EditorProps<DrawingBody>,
  { transform }: ViewportController,
): EraserToolState {
  const position = useSharedValue<Point | null>(null);
  // A drag can end before React has rendered its last move, so the state is a copy of this set.
  const touchedIds = useRef(new Set<string>()).current;
  const [hiddenIds, setHiddenIds] = useState<ReadonlySet<string>>(new Set());

  const eraseSegment = useLatestCallback((start: Point, end: Point) => {
    const radius = ERASER_RADIUS / transform.get().scale;
    const previousCount = touchedIds.size;
    for (const { id } of listTouchedStrokes(body.strokes, start, end, radius)) {
      touchedIds.add(id);
    }
    if (touchedIds.size > previousCount) {
      setHiddenIds(new Set(touchedIds));
    }
  });

  const finishErasing = useLatestCallback((isCanceled: boolean) => {
    if (!isCanceled) {
      session.updateBody(current => removeStrokes(current, touchedIds));
    }
    touchedIds.clear();
    setHiddenIds(new Set());
  });

  const tool = useMemo(
    (): ViewportTool => ({
      startsOnTouch: true,
      onStart: point => {
        'worklet';
        scheduleOnRN(eraseSegment, point, point);
        position.set(point);
        return true;
      },
      onMove: point => {
        'worklet';
        scheduleOnRN(eraseSegment, position.get() ?? point, point);
        position.set(point);
      },
      onEnd: isCanceled => {
        'worklet';
        scheduleOnRN(finishErasing, isCanceled);
        position.set(null);
      },
    }),
    [eraseSegment, finishErasing, position],
  );
  const remainingStrokes = useMemo(
    () => removeStrokes(body, hiddenIds).strokes,
    [body, hiddenIds],
  );

  return { tool, position, remainingStrokes };
}
