import { listAllMatches } from '../../../dev/shared/listAllMatches';
import { mapType, type MapBody } from '../../../src/models/objectTypes/map';
import type { DataObject } from '../../../src/models/records';
import {
  addLocationPins,
  convertPinToLocation,
  movePin,
  resolvePins,
} from '../../../src/services/places/pins';
import { createTestContext } from '../../support/createTestContext';
import { openSession } from '../../support/editingSessions';

const NARA_PIN = {
  id: 'nara',
  lat: 34.68,
  lon: 135.8,
  label: 'Nara',
  objectId: null,
};

async function createMapContext() {
  const context = await createTestContext();
  const location = await context.createObject('location', 'Kyoto', {
    fields: { lat: 35.01, lon: 135.77, address: 'Gion' },
  });
  const locationPin = {
    id: 'kyoto',
    lat: 1,
    lon: 2,
    label: '',
    objectId: location.id,
  };
  const map = (await context.createObject('map', 'Route', {
    body: { pins: [NARA_PIN, locationPin] },
  })) as DataObject<MapBody>;
  const readObject = (id: string) => context.objectService.findObject(id);
  return { ...context, location, map, readObject };
}

test('a pin takes the title and coordinates of its location', async () => {
  const { map, location } = await createMapContext();

  const pins = resolvePins(
    map.body,
    new Map([[location.id, { ...location, summary: {} }]]),
  );

  expect(pins[1]).toMatchObject({ label: 'Kyoto', lat: 35.01, lon: 135.77 });
});

test('the pin of a deleted location is hidden', async () => {
  const { map } = await createMapContext();

  expect(resolvePins(map.body, new Map()).map(pin => pin.id)).toEqual(['nara']);
});

test('moving a pin moves its location', async () => {
  const { dataStore, map, location, readObject } = await createMapContext();

  await dataStore.runWrite(transaction =>
    movePin(transaction, map, 'kyoto', { lat: 36, lon: 136 }),
  );

  expect((await readObject(location.id))?.fields).toEqual({
    lat: 36,
    lon: 136,
    address: 'Gion',
  });
});

test('undoing the move of a pin restores its location', async () => {
  const context = await createMapContext();
  const { session } = await openSession(context, { objectId: context.map.id });
  await session.runTransaction(transaction =>
    movePin(transaction, context.map, 'kyoto', { lat: 36, lon: 136 }),
  );

  await session.applyUndoStep('undo');

  expect((await context.readObject(context.location.id))?.fields).toMatchObject(
    { lat: 35.01, lon: 135.77 },
  );
});

test('a pin that is converted stands for a new location', async () => {
  const { dataStore, map, readObject } = await createMapContext();

  await dataStore.runWrite(transaction =>
    convertPinToLocation(transaction, map, 'nara'),
  );

  const { pins } = (await readObject(map.id))!.body as MapBody;
  expect(await readObject(pins[0].objectId!)).toMatchObject({
    typeId: 'location',
    title: 'Nara',
    fields: { lat: 34.68, lon: 135.8 },
  });
});

test('a location gets at most one pin', async () => {
  const { map, location } = await createMapContext();

  const body = addLocationPins(
    map.body,
    [location],
    { lat: 0, lon: 0 },
    () => 'new',
  );

  expect(body.pins).toHaveLength(2);
});

test('a location without coordinates is pinned at the default coordinates', () => {
  const body = addLocationPins(
    { pins: [] },
    [{ id: 'inn', fields: {} }],
    { lat: 5, lon: 6 },
    () => 'new',
  );

  expect(body.pins).toEqual([
    { id: 'new', lat: 5, lon: 6, label: '', objectId: 'inn' },
  ]);
});

test('a copy of a map points to the copies of its locations', async () => {
  const { map } = await createMapContext();

  const body = mapType.remapIds!(map.body, () => 'copy');

  expect(body.pins.map(pin => pin.objectId)).toEqual([null, 'copy']);
});

test('a map converts to a Markdown list of its pins', async () => {
  const { map, location } = await createMapContext();

  const markdown = mapType.convertToMarkdown(
    map.body,
    new Map([[location.id, 'Kyoto']]),
  );

  expect(markdown).toBe('- Nara (34.68, 135.8)\n- Kyoto');
});

test.each([
  ['nara', 'Route'],
  ['gion', 'Kyoto'],
])('a search for "%s" finds "%s"', async (text, expectedTitle) => {
  const { searchService } = await createMapContext();

  const { results } = await searchService.searchObjects({ text });

  expect(results.map(result => result.object.title)).toEqual([expectedTitle]);
});

test('a query compares the coordinates of locations', async () => {
  const { createObject, queryService } = await createMapContext();
  await createObject('location', 'Sydney', {
    fields: { lat: -33.87, lon: 151.21 },
  });

  const matches = await listAllMatches(queryService, {
    text: 'SELECT location WHERE latitude < -10 AND lon > 130',
    universeId: null,
  });

  expect(matches.map(match => match.title)).toEqual(['Sydney']);
});

test('rejects a location whose latitude is out of range', async () => {
  const { createObject } = await createTestContext();

  const result = createObject('location', 'Nowhere', {
    fields: { lat: 91, lon: 0 },
  });

  await expect(result).rejects.toMatchObject({
    messageKey: 'location.errors.latitudeRange',
  });
});
