import {
  getDistance,
  interpolatePoints,
  subtractPoints,
  type Point,
} from '../../models/geometry';
import type { DiagramEdge } from '../../models/objectTypes/diagram';

const BEND_RADIUS = 10;
const ARROWHEAD_LENGTH = 9;
/** Half of an arrowhead's width, as a fraction of its length. */
const ARROWHEAD_SPREAD = 0.5;

/** SVG path data. `line` is stroked and `arrowheads` is filled. */
export interface ConnectorPaths {
  line: string;
  arrowheads: string;
}

function formatPoint({ x, y }: Point): string {
  'worklet';
  return `${x} ${y}`;
}

/** Stops at the midpoint, so that both ends of a short segment have space. */
function moveToward(start: Point, end: Point, distance: number): Point {
  'worklet';
  return interpolatePoints(
    start,
    end,
    Math.min(distance / getDistance(start, end), 0.5),
  );
}

function getArrowheadPath(tip: Point, base: Point): string {
  'worklet';
  const axis = subtractPoints(tip, base);
  const dx = axis.y * ARROWHEAD_SPREAD;
  const dy = -axis.x * ARROWHEAD_SPREAD;
  return `M${formatPoint(tip)}L${base.x + dx} ${base.y + dy}L${base.x - dx} ${
    base.y - dy
  }Z`;
}

export function getConnectorPaths(
  route: readonly Point[],
  arrowheads: DiagramEdge['arrowheads'],
): ConnectorPaths {
  'worklet';
  const first = route[0];
  const last = route[route.length - 1];
  const hasStartHead = arrowheads === 'both';
  const hasEndHead = arrowheads !== 'none';
  // The line stops at an arrowhead's base, or its width would blunt the tip.
  const start = hasStartHead
    ? moveToward(first, route[1], ARROWHEAD_LENGTH)
    : first;
  const end = hasEndHead
    ? moveToward(last, route[route.length - 2], ARROWHEAD_LENGTH)
    : last;
  const bends = route.slice(1, -1).map((vertex, index) => {
    const entry = moveToward(vertex, route[index], BEND_RADIUS);
    const exit = moveToward(vertex, route[index + 2], BEND_RADIUS);
    return `L${formatPoint(entry)}Q${formatPoint(vertex)} ${formatPoint(exit)}`;
  });
  return {
    line: `M${formatPoint(start)}${bends.join('')}L${formatPoint(end)}`,
    arrowheads:
      (hasStartHead ? getArrowheadPath(first, start) : '') +
      (hasEndHead ? getArrowheadPath(last, end) : ''),
  };
}
