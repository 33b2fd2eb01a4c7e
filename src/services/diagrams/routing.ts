// A worklet captures the functions that it calls when it is defined, so callees
// precede their callers.
import {
  getCenter,
  getDistance,
  getDistanceToSegment,
  interpolatePoints,
  type Point,
} from '../../models/geometry';
import { getHalfHeightAt, type Outline } from './outlines';

/** The shortest segment of an L-shaped route. It fits a bend and an arrowhead. */
const MIN_SEGMENT_LENGTH = 24;
/** Shapes whose centres are this close to one line are joined without a bend. */
const ALIGNMENT_TOLERANCE = 8;
/** Separates two connectors that run in opposite directions. */
const OPPOSITE_OFFSET = 8;

export interface RouteEnds {
  from: Outline;
  to: Outline;
  hasOpposite: boolean;
  /** An index into `listRoutes`. The first route is used when a drag has made it invalid. */
  routeIndex?: number;
}

function transposePoint({ x, y }: Point): Point {
  'worklet';
  return { x: y, y: x };
}

function transposeOutline({ kind, x, y, w, h }: Outline): Outline {
  'worklet';
  return { kind, x: y, y: x, w: h, h: w };
}

/** `direction` is 1 for the bottom side and -1 for the top side. */
function getPointOnOutline(
  outline: Outline,
  x: number,
  direction: number,
): Point {
  'worklet';
  return {
    x,
    y: getCenter(outline).y + direction * getHalfHeightAt(outline, x),
  };
}

function routeVertically({ from, to, hasOpposite }: RouteEnds): Point[] {
  'worklet';
  const source = getCenter(from);
  const target = getCenter(to);
  const direction = target.y >= source.y ? 1 : -1;
  const offset = hasOpposite ? direction * OPPOSITE_OFFSET : 0;

  if (Math.abs(target.x - source.x) <= ALIGNMENT_TOLERANCE) {
    const x = (to.kind === 'diamond' ? target.x : source.x) + offset;
    return [
      getPointOnOutline(from, x, direction),
      getPointOnOutline(to, x, -direction),
    ];
  }
  const start = getPointOnOutline(from, source.x + offset, direction);
  const end = getPointOnOutline(to, target.x + offset, -direction);
  const y =
    (start.y + end.y) / 2 - Math.sign(end.x - start.x) * Math.abs(offset);
  return [start, { x: start.x, y }, { x: end.x, y }, end];
}

/** Leaves `from` sideways and enters `to` from above or below. Returns null when the bend does not fit. */
function routeWithOneBend({ from, to }: RouteEnds): Point[] | null {
  'worklet';
  const source = getCenter(from);
  const target = getCenter(to);
  const horizontalLength = Math.abs(target.x - source.x) - from.w / 2;
  const verticalLength = Math.abs(target.y - source.y) - to.h / 2;
  if (Math.min(horizontalLength, verticalLength) < MIN_SEGMENT_LENGTH) {
    return null;
  }
  return [
    { x: target.x > source.x ? from.x + from.w : from.x, y: source.y },
    { x: target.x, y: source.y },
    { x: target.x, y: target.y > source.y ? to.y : to.y + to.h },
  ];
}

/** Returns the right-angled lines from one outline to the other, as vertices, in order of preference. */
export function listRoutes(ends: RouteEnds): Point[][] {
  'worklet';
  const { from, to, hasOpposite } = ends;
  const transposedEnds = {
    from: transposeOutline(from),
    to: transposeOutline(to),
    hasOpposite,
  };
  const gapX = Math.max(to.x - from.x - from.w, from.x - to.x - to.w);
  const gapY = Math.max(to.y - from.y - from.h, from.y - to.y - to.h);
  // The axis of the larger gap always qualifies, so the result is never empty.
  const minGap = Math.min(MIN_SEGMENT_LENGTH, Math.max(gapX, gapY));
  return [
    routeWithOneBend(ends),
    gapY >= minGap ? routeVertically(ends) : null,
    gapX >= minGap ? routeVertically(transposedEnds).map(transposePoint) : null,
    routeWithOneBend(transposedEnds)?.map(transposePoint) ?? null,
  ].filter(route => route !== null);
}

export function routeConnector(ends: RouteEnds): Point[] {
  'worklet';
  const routes = listRoutes(ends);
  return routes[ends.routeIndex ?? 0] ?? routes[0];
}

export function getLabelCenter(connector: RouteEnds): Point {
  'worklet';
  const route = routeConnector(connector);
  const lengths = route
    .slice(1)
    .map((point, index) => getDistance(route[index], point));
  // At their midpoints, the labels of opposite connectors would overlap.
  const fraction = connector.hasOpposite ? 0.3 : 0.5;
  let distance = fraction * lengths.reduce((sum, length) => sum + length, 0);
  for (let index = 0; index < lengths.length; index += 1) {
    if (distance < lengths[index]) {
      return interpolatePoints(
        route[index],
        route[index + 1],
        distance / lengths[index],
      );
    }
    distance -= lengths[index];
  }
  return route[0];
}

export function getDistanceToConnector(
  connector: RouteEnds,
  point: Point,
): number {
  const route = routeConnector(connector);
  return Math.min(
    ...route
      .slice(1)
      .map((end, index) => getDistanceToSegment(point, route[index], end)),
  );
}
