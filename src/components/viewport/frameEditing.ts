import {
  expandFrame,
  getCenter,
  getDistance,
  snapToGrid,
  type Frame,
  type Point,
  type Size,
} from '../../models/geometry';

/** Screen points between a selected frame and its outline, whose corners hold the handles. */
export const SELECTION_MARGIN = 6;
/** In screen points: half of a touch target. */
const HANDLE_HIT_RADIUS = 22;

export interface Corner {
  isLeft: boolean;
  isTop: boolean;
}

export const CORNERS: readonly Corner[] = [
  { isLeft: true, isTop: true },
  { isLeft: false, isTop: true },
  { isLeft: true, isTop: false },
  { isLeft: false, isTop: false },
];

function getCornerPoint(
  { x, y, w, h }: Frame,
  { isLeft, isTop }: Corner,
): Point {
  'worklet';
  return { x: isLeft ? x : x + w, y: isTop ? y : y + h };
}

/** A `point` nearer to the centre than to any handle matches none, so that a small frame can be moved. */
export function findHandleAt(
  frame: Frame,
  point: Point,
  scale: number,
): Corner | null {
  'worklet';
  const outline = expandFrame(frame, SELECTION_MARGIN / scale);
  let nearestCorner: Corner | null = null;
  let nearestDistance = Math.min(
    HANDLE_HIT_RADIUS / scale,
    getDistance(point, getCenter(frame)),
  );
  for (const corner of CORNERS) {
    const distance = getDistance(point, getCornerPoint(outline, corner));
    if (distance <= nearestDistance) {
      nearestCorner = corner;
      nearestDistance = distance;
    }
  }
  return nearestCorner;
}

export function moveFrame(
  { x, y, w, h }: Frame,
  translation: Point,
  gridSize: number,
): Frame {
  'worklet';
  return {
    x: snapToGrid(x + translation.x, gridSize),
    y: snapToGrid(y + translation.y, gridSize),
    w,
    h,
  };
}

/** Moves `corner`. The opposite corner stays fixed. */
export function resizeFrame(
  frame: Frame,
  corner: Corner,
  translation: Point,
  gridSize: number,
  minSize: Size,
): Frame {
  'worklet';
  const { isLeft, isTop } = corner;
  const anchor = getCornerPoint(frame, { isLeft: !isLeft, isTop: !isTop });
  const start = getCornerPoint(frame, corner);
  const x = snapToGrid(start.x + translation.x, gridSize);
  const y = snapToGrid(start.y + translation.y, gridSize);
  const w = Math.max(isLeft ? anchor.x - x : x - anchor.x, minSize.w);
  const h = Math.max(isTop ? anchor.y - y : y - anchor.y, minSize.h);
  return {
    x: isLeft ? anchor.x - w : anchor.x,
    y: isTop ? anchor.y - h : anchor.y,
    w,
    h,
  };
}
