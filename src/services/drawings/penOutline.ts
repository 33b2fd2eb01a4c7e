import {
  getStrokeOutlinePoints,
  getStrokePoints,
  type StrokePoint,
} from 'perfect-freehand';
import type { Point } from '../../models/geometry';
import type { Stroke } from '../../models/objectTypes/drawing';
import { cutCorners, MAX_CUT_LENGTH } from './polylines';
import { getCenterLine } from './strokeGeometry';

/** perfect-freehand ignores the last 3 units of a line, so it receives enlarged coordinates. */
const OUTLINE_SCALE = 10;
/** With `thinning: 1`, the radius at a point is its pressure times the stroke's width. */
const FULL_PRESSURE = 0.5;
const TIP_PRESSURE = 0.36;
/** In canvas units. It hides the facets of a simplified curve, and keeps drawn corners sharp. */
const MAX_DEVIATION = 0.5;

function taperEnds(points: StrokePoint[], width: number): StrokePoint[] {
  const totalLength = points[points.length - 1].runningLength;
  if (totalLength < width) {
    return points;
  }
  // `cutCorners` puts a point at this distance from each end of a straight line.
  const taperLength = Math.min(totalLength / 4, MAX_CUT_LENGTH * OUTLINE_SCALE);
  return points.map(point => {
    const tipDistance = Math.min(
      point.runningLength,
      totalLength - point.runningLength,
    );
    const fraction = Math.min(1, tipDistance / taperLength);
    return {
      ...point,
      pressure: TIP_PRESSURE + (FULL_PRESSURE - TIP_PRESSURE) * fraction,
    };
  });
}

/** Returns the polygon that a pen stroke fills. */
export function getPenOutline(stroke: Stroke): Point[] {
  const size = stroke.width * OUTLINE_SCALE;
  const inputPoints = cutCorners(getCenterLine(stroke), MAX_DEVIATION).map(
    ({ x, y }) => [x * OUTLINE_SCALE, y * OUTLINE_SCALE, FULL_PRESSURE],
  );
  // The centre line is already smooth. These options keep all of its points in position.
  const points = getStrokePoints(inputPoints, {
    size: 0,
    streamline: 0,
    last: true,
  });
  return getStrokeOutlinePoints(taperEnds(points, size), {
    size,
    thinning: 1,
    smoothing: 0.05,
    simulatePressure: false,
    last: true,
  }).map(([x, y]) => ({ x: x / OUTLINE_SCALE, y: y / OUTLINE_SCALE }));
}
