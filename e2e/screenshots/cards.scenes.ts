import { BUILT_IN_TYPES } from '../../src/models/objectTypes';
import type { AppDriver } from '../support/AppDriver';
import { openSample } from '../support/containers';
import { defineScene } from './defineScene';

const COLUMN_COUNT = 4;

/** Opens a new layout that has a card for each object. */
async function openCards(
  app: AppDriver,
  universeId: string,
  objectIds: string[],
) {
  const items = objectIds.map((objId, index) => ({
    id: objId,
    kind: 'object',
    objId,
    x: (index % COLUMN_COUNT) * 184,
    y: Math.floor(index / COLUMN_COUNT) * 164,
    w: 172,
    h: 152,
  }));
  await app.evaluate(
    ({ services }, input) => services.objectService.createObject(input),
    { universeId, typeId: 'layout', title: 'Cards', body: { items } },
  );
  await openSample(app, 'Piano practice', '^Cards');
}

defineScene('every type', async ({ app, captureScreen }) => {
  const { objectIds, universeIds } = await app.loadSampleData();
  const objects = await app.evaluate(
    ({ services }, ids) => services.objectListService.listObjectsByIds(ids),
    Object.values(objectIds),
  );
  const idsByType = new Map(
    objects
      .sort((a, b) => a.title.localeCompare(b.title))
      .map(({ typeId, id }) => [typeId, id]),
  );
  await openCards(app, universeIds['Piano practice'], [...idsByType.values()]);
  await captureScreen('samples');
});

defineScene('every type, empty', async ({ app, captureScreen }) => {
  const { universeIds } = await app.loadSampleData();
  const universeId = universeIds['Piano practice'];
  const objects = await app.evaluate(
    ({ services }, inputs) =>
      Promise.all(
        inputs.map(input => services.objectService.createObject(input)),
      ),
    Object.keys(BUILT_IN_TYPES).map(typeId => ({
      universeId,
      typeId,
      title: typeId,
    })),
  );
  await openCards(
    app,
    universeId,
    objects.map(({ id }) => id),
  );
  await captureScreen('empty');
});
