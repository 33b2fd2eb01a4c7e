import {
  containsPoint,
  expandFrame,
  getBounds,
  getDistance,
  getDistanceToSegment,
  interpolatePoints,
  type Frame,
  type Point,
} from '../../models/geometry';
import type { Stroke } from '../../models/objectTypes/drawing';
import { cacheByIdentity } from './cacheByIdentity';
import { decodePoints } from './polylines';

export const getCenterLine = cacheByIdentity((stroke: Stroke): Point[] =>
  decodePoints(stroke.points),
);

const getStrokeBounds = cacheByIdentity((stroke: Stroke): Frame => {
  const frames = getCenterLine(stroke).map(({ x, y }) => ({
    x,
    y,
    w: 0,
    h: 0,
  }));
  // The schema guarantees at least one point.
  return expandFrame(getBounds(frames) as Frame, stroke.width / 2);
});

export function getDrawingBounds(strokes: readonly Stroke[]): Frame | null {
  return getBounds(strokes.map(getStrokeBounds));
}

function intersectsCircle(
  stroke: Stroke,
  center: Point,
  radius: number,
): boolean {
  if (!containsPoint(expandFrame(getStrokeBounds(stroke), radius), center)) {
    return false;
  }
  const maxDistance = radius + stroke.width / 2;
  return getCenterLine(stroke).some(
    (point, index, points) =>
      getDistanceToSegment(center, point, points[index + 1] ?? point) <=
      maxDistance,
  );
}

/** Lists the strokes that a circle of `radius` touches while it moves from `start` to `end`. */
export function listTouchedStrokes(
  strokes: readonly Stroke[],
  start: Point,
  end: Point,
  radius: number,
): Stroke[] {
  const stepCount = Math.max(1, Math.ceil(getDistance(start, end) / radius));
  const centers = Array.from({ length: stepCount + 1 }, (_, step) =>
    interpolatePoints(start, end, step / stepCount),
  );
  return strokes.filter(stroke =>
    centers.some(center => intersectsCircle(stroke, center, radius)),
  );
}
