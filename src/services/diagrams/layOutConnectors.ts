import {
  intersectsFrame,
  mergeFrames,
  type Frame,
  type Point,
} from '../../models/geometry';
import {
  listConnectors,
  type Connector,
  type DiagramBody,
} from '../../models/objectTypes/diagram';
import { listRoutes, type RouteEnds } from './routing';

function crossesObstacle(
  route: readonly Point[],
  obstacles: readonly Frame[],
): boolean {
  return route.slice(1).some((end, index) => {
    const segment = mergeFrames(
      { ...route[index], w: 0, h: 0 },
      { ...end, w: 0, h: 0 },
    );
    return obstacles.some(obstacle => intersectsFrame(segment, obstacle));
  });
}

function findRouteIndex(
  connector: Connector,
  shapes: readonly Frame[],
): number {
  const routes = listRoutes(connector);
  if (routes.length === 1) {
    return 0;
  }
  const { from, to } = connector;
  const area = mergeFrames(from, to);
  // A shape that overlaps an end, such as a box around a group, cannot be avoided.
  const obstacles = shapes.filter(
    shape =>
      intersectsFrame(shape, area) &&
      !intersectsFrame(shape, from) &&
      !intersectsFrame(shape, to),
  );
  return Math.max(
    0,
    routes.findIndex(route => !crossesObstacle(route, obstacles)),
  );
}

/** Gives each connector the first of its routes that crosses no other shape, if there is one. */
export function layOutConnectors(body: DiagramBody): (Connector & RouteEnds)[] {
  return listConnectors(body).map(connector => ({
    ...connector,
    routeIndex: findRouteIndex(connector, body.shapes),
  }));
}
