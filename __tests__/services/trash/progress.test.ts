import { OperationCancelledError } from '../../../src/models/operations';
import { createTrashContext } from '../../support/createTrashContext';

/** Trash holds a universe of 501 tasks, and a note that was deleted before it. */
async function createLargeTrashContext() {
  const context = await createTrashContext({ entitlement: 'full' });
  const { trashService, universe } = context;
  const note = await context.createDeletedObject('note', 'Draft');
  const tasks = await context.createObjects('task', 501);
  await context.linkService.createLink(tasks[0].id, tasks[500].id, 'reference');
  await context.deleteUniverse();
  const universeKey = { kind: 'universe', id: universe.id } as const;
  const operations = {
    'restoring a universe': options =>
      trashService.restoreEntry(universeKey, options),
    'restoring an object with its universe': options =>
      trashService.restoreEntry({ kind: 'object', id: note.id }, options),
    'purging a universe': options =>
      trashService.purgeEntry(universeKey, options),
    'emptying Trash': options => trashService.emptyTrash(options),
  };
  return { ...context, operations };
}

describe.each([
  ['restoring a universe', 501],
  ['restoring an object with its universe', 501],
  ['purging a universe', 502],
  ['emptying Trash', 502],
])('%s', (name, totalCount) => {
  test('reports progress after each page', async () => {
    const { operations } = await createLargeTrashContext();
    const onProgress = jest.fn();

    await operations[name]({ onProgress });

    expect(onProgress.mock.calls).toEqual([
      [{ completedCount: 500, totalCount }],
      [{ completedCount: totalCount, totalCount }],
    ]);
  });

  test('changes nothing when cancelled', async () => {
    const { operations, trashService } = await createLargeTrashContext();
    const controller = new AbortController();

    const result = operations[name]({
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(result).rejects.toThrow(OperationCancelledError);
    expect((await trashService.listPage(null)).items).toMatchObject([
      { title: 'Studio', objectCount: 501 },
      { title: 'Draft' },
    ]);
  });
});

test('purges a link whose ends are on different pages', async () => {
  const { trashService, countRows } = await createLargeTrashContext();

  await trashService.emptyTrash();

  expect(await countRows('links')).toBe(0);
});
