import { v7 as createUuid } from 'uuid';
import { FreeLimitError } from '../../../src/models/errors';
import { setCellValue } from '../../../src/services/tables/cellValues';
import {
  insertRows,
  moveRow,
  saveCell,
} from '../../../src/services/tables/rowWrites';
import { sortRows } from '../../../src/services/tables/sortRows';
import { saveTableBody } from '../../../src/services/tables/tableRecords';
import { createTableContext } from './createTableContext';

test('stores a row as a record of its table, without formula results', async () => {
  const { objectService, rowIds, tableId, columnIds } =
    await createTableContext();

  expect(await objectService.findObject(rowIds[0])).toEqual(
    expect.objectContaining({
      typeId: 'record',
      containerId: tableId,
      title: 'Logo',
      fields: { [columnIds.Hours]: 24, [columnIds.Rate]: 80 },
    }),
  );
});

test.each([
  ['above', ['Logo', 'Cups', 'Site', 'Tags']],
  ['below', ['Logo', 'Site', 'Cups', 'Tags']],
] as const)('inserts a row %s another', async (side, expectedTitles) => {
  const { changeTable, readColumn, rowIds } = await createTableContext();

  await changeTable(({ transaction, tableId }) =>
    insertRows(transaction, tableId, [{ title: 'Cups' }], {
      rowId: rowIds[1],
      side,
    }),
  );

  expect(await readColumn(0)).toEqual(expectedTitles);
});

test('moves a row', async () => {
  const { changeTable, readColumn, rowIds } = await createTableContext();

  await changeTable(({ transaction, tableId }) =>
    moveRow(transaction, tableId, rowIds[0], rowIds[2]),
  );

  expect(await readColumn(0)).toEqual(['Site', 'Tags', 'Logo']);
});

test('does not rewrite the table for a cell edit', async () => {
  const { changeTable, readStoredTable, rowIds, columnIds, table } =
    await createTableContext();

  await changeTable(({ transaction }) =>
    saveCell(transaction, rowIds[0], columnIds.Hours, 1),
  );

  expect(await readStoredTable()).toEqual(table);
});

test('shows a row that names the table but is missing from rowIds', async () => {
  const { createObject, readColumn, tableId } = await createTableContext();

  await createObject('record', 'Synced', { containerId: tableId });

  expect(await readColumn(0)).toEqual(['Logo', 'Site', 'Tags', 'Synced']);
});

test.each([
  ['ascending', [2, 10, 'Week 2', 'week 10', null]],
  ['descending', ['week 10', 'Week 2', 10, 2, null]],
] as const)('sorts %s with empty cells last', async (direction, expected) => {
  const { changeTable, readColumn, columnIds } = await createTableContext({
    rows: ['week 10', null, 10, 'Week 2', 2].map(hours => ['', hours]),
  });

  await changeTable(({ transaction, tableId }) =>
    sortRows(transaction, tableId, columnIds.Hours, direction),
  );

  expect(await readColumn(1)).toEqual(expected);
});

test('sorts a link to a deleted object with the empty cells', async () => {
  const context = await createTableContext({
    columns: [{ label: 'Job' }, { label: 'Client', kind: 'link' }],
    rows: [['Logo'], ['Site']],
  });
  const { changeTable, createObject, objectService, columnIds, rowIds } =
    context;
  const clients = [
    await createObject('record', 'Ada'),
    await createObject('record', 'Zoe'),
  ];
  for (const [index, { id: objectId }] of clients.entries()) {
    await objectService.updateObject(rowIds[index], row =>
      setCellValue(row, columnIds.Client, { objectId }),
    );
  }
  await objectService.updateObject(clients[0].id, client => ({
    ...client,
    deletedAt: client.updatedAt,
  }));

  await changeTable(({ transaction, tableId }) =>
    sortRows(transaction, tableId, columnIds.Client, 'ascending'),
  );

  expect(await context.readColumn(0)).toEqual(['Site', 'Logo']);
});

test('leaves the table whole when a row would pass the free limit', async () => {
  const { createObjects, tableService, readStoredTable, table } =
    await createTableContext();
  await createObjects('note', 46);

  await expect(tableService.addRow(table.id, {})).rejects.toThrow(
    FreeLimitError,
  );

  expect(await readStoredTable()).toEqual(table);
});

test('rejects row 20,001', async () => {
  const { changeTable } = await createTableContext({}, 'full');

  const result = changeTable(({ transaction, tableId }) =>
    insertRows(transaction, tableId, new Array(19_998).fill({})),
  );

  await expect(result).rejects.toMatchObject({
    messageKey: 'table.errors.tooManyRows',
  });
});

test('stores 20,000 row ids, and then drops those of missing rows', async () => {
  const { changeTable, tableService, readStoredTable, table, rowIds } =
    await createTableContext();
  const missingIds = Array.from({ length: 19_997 }, () => createUuid());
  await changeTable(({ transaction }) =>
    saveTableBody(transaction, table, { rowIds: [...rowIds, ...missingIds] }),
  );

  const newRowId = await tableService.addRow(table.id, {});

  expect((await readStoredTable()).body.rowIds).toEqual([...rowIds, newRowId]);
});
