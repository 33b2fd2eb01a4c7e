// A namespace import lets the page bundler drop the unused parts of zod.
import * as z from 'zod';

export const MAX_LATITUDE = 90;
export const MAX_LONGITUDE = 180;
/** The Mercator projection ends here, where the world is a square. */
export const MAX_MAP_LATITUDE = 85.05;
const FULL_TURN = 360;
/** One millionth of a degree is about 11 cm. */
const DECIMAL_COUNT = 6;

export const coordinatesSchema = z.object({
  lat: z.number().min(-MAX_LATITUDE).max(MAX_LATITUDE),
  lon: z.number().min(-MAX_LONGITUDE).max(MAX_LONGITUDE),
});

/** In degrees. */
export type Coordinates = z.infer<typeof coordinatesSchema>;

export interface CoordinateBounds {
  south: number;
  north: number;
  west: number;
  /** Above 180 when the bounds cross the antimeridian. */
  east: number;
}

export function roundDegrees(
  degrees: number,
  decimalCount = DECIMAL_COUNT,
): number {
  // Adding zero converts -0 to 0.
  return Number(degrees.toFixed(decimalCount)) + 0;
}

/** Returns the equivalent of `lon` that is within 180 degrees of `referenceLon`. */
export function getNearestLongitude(lon: number, referenceLon: number): number {
  return lon + FULL_TURN * Math.round((referenceLon - lon) / FULL_TURN);
}

/** Rounds a point of the map, whose longitudes repeat without limit, to valid coordinates. */
export function normalizeCoordinates({ lat, lon }: Coordinates): Coordinates {
  return {
    lat: roundDegrees(lat),
    lon: roundDegrees(getNearestLongitude(lon, 0)),
  };
}

/** "35.01, 135.77", which map apps accept in any locale. */
export function formatDecimalCoordinates({ lat, lon }: Coordinates): string {
  return `${roundDegrees(lat)}, ${roundDegrees(lon)}`;
}

/** Returns the narrowest bounds around `points`, which must not be empty. */
export function getCoordinateBounds(
  points: readonly Coordinates[],
): CoordinateBounds {
  const lats = points.map(point => point.lat);
  const lons = points
    .map(point => point.lon)
    .sort((left, right) => left - right);
  let west = lons[0];
  let east = lons[lons.length - 1];
  for (let index = 1; index < lons.length; index += 1) {
    const wrappedEast = lons[index - 1] + FULL_TURN;
    if (wrappedEast - lons[index] < east - west) {
      west = lons[index];
      east = wrappedEast;
    }
  }
  return { south: Math.min(...lats), north: Math.max(...lats), west, east };
}
