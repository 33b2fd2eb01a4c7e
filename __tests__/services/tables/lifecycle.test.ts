import { moveRow } from '../../../src/services/tables/rowWrites';
import { duplicateObject } from '../../../src/services/transfer/duplicateObject';
import { moveObject } from '../../../src/services/transfer/moveObject';
import { createTableContext } from './createTableContext';

test('deletes the rows with their table', async () => {
  const { trashService, tableId, queryTitles } = await createTableContext();

  await trashService.deleteObjects([tableId]);

  expect(await queryTitles('SELECT record')).toEqual([]);
});

test('lists a deleted table in Trash without its rows', async () => {
  const { trashService, tableId } = await createTableContext();

  await trashService.deleteObjects([tableId]);

  expect((await trashService.listPage(null)).items).toMatchObject([
    { title: 'Invoices' },
  ]);
});

test('restores only the rows that were deleted with the table', async () => {
  const { trashService, tableId, rowIds, readColumn } =
    await createTableContext();
  await trashService.deleteObjects([rowIds[1]]);
  await trashService.deleteObjects([tableId]);

  await trashService.restoreObjects([tableId]);

  expect(await readColumn(0)).toEqual(['Logo', 'Tags']);
});

test('restores a deleted table with one of its rows', async () => {
  const { trashService, tableId, rowIds, readColumn } =
    await createTableContext();
  await trashService.deleteObjects([rowIds[1]]);
  await trashService.deleteObjects([tableId]);

  await trashService.restoreObjects([rowIds[1]]);

  expect(await readColumn(0)).toEqual(['Logo', 'Site', 'Tags']);
});

test('restores a row to its position after other rows moved', async () => {
  const { trashService, changeTable, rowIds, readColumn } =
    await createTableContext();
  await trashService.deleteObjects([rowIds[1]]);
  await changeTable(({ transaction, tableId }) =>
    moveRow(transaction, tableId, rowIds[2], rowIds[0]),
  );

  await trashService.restoreObjects([rowIds[1]]);

  expect(await readColumn(0)).toEqual(['Tags', 'Site', 'Logo']);
});

test('purges the rows with their table', async () => {
  const { trashService, tableId, selectRows } = await createTableContext();
  await trashService.deleteObjects([tableId]);

  await trashService.purgeEntry({ kind: 'object', id: tableId });

  expect(await selectRows('SELECT title FROM objects')).toEqual([]);
});

test('duplicates a table with its rows in their order', async () => {
  const { dataStore, tableId, rowIds, readCells } = await createTableContext();
  await dataStore.runWrite(transaction =>
    moveRow(transaction, tableId, rowIds[2], rowIds[0]),
  );

  const copy = await dataStore.runWrite(transaction =>
    duplicateObject(transaction, tableId, 'Copy'),
  );

  expect(await readCells(copy.id)).toEqual([
    ['Tags', 9, 90, 810],
    ['Logo', 24, 80, 1920],
    ['Site', 32, 80, 2560],
  ]);
});

test('restores a row into the universe that its table moved to', async () => {
  const { trashService, objectService, changeTable, createUniverse, rowIds } =
    await createTableContext();
  const archive = await createUniverse('Archive');
  await trashService.deleteObjects([rowIds[0]]);
  await changeTable(({ transaction, tableId }) =>
    moveObject(transaction, tableId, archive.id),
  );

  await trashService.restoreObjects([rowIds[0]]);

  expect(await objectService.findObject(rowIds[0])).toMatchObject({
    universeId: archive.id,
  });
});
