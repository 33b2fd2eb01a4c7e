import {
  getCoordinateBounds,
  getNearestLongitude,
  MAX_MAP_LATITUDE,
  type Coordinates,
} from '../../models/coordinates';
import { clampNumber, type Point } from '../../models/geometry';

/** The width and height of the projected world, in the units of its outline. */
export const WORLD_SIZE = 3600;
/** The outline has no detail below about 8 degrees. */
const MIN_VIEW_SIZE = 80;
const VIEW_MARGIN_FACTOR = 1.5;

export interface ThumbnailLayout {
  view: Point & { width: number; height: number };
  points: Point[];
  /** The left edge of each copy of the world that is in view. */
  worldOffsets: number[];
}

function projectToMercator({ lat, lon }: Coordinates): Point {
  const mapLat = clampNumber(lat, -MAX_MAP_LATITUDE, MAX_MAP_LATITUDE);
  const northing = Math.asinh(Math.tan((mapLat * Math.PI) / 180));
  return {
    x: WORLD_SIZE * (0.5 + lon / 360),
    y: WORLD_SIZE * (0.5 - northing / (2 * Math.PI)),
  };
}

/** Fits `pins`, which must not be empty, in a view whose width divided by its height is `aspectRatio`. */
export function getThumbnailLayout(
  pins: readonly Coordinates[],
  aspectRatio: number,
): ThumbnailLayout {
  const { south, north, west, east } = getCoordinateBounds(pins);
  const min = projectToMercator({ lat: north, lon: west });
  const max = projectToMercator({ lat: south, lon: east });
  const height = Math.max(
    MIN_VIEW_SIZE,
    VIEW_MARGIN_FACTOR * Math.max(max.y - min.y, (max.x - min.x) / aspectRatio),
  );
  const width = height * aspectRatio;
  const x = (min.x + max.x - width) / 2;
  return {
    view: { x, y: (min.y + max.y - height) / 2, width, height },
    points: pins.map(({ lat, lon }) =>
      projectToMercator({
        lat,
        lon: getNearestLongitude(lon, (west + east) / 2),
      }),
    ),
    worldOffsets: [-WORLD_SIZE, 0, WORLD_SIZE].filter(
      offset => offset < x + width && offset + WORLD_SIZE > x,
    ),
  };
}
