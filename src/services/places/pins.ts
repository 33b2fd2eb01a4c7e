import { upsertById } from '../../models/arrays';
import type { Coordinates } from '../../models/coordinates';
import { RecordNotFoundError } from '../../models/errors';
import {
  getCoordinates,
  LOCATION_TYPE_ID,
  setCoordinates,
} from '../../models/objectTypes/location';
import {
  listLocationIds,
  type MapBody,
  type Pin,
} from '../../models/objectTypes/map';
import type { DataObject, ObjectHeader } from '../../models/records';
import { addMembers } from '../containers/members';
import type { WriteTransaction } from '../objects/WriteTransaction';

/** A pin as it is shown, with the title and coordinates of its location. */
export interface ResolvedPin extends Pin {
  location: ObjectHeader | null;
}

/** The pin of a deleted location is omitted. It stays in the body, and returns when the location is restored. */
export function resolvePins(
  body: MapBody,
  locationsById: ReadonlyMap<string, ObjectHeader> | undefined,
): ResolvedPin[] {
  return body.pins.flatMap((pin): ResolvedPin[] => {
    if (pin.objectId === null) {
      return [{ ...pin, location: null }];
    }
    const location = locationsById?.get(pin.objectId);
    if (location === undefined) {
      return [];
    }
    const coordinates = getCoordinates(location.fields);
    return [{ ...pin, ...coordinates, label: location.title, location }];
  });
}

export function buildPin(
  id: string,
  { lat, lon }: Coordinates,
  label = '',
): Pin {
  return { id, lat, lon, label: label.trim(), objectId: null };
}

export function savePin(body: MapBody, pin: Pin): MapBody {
  return { pins: upsertById(body.pins, pin) };
}

export function removePin(body: MapBody, pinId: string): MapBody {
  return { pins: body.pins.filter(pin => pin.id !== pinId) };
}

/** Skips locations that have a pin. One without coordinates gets its pin at `defaultCoordinates`. */
export function addLocationPins(
  body: MapBody,
  locations: readonly Pick<ObjectHeader, 'id' | 'fields'>[],
  defaultCoordinates: Coordinates,
  createId: () => string,
): MapBody {
  const pinnedIds = new Set(listLocationIds(body));
  const pins = locations
    .filter(({ id }) => !pinnedIds.has(id))
    .map(({ id, fields }) => ({
      ...buildPin(createId(), getCoordinates(fields) ?? defaultCoordinates),
      objectId: id,
    }));
  return { pins: [...body.pins, ...pins] };
}

function getPin(body: MapBody, pinId: string): Pin {
  const pin = body.pins.find(({ id }) => id === pinId);
  if (pin === undefined) {
    throw new RecordNotFoundError('pin', pinId);
  }
  return pin;
}

/** Also moves the location that the pin stands for. */
export async function movePin(
  transaction: WriteTransaction,
  map: DataObject<MapBody>,
  pinId: string,
  coordinates: Coordinates,
): Promise<void> {
  const pin = { ...getPin(map.body, pinId), ...coordinates };
  const objects: DataObject[] = [{ ...map, body: savePin(map.body, pin) }];
  if (pin.objectId !== null) {
    const location = await transaction.getLiveObject(pin.objectId);
    objects.push({
      ...location,
      fields: setCoordinates(location.fields, coordinates),
    });
  }
  await transaction.saveObjects(objects);
}

/** Creates a location from the pin's label and coordinates, and makes the pin stand for it. */
export async function convertPinToLocation(
  transaction: WriteTransaction,
  map: DataObject<MapBody>,
  pinId: string,
): Promise<void> {
  const pin = getPin(map.body, pinId);
  await addMembers(
    transaction,
    map,
    {
      kind: 'new',
      typeId: LOCATION_TYPE_ID,
      title: pin.label,
      fields: setCoordinates({}, pin),
    },
    (body, [objectId]) => savePin(body, { ...pin, label: '', objectId }),
  );
}
