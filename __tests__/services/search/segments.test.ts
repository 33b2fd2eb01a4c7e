import { countSearchSegments } from '../../support/countSearchSegments';
import { createFillableDatabase } from '../../support/createFillableDatabase';
import { createTestContext } from '../../support/createTestContext';
import { searchTitles } from './searchTitles';

async function createEditedContext() {
  const context = await createTestContext();
  const body = { text: 'Ash glaze' };
  await context.createObject('task', 'Glaze tests');
  await context.createObject('task', 'Palette', { body });
  const renamedTask = await context.createObject('task', 'Buy glaze');
  const deletedTask = await context.createObject('task', 'Old glaze');
  await context.objectService.updateObject(renamedTask.id, task => ({
    ...task,
    title: 'Buy clay',
  }));
  await context.trashService.deleteObjects([deletedTask.id]);
  return context;
}

test.each(['title_search', 'body_search'])(
  'merging leaves one segment in %s',
  async table => {
    const context = await createEditedContext();

    await context.searchService.mergeIndexSegments();

    expect(await countSearchSegments(context, table)).toBe(1);
  },
);

test.each(['g', 'gl', 'glaze'])(
  'a search for %s omits renamed and deleted objects after a merge',
  async text => {
    const context = await createEditedContext();

    await context.searchService.mergeIndexSegments();

    expect(await searchTitles(context, { text })).toEqual([
      'Glaze tests',
      'Palette',
    ]);
  },
);

test('a write between the steps of a long merge is searchable', async () => {
  const context = await createTestContext();
  const text = Array.from({ length: 30_000 }, (_, index) => `w${index}`).join(
    ' ',
  );
  const first = await context.createObject('text', 'First', { body: { text } });
  await context.createObject('text', 'Second', { body: { text } });

  const merge = context.searchService.mergeIndexSegments();
  await context.createObject('text', 'Third', { body: { text } });
  await context.createObject('text', 'Fourth', { body: { text } });
  await context.trashService.deleteObjects([first.id]);
  await merge;

  expect(await searchTitles(context, { text: 'w1000 w9999' })).toEqual([
    'Fourth',
    'Third',
    'Second',
  ]);
});

test('merging ends after every object was deleted', async () => {
  const context = await createEditedContext();
  await context.universeService.deleteUniverse(context.universe.id);

  await context.searchService.mergeIndexSegments();

  expect(await countSearchSegments(context, 'body_search')).toBe(0);
});

test('merging stops on a full disk and leaves the index searchable', async () => {
  const { disk, sqlDriver } = createFillableDatabase();
  const context = await createTestContext({ platform: { sqlDriver } });
  await context.createObject('task', 'Glaze tests');
  await context.createObject('task', 'Buy glaze');
  disk.remainingWriteCount = 1;

  await expect(context.searchService.mergeIndexSegments()).rejects.toThrow(
    /full/,
  );

  expect(await searchTitles(context, { text: 'glaze' })).toEqual([
    'Buy glaze',
    'Glaze tests',
  ]);
});
