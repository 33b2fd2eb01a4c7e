import { FreeLimitError } from '../../../src/models/errors';
import { entitlementPreference } from '../../../src/models/preferences';
import { createTestContext, START_TIME } from '../../support/createTestContext';

test('rejects a fourth universe', async () => {
  const { createUniverse } = await createTestContext();
  await createUniverse('Second');
  await createUniverse('Third');

  await expect(createUniverse('Fourth')).rejects.toMatchObject({
    violation: { resource: 'universes', requiredCount: 4, limit: 3 },
  });
});

test('rejects a 51st object', async () => {
  const { createObject, createObjects } = await createTestContext();
  await createObjects('text', 50);

  await expect(createObject('note', 'Extra')).rejects.toMatchObject({
    violation: { resource: 'objects', requiredCount: 51, limit: 50 },
  });
});

test('stores no object of a batch that passes the limit', async () => {
  const { createObjects, selectRows } = await createTestContext();

  await expect(createObjects('text', 51)).rejects.toThrow(FreeLimitError);

  expect(await selectRows('SELECT id FROM objects')).toEqual([]);
});

test('does not count deleted objects', async () => {
  const { createObject, createObjects, objectService } =
    await createTestContext();
  const [first] = await createObjects('text', 50);
  await objectService.updateObject(first.id, object => ({
    ...object,
    deletedAt: START_TIME,
  }));

  await expect(createObject('note', 'Extra')).resolves.toMatchObject({
    title: 'Extra',
  });
});

test('allows a 51st object with the full entitlement', async () => {
  const { createObjects } = await createTestContext({ entitlement: 'full' });

  await expect(createObjects('text', 51)).resolves.toHaveLength(51);
});

test('keeps an object editable in a universe that is over the limit', async () => {
  const { createObjects, objectService, preferenceService } =
    await createTestContext({ entitlement: 'full' });
  const [first] = await createObjects('text', 60);
  await preferenceService.setPreference(entitlementPreference, 'free');

  const updated = await objectService.updateObject(first.id, object => ({
    ...object,
    title: 'Edited',
  }));

  expect(updated.title).toBe('Edited');
});

test('reports a full universe before an object is created', async () => {
  const { createObjects, objectService, universe } = await createTestContext();
  await createObjects('text', 50);

  await expect(
    objectService.assertCanCreateObject(universe.id),
  ).rejects.toThrow(FreeLimitError);
});
