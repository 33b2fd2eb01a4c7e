import { createLinkId } from '../../../src/models/links';
import { OperationCancelledError } from '../../../src/models/operations';
import { entitlementPreference } from '../../../src/models/preferences';
import {
  createTestContext,
  type TestContext,
} from '../../support/createTestContext';
import {
  createCancellingOptions,
  storeCustomType,
  createSavedQuery,
  readLiveRecords,
} from '../../support/universeContent';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext({ entitlement: 'full' });
});

async function duplicateStudio(options = {}) {
  const copy = await context.universeService.duplicateUniverse(
    context.universe.id,
    'Studio copy',
    options,
  );
  return readLiveRecords(context, copy.id);
}

async function createExternalNote() {
  const home = await context.createUniverse('Home');
  return context.createObject('note', 'External', { universeId: home.id });
}

test('leaves the original unchanged', async () => {
  const [source, target] = await context.createObjects('task', 2);
  await context.linkService.createLink(source.id, target.id, 'peer');
  await storeCustomType(context);
  await createSavedQuery(context, 'SELECT task');
  const original = await readLiveRecords(context, context.universe.id);

  await duplicateStudio();

  expect(await readLiveRecords(context, context.universe.id)).toEqual(original);
});

test('gives a custom object the copy of its type', async () => {
  const clientType = await storeCustomType(context);
  await context.createObject(clientType.id, 'Kiln');

  const { objects, customTypes } = await duplicateStudio();

  expect(objects).toMatchObject([{ title: 'Kiln', typeId: customTypes[0].id }]);
});

test('replaces a type id in a saved query', async () => {
  const clientType = await storeCustomType(context);
  await createSavedQuery(context, `SELECT "${clientType.id}"`);

  const { savedQueries, customTypes } = await duplicateStudio();

  expect(savedQueries).toMatchObject([
    { text: `SELECT "${customTypes[0].id}"` },
  ]);
});

test('points the references in an object at the copies', async () => {
  const { id } = await context.createObject('record', 'Kiln');
  await context.createObject('note', 'Plan', {
    containerId: id,
    fields: { client: { objectId: id } },
    body: {
      text: '[[Kiln]]',
      links: [{ target: 'Kiln', objectId: id }],
      images: [],
    },
  });

  const [kiln, plan] = (await duplicateStudio()).objects;

  expect(plan).toMatchObject({
    containerId: kiln.id,
    fields: { client: { objectId: kiln.id } },
    body: { links: [{ objectId: kiln.id }] },
  });
});

test('copies a link whose ends are on different pages', async () => {
  const tasks = await context.createObjects('task', 501);
  await context.linkService.createLink(tasks[0].id, tasks[500].id, 'child');

  const { objects, links } = await duplicateStudio();

  const [fromId, toId] = [objects[0].id, objects[500].id];
  expect(links).toMatchObject([
    { id: createLinkId(fromId, toId, 'child'), fromId, toId },
  ]);
});

test('retains the target of a link to another universe', async () => {
  const task = await context.createObject('task', 'Call');
  const external = await createExternalNote();
  await context.linkService.createLink(task.id, external.id, 'reference');

  const { links } = await duplicateStudio();

  expect(links).toMatchObject([{ toId: external.id }]);
});

test('does not copy a link from another universe', async () => {
  const task = await context.createObject('task', 'Call');
  const external = await createExternalNote();
  await context.linkService.createLink(external.id, task.id, 'reference');

  await duplicateStudio();

  expect(await context.selectRows('SELECT id FROM links')).toHaveLength(1);
});

test('omits objects in Trash', async () => {
  const [deleted] = await context.createObjects('note', 2);
  await context.trashService.deleteObjects([deleted.id]);

  const { objects } = await duplicateStudio();

  expect(objects).toMatchObject([{ title: 'Object 2' }]);
});

test('gives an object that is restored later no backlinks from the copy', async () => {
  const kiln = await context.createObject('record', 'Kiln');
  const task = await context.createObject('task', 'Call', {
    fields: { client: { objectId: kiln.id } },
  });
  await context.linkService.createLink(task.id, kiln.id, 'reference');
  await context.trashService.deleteObjects([kiln.id]);

  await duplicateStudio();
  await context.trashService.restoreObjects([kiln.id]);

  const { incoming } = await context.linkService.getRelationSummary(kiln.id);
  expect(incoming.relations).toMatchObject([
    { universeName: 'Studio' },
    { universeName: 'Studio' },
  ]);
});

test('reports progress after each page', async () => {
  await context.createObjects('note', 501);
  const onProgress = jest.fn();

  await duplicateStudio({ onProgress });

  expect(onProgress.mock.calls).toEqual([
    [{ completedCount: 500, totalCount: 501 }],
    [{ completedCount: 501, totalCount: 501 }],
  ]);
});

test('stores nothing when cancelled', async () => {
  await context.createObjects('note', 501);

  const result = duplicateStudio(createCancellingOptions());

  await expect(result).rejects.toThrow(OperationCancelledError);
  expect(await context.universeService.listUniverses()).toMatchObject([
    { name: 'Studio', objectCount: 501 },
  ]);
});

test('rejects a copy that would be a fourth free universe', async () => {
  await context.createUniverse('B');
  await context.createUniverse('C');
  await context.preferenceService.setPreference(entitlementPreference, 'free');

  await expect(duplicateStudio()).rejects.toMatchObject({
    violation: { resource: 'universes', requiredCount: 4 },
  });
});

test('rejects a copy with more objects than the free plan holds', async () => {
  await context.createObjects('note', 60);
  await context.preferenceService.setPreference(entitlementPreference, 'free');

  await expect(duplicateStudio()).rejects.toMatchObject({
    violation: { resource: 'objects', requiredCount: 60 },
  });
});
