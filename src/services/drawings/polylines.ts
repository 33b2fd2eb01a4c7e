import { decode, encode } from '@googlemaps/polyline-codec';
import {
  getDistance,
  interpolatePoints,
  subtractPoints,
  type Point,
} from '../../models/geometry';

const DECIMAL_PLACES = 1;

// Both are in canvas units.
export const MAX_CUT_LENGTH = 8;
const SMOOTHING_DEVIATION = 2;

export function encodePoints(points: readonly Point[]): string {
  return encode(
    points.map(({ x, y }) => [x, y]),
    DECIMAL_PLACES,
  );
}

export function decodePoints(encodedPoints: string): Point[] {
  return decode(encodedPoints, DECIMAL_PLACES).map(([x, y]) => ({ x, y }));
}

/** Returns how far a cut may extend along each segment of the corner at `index`. */
function getCutLength(
  points: readonly Point[],
  index: number,
  maxDeviation: number,
): number {
  'worklet';
  if (index === 0 || index === points.length - 1) {
    return MAX_CUT_LENGTH;
  }
  const incoming = subtractPoints(points[index], points[index - 1]);
  const outgoing = subtractPoints(points[index + 1], points[index]);
  const turnAngle =
    Math.atan2(outgoing.y, outgoing.x) - Math.atan2(incoming.y, incoming.x);
  return Math.min(
    MAX_CUT_LENGTH,
    maxDeviation / Math.abs(Math.sin(turnAngle / 2)),
  );
}

/** One pass of Chaikin's algorithm. The ends stay fixed, and no corner moves by more than `maxDeviation`. */
export function cutCorners(
  points: readonly Point[],
  maxDeviation: number,
): readonly Point[] {
  'worklet';
  if (points.length < 2) {
    return points;
  }
  const cutLengths = points.map((_point, index) =>
    getCutLength(points, index, maxDeviation),
  );
  const innerPoints = points.slice(1).flatMap((end, index) => {
    const start = points[index];
    const length = getDistance(start, end);
    return [
      interpolatePoints(start, end, Math.min(0.25, cutLengths[index] / length)),
      interpolatePoints(
        end,
        start,
        Math.min(0.25, cutLengths[index + 1] / length),
      ),
    ];
  });
  return [points[0], ...innerPoints, points[points.length - 1]];
}

/** Turns touch samples into a curve. */
export function smoothPoints(points: readonly Point[]): readonly Point[] {
  'worklet';
  return cutCorners(
    cutCorners(points, SMOOTHING_DEVIATION),
    SMOOTHING_DEVIATION,
  );
}

/** Returns SVG path data. A single point is a segment of length zero, whose round caps form a dot. */
export function formatPathData(points: readonly Point[]): string {
  'worklet';
  const pairs = points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`);
  return pairs.length === 0 ? '' : `M${pairs[0]}L${pairs.join(' ')}`;
}
