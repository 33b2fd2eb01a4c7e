import { decode, encode } from '@googlemaps/polyline-codec';
import {
  getDistance,
  interpolatePoints,
  type Point,
} from '../../models/geometry';

const DECIMAL_PLACES = 1;
/** In canvas units. It keeps the corner between two long segments sharp. */
export const MAX_CUT_LENGTH = 8;

export function encodePoints(points: readonly Point[]): string {
  return encode(
    points.map(({ x, y }) => [x, y]),
    DECIMAL_PLACES,
  );
}

export function decodePoints(encodedPoints: string): Point[] {
  return decode(encodedPoints, DECIMAL_PLACES).map(([x, y]) => ({ x, y }));
}

/** One pass of Chaikin's algorithm. The first and last points stay fixed. */
export function cutCorners(points: readonly Point[]): readonly Point[] {
  'worklet';
  if (points.length < 2) {
    return points;
  }
  const innerPoints = points.slice(1).flatMap((end, index) => {
    const start = points[index];
    const fraction = Math.min(0.25, MAX_CUT_LENGTH / getDistance(start, end));
    return [
      interpolatePoints(start, end, fraction),
      interpolatePoints(start, end, 1 - fraction),
    ];
  });
  return [points[0], ...innerPoints, points[points.length - 1]];
}

/** Turns touch samples into a curve. */
export function smoothPoints(points: readonly Point[]): readonly Point[] {
  'worklet';
  return cutCorners(cutCorners(points));
}

/** Returns SVG path data. A single point is a segment of length zero, whose round caps form a dot. */
export function formatPathData(points: readonly Point[]): string {
  'worklet';
  const pairs = points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`);
  return pairs.length === 0 ? '' : `M${pairs[0]}L${pairs.join(' ')}`;
}
