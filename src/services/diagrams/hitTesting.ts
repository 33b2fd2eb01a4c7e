import { findFrameAt, getDistance, type Point } from '../../models/geometry';
import type { DiagramBody } from '../../models/objectTypes/diagram';
import { layOutConnectors } from './layOutConnectors';
import { getDistanceToConnector, getLabelCenter } from './routing';

/** In screen points: half of a touch target. */
const CONNECTOR_HIT_RADIUS = 22;
/** Where a connector crosses a shape, the shape keeps most of its area. */
const CONNECTOR_HIT_RADIUS_OVER_SHAPE = 4;
/** In canvas units. */
const LABEL_RADIUS = 12;

/** Returns the id of the shape or connector that a tap at `point` selects. */
export function findElementIdAt(
  body: DiagramBody,
  point: Point,
  scale: number,
): string | null {
  const shape = findFrameAt(body.shapes, point);
  let nearestId = shape?.id ?? null;
  let nearestDistance = shape
    ? CONNECTOR_HIT_RADIUS_OVER_SHAPE
    : CONNECTOR_HIT_RADIUS / scale;
  for (const connector of layOutConnectors(body)) {
    const labelDistance =
      connector.label === ''
        ? Infinity
        : getDistance(point, getLabelCenter(connector)) - LABEL_RADIUS;
    const distance = Math.min(
      getDistanceToConnector(connector, point),
      labelDistance,
    );
    if (distance <= nearestDistance) {
      nearestId = connector.id;
      nearestDistance = distance;
    }
  }
  return nearestId;
}
