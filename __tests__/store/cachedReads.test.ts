import { FreeLimitError } from '../../src/models/errors';
import { api } from '../../src/store/api';
import { createStore } from '../../src/store/createStore';
import { definePagedQuery, defineQuery } from '../../src/store/defineQuery';
import { tags } from '../../src/store/tags';
import { createTestContext } from '../support/createTestContext';

const PAGE_SIZE = 2;
const afterTitleRead = jest.fn();

const { getTitle, listTitles } = api.injectEndpoints({
  endpoints: build => ({
    getTitle: defineQuery(build, {
      read: async ({ objectService }, objectId: string) => {
        const object = await objectService.findObject(objectId);
        await afterTitleRead();
        return object.title;
      },
      getTags: objectId => [tags.object(objectId)],
    }),
    listTitles: definePagedQuery(build, {
      read: async ({ dataStore }, typeId: string, cursor: string | null) => {
        const rows = await dataStore.runRead(sql =>
          sql.selectRows(
            `SELECT title FROM objects WHERE type_id = ? AND title > ? ORDER BY title LIMIT ${PAGE_SIZE}`,
            [typeId, cursor ?? ''],
          ),
        );
        const titles = rows.map(row => row.title);
        return { titles, nextCursor: titles[PAGE_SIZE - 1] ?? null };
      },
      getTags: typeId => [tags.objectsOfType(typeId)],
    }),
  }),
}).endpoints;

async function createStoreContext() {
  const context = await createTestContext({ entitlement: 'full' });
  const store = createStore(context.services);
  const task = await context.createObject('task', 'Draft');

  async function waitForReads() {
    const runningReads = store.dispatch(api.util.getRunningQueriesThunk());
    if (runningReads.length > 0) {
      await Promise.all(runningReads);
      await waitForReads();
    }
  }

  return {
    ...context,
    store,
    waitForReads,
    subscribeToTitle: () => store.dispatch(getTitle.initiate(task.id)),
    getCachedTitle: () => getTitle.select(task.id)(store.getState()).data,
    renameTask: (title: string) =>
      context.objectService.updateObject(task.id, object => ({
        ...object,
        title,
      })),
  };
}

afterEach(() => {
  afterTitleRead.mockReset();
  jest.restoreAllMocks();
});

test('refreshes a read after a commit changes its object', async () => {
  const context = await createStoreContext();
  await context.subscribeToTitle();

  await context.renameTask('Final');
  await context.waitForReads();

  expect(context.getCachedTitle()).toBe('Final');
});

test('does not repeat a read after a commit changes another object', async () => {
  const context = await createStoreContext();
  await context.subscribeToTitle();

  await context.createObject('task', 'Unrelated');
  await context.waitForReads();

  expect(afterTitleRead).toHaveBeenCalledTimes(1);
});

test('repeats a first read that was in flight during a commit', async () => {
  const context = await createStoreContext();
  afterTitleRead.mockImplementationOnce(() => context.renameTask('Final'));

  await context.subscribeToTitle();
  await context.waitForReads();

  expect(context.getCachedTitle()).toBe('Final');
});

test('repeats a refresh that was in flight during a second commit', async () => {
  const context = await createStoreContext();
  await context.subscribeToTitle();
  afterTitleRead.mockImplementationOnce(() => context.renameTask('Final'));

  await context.renameTask('Revised');
  await context.waitForReads();

  expect(context.getCachedTitle()).toBe('Final');
});

test('keeps the message key and values of a user-facing error', async () => {
  const context = await createStoreContext();
  afterTitleRead.mockRejectedValueOnce(
    new FreeLimitError({ resource: 'objects', requiredCount: 51, limit: 50 }),
  );

  const { error } = await context.subscribeToTitle();

  expect(error).toEqual({
    messageKey: 'storage.freeLimit.objects',
    messageValues: { requiredCount: 51, limit: 50 },
  });
});

test('gives an unexpected error the general message', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const context = await createStoreContext();
  afterTitleRead.mockRejectedValueOnce(new Error('disk I/O error'));

  const { error } = await context.subscribeToTitle();

  expect(error).toEqual({
    messageKey: 'shell.unexpectedError',
    messageValues: {},
  });
});

test('recomputes the cursors of loaded pages after an insert', async () => {
  const { store, createObject, createObjects, waitForReads } =
    await createStoreContext();
  await createObjects('task', 2);
  await store.dispatch(listTitles.initiate('task'));
  await store.dispatch(listTitles.initiate('task', { direction: 'forward' }));

  await createObject('task', 'Agenda');
  await waitForReads();

  const { data } = listTitles.select('task')(store.getState());
  expect(data.pages.map(page => page.titles)).toEqual([
    ['Agenda', 'Draft'],
    ['Object 1', 'Object 2'],
  ]);
});
