import { addPoints, clampNumber } from '../../models/geometry';
import { findNearestZone } from './geometry';
import type {
  Axis,
  DragLayout,
  Point,
  Rect,
  ScrollOffsets,
  ScrollState,
  ScrollViewLayout,
} from './types';

/** Points from a viewport's edge within which the pointer causes scrolling. */
const EDGE_SIZE = 64;
/** Points per millisecond, reached at the edge itself. */
const MAX_SPEEDS = { x: 0.5, y: 0.75 };
/** Points towards an edge, so that lifting an item near it does not scroll. */
const MIN_TRANSLATION = 8;

interface Range {
  start: number;
  end: number;
}

function getExtent(rect: Rect, axis: Axis): Range {
  'worklet';
  const length = axis === 'x' ? rect.width : rect.height;
  return { start: rect[axis], end: rect[axis] + length };
}

/** Returns a signed fraction of the maximum speed. */
function getScrollIntensity(
  viewport: Range,
  pointer: number,
  translation: number,
): number {
  'worklet';
  if (Math.abs(translation) < MIN_TRANSLATION) {
    return 0;
  }
  const edgeDistance =
    translation < 0 ? pointer - viewport.start : viewport.end - pointer;
  return (
    Math.sign(translation) * clampNumber(1 - edgeDistance / EDGE_SIZE, 0, 1)
  );
}

/** A scroll view around the area stops once the area's end is in view. */
function getOffsetRange(
  layout: DragLayout,
  scrollView: ScrollViewLayout,
  contentLength: number,
): Range {
  'worklet';
  const { axis, initialOffset } = scrollView;
  const viewport = getExtent(scrollView.rect, axis);
  const maxOffset = Math.max(contentLength - viewport.end + viewport.start, 0);
  if (!layout.area.scrollViews.some(({ id }) => id === scrollView.id)) {
    return { start: 0, end: maxOffset };
  }
  const area = getExtent(layout.area.rect, axis);
  const start = initialOffset + area.start - viewport.start - EDGE_SIZE;
  const end = initialOffset + area.end - viewport.end + EDGE_SIZE;
  return { start: Math.max(start, 0), end: Math.min(end, maxOffset) };
}

/** Returns `offsets` after `elapsedMs` of scrolling around the nearest zone. */
export function advanceScrollOffsets(
  layout: DragLayout,
  translation: Point,
  { offsets, contentLengths }: ScrollState,
  elapsedMs: number,
): ScrollOffsets {
  'worklet';
  const pointer = addPoints(layout.pointer, translation);
  const zone = findNearestZone(layout.zones, pointer, offsets);
  const nextOffsets = { ...offsets };

  for (const scrollView of zone.scrollViews) {
    const { id, axis, rect } = scrollView;
    const viewport = getExtent(rect, axis);
    const intensity = getScrollIntensity(
      viewport,
      pointer[axis],
      translation[axis],
    );
    const range = getOffsetRange(layout, scrollView, contentLengths[id]);
    // An offset that starts outside the range must not jump into it.
    nextOffsets[id] = clampNumber(
      offsets[id] + Math.round(intensity * MAX_SPEEDS[axis] * elapsedMs),
      Math.min(range.start, offsets[id]),
      Math.max(range.end, offsets[id]),
    );
  }
  return nextOffsets;
}
