import type { TFunction } from 'i18next';
import { roundDegrees, type Coordinates } from '../../models/coordinates';

/** About 11 m. */
const DECIMAL_COUNT = 4;

/** "35.01° N, 135.77° E". */
export function formatCoordinates(
  { lat, lon }: Coordinates,
  t: TFunction,
): string {
  const getValues = (angle: number): { degrees: number } => ({
    degrees: roundDegrees(Math.abs(angle), DECIMAL_COUNT),
  });
  return t('location.pair', {
    latitude: t(lat < 0 ? 'location.south' : 'location.north', getValues(lat)),
    longitude: t(lon < 0 ? 'location.west' : 'location.east', getValues(lon)),
  });
}
