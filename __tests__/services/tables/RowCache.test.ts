import { createTableContext } from './createTableContext';

async function openLargeTable() {
  const context = await createTableContext(
    { rows: new Array(520).fill(['Job']) },
    'full',
  );
  const cache = context.tableService.createRowCache(context.tableId);
  const publishedSizes: unknown[] = [];
  cache.openCache(context.rowIds);
  await new Promise<void>(resolve =>
    cache.subscribeToState(() => {
      publishedSizes.push(cache.getState().rowsById?.size);
      return cache.getState().isComplete && resolve();
    }),
  );
  return { ...context, cache, publishedSizes };
}

test('publishes the first screen of rows before the rest', async () => {
  const { publishedSizes } = await openLargeTable();

  expect(publishedSizes).toEqual([60, 520]);
});

test('drops a row that is deleted elsewhere', async () => {
  const { cache, trashService, rowIds } = await openLargeTable();

  await trashService.deleteObjects([rowIds[0]]);
  await cache.waitUntilCurrent();

  expect(cache.getState().rowsById?.size).toBe(519);
});
