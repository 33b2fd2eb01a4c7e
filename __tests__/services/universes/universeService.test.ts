import {
  FreeLimitError,
  RecordNotFoundError,
} from '../../../src/models/errors';
import { createTestContext, START_TIME } from '../../support/createTestContext';
import { listUniverseNames } from '../../support/universeContent';

describe('createUniverse', () => {
  test('trims the name', async () => {
    const { universeService } = await createTestContext();

    const universe = await universeService.createUniverse('  Japan trip ');

    expect(universe.name).toBe('Japan trip');
  });

  test.each(['', '   ', 'x'.repeat(61)])('rejects the name %j', async name => {
    const { universeService } = await createTestContext();

    await expect(universeService.createUniverse(name)).rejects.toMatchObject({
      messageKey: 'storage.universeNameLength',
    });
  });

  test('rejects a fourth universe on the free plan', async () => {
    const { universeService } = await createTestContext();
    await universeService.createUniverse('B');
    await universeService.createUniverse('C');

    await expect(universeService.createUniverse('D')).rejects.toThrow(
      FreeLimitError,
    );
  });
});

describe('listUniverses', () => {
  test('counts the objects of each universe by type', async () => {
    const { universeService, createObjects, clock } = await createTestContext();
    clock.advanceTime(1);
    const home = await universeService.createUniverse('Home');
    await createObjects('note', 2);
    await createObjects('task', 3);
    await createObjects('task', 1, home.id);

    expect(await universeService.listUniverses()).toMatchObject([
      { name: 'Studio', objectCount: 5, typeCounts: { note: 2, task: 3 } },
      { name: 'Home', objectCount: 1, typeCounts: { task: 1 } },
    ]);
  });

  test('takes the last update from the newest object', async () => {
    const { universeService, createObject, clock } = await createTestContext();
    clock.advanceTime(5000);
    await createObject('note', 'Plan');

    const [universe] = await universeService.listUniverses();

    expect(universe.lastUpdatedAt).toBe(START_TIME + 5000);
  });
});

describe('updateUniverse', () => {
  test('renames the universe', async () => {
    const context = await createTestContext();

    await context.universeService.updateUniverse(context.universe.id, {
      name: 'Atelier',
    });

    expect(await listUniverseNames(context)).toEqual(['Atelier']);
  });

  test('rejects a deleted universe', async () => {
    const { universeService, universe } = await createTestContext();
    await universeService.deleteUniverse(universe.id);

    const result = universeService.updateUniverse(universe.id, { name: 'B' });

    await expect(result).rejects.toThrow(RecordNotFoundError);
  });
});

describe('findOverview', () => {
  test('lists the three most recently updated objects', async () => {
    const { universeService, objectService, universe, createObjects } =
      await createTestContext();
    const [first] = await createObjects('note', 5);
    await objectService.updateObject(first.id, object => object);

    const { recentObjects } = await universeService.findOverview(universe.id);

    expect(recentObjects.map(object => object.title)).toEqual([
      'Object 1',
      'Object 5',
      'Object 4',
    ]);
  });

  test('lists only live pinned objects', async () => {
    const { universeService, objectService, universe, createObjects } =
      await createTestContext();
    const [live, deleted] = await createObjects('note', 3);
    await objectService.updateObject(live.id, object => ({
      ...object,
      isPinned: true,
    }));
    await objectService.updateObject(deleted.id, object => ({
      ...object,
      isPinned: true,
      deletedAt: START_TIME,
    }));

    const { pinnedObjects } = await universeService.findOverview(universe.id);

    expect(pinnedObjects).toMatchObject([{ title: 'Object 1' }]);
  });
});
