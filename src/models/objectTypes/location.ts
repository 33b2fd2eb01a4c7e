import {
  coordinatesSchema,
  MAX_LATITUDE,
  MAX_LONGITUDE,
  type Coordinates,
} from '../coordinates';
import { UserFacingError } from '../errors';
import { removeFieldValue, type FieldValue, type FieldValues } from '../fields';
import type { ObjectTypeDefinition } from './ObjectTypeDefinition';
import { textBodyDefinition, type TextBody } from './textBody';

export const LOCATION_TYPE_ID = 'location';

/** Returns null unless both fields hold a valid number. */
export function getCoordinates(fields: FieldValues): Coordinates | null {
  return coordinatesSchema.safeParse(fields).data ?? null;
}

export function setCoordinates(
  fields: FieldValues,
  coordinates: Coordinates | null,
): FieldValues {
  return coordinates === null
    ? removeFieldValue(removeFieldValue(fields, 'lat'), 'lon')
    : { ...fields, lat: coordinates.lat, lon: coordinates.lon };
}

export function getAddress({ address }: FieldValues): string {
  return typeof address === 'string' ? address : '';
}

function exceedsLimit(value: FieldValue, limit: number): boolean {
  return typeof value === 'number' && Math.abs(value) > limit;
}

export function assertCoordinateRange({ lat, lon }: FieldValues): void {
  if (exceedsLimit(lat, MAX_LATITUDE)) {
    throw new UserFacingError(
      `Latitude is out of range: limit=${MAX_LATITUDE}`,
      'location.errors.latitudeRange',
    );
  }
  if (exceedsLimit(lon, MAX_LONGITUDE)) {
    throw new UserFacingError(
      `Longitude is out of range: limit=${MAX_LONGITUDE}`,
      'location.errors.longitudeRange',
    );
  }
}

export const locationType: ObjectTypeDefinition<TextBody> = {
  ...textBodyDefinition,
  group: 'places',
  icon: 'map-marker-outline',
  fields: [
    { key: 'lat', label: 'Latitude', kind: 'number', options: [] },
    { key: 'lon', label: 'Longitude', kind: 'number', options: [] },
    { key: 'address', label: 'Address', kind: 'text', options: [] },
  ],
  assertValidFields: assertCoordinateRange,
};
