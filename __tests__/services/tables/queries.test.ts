import { rebuildDerivedTables } from '../../../dev/node/rebuildDerivedTables';
import { MILLISECONDS_PER_DAY } from '../../../src/models/dates';
import { setCellValue } from '../../../src/services/tables/cellValues';
import { editColumn } from '../../../src/services/tables/columnWrites';
import { duplicateObject } from '../../../src/services/transfer/duplicateObject';
import { createTableContext } from './createTableContext';

const DEADLINES = {
  columns: [
    { label: 'Job' },
    { label: 'Due date', kind: 'date' },
    {
      label: 'State',
      kind: 'formula',
      formula: 'IF([Due date] < TODAY(), "Late", "")',
    },
  ],
  rows: [
    ['Logo', '2027-03-05'],
    ['Site', '2027-03-09'],
  ],
} as const;

test.each([
  ['SELECT record WHERE Amount > 1000 ORDER BY Amount DESC', ['Site', 'Logo']],
  [
    "SELECT * WHERE table = 'Invoices' ORDER BY hours",
    ['Tags', 'Logo', 'Site'],
  ],
  ["SELECT record WHERE Job = 'tags'", ['Tags']],
])('runs %s', async (text, expectedTitles) => {
  const { queryTitles } = await createTableContext();

  expect(await queryTitles(text)).toEqual(expectedTitles);
});

test('returns the computed value with a result', async () => {
  const { queryService } = await createTableContext();

  const { rows } = await queryService.runQuery({
    text: 'SELECT record WHERE amount < 1000',
    universeId: null,
  });

  expect(rows).toMatchObject([{ fields: [{ label: 'Amount', value: 810 }] }]);
});

test('knows the columns of a table without rows', async () => {
  const { queryTitles } = await createTableContext({ rows: [] });

  expect(await queryTitles('SELECT record WHERE Amount > 1')).toEqual([]);
});

test('follows a row that is changed outside its table', async () => {
  const { objectService, queryTitles, rowIds, columnIds } =
    await createTableContext();

  await objectService.updateObject(rowIds[0], row =>
    setCellValue(row, columnIds.Hours, 1),
  );

  expect(await queryTitles('SELECT record WHERE Amount = 80')).toEqual([
    'Logo',
  ]);
});

test('follows a changed formula', async () => {
  const { changeTable, queryTitles, columnIds } = await createTableContext();

  await changeTable(context =>
    editColumn(context, columnIds.Amount, { formula: 'Rate - Hours' }),
  );

  expect(await queryTitles('SELECT record WHERE Amount > 60')).toEqual([
    'Tags',
  ]);
});

test('does not match a copy of the column under its former label', async () => {
  const { changeTable, queryTitles, columnIds } = await createTableContext();
  await changeTable(({ transaction, tableId }) =>
    duplicateObject(transaction, tableId, 'Copy'),
  );

  await changeTable(context =>
    editColumn(context, columnIds.Hours, { label: 'Days' }),
  );

  expect(await queryTitles('SELECT record WHERE Hours = 9')).toEqual(['Tags']);
});

test('indexes a row that is stored before its table', async () => {
  const { createObject, changeTable, queryTitles, platform, table, columnIds } =
    await createTableContext();
  const id = platform.idGenerator.createId();
  await createObject('record', 'Early', {
    containerId: id,
    fields: { [columnIds.Hours]: 2, [columnIds.Rate]: 3 },
  });

  await changeTable(({ transaction }) =>
    transaction.saveObjects([{ ...table, id }]),
  );

  expect(await queryTitles('SELECT record WHERE Amount = 6')).toEqual([
    'Early',
  ]);
});

test('indexes the cells of a restored table', async () => {
  const { trashService, queryTitles, tableId } = await createTableContext();
  await trashService.deleteObjects([tableId]);

  await trashService.restoreObjects([tableId]);

  expect(await queryTitles('SELECT record WHERE Amount = 810')).toEqual([
    'Tags',
  ]);
});

test('indexes the cells in a rebuild', async () => {
  const { changeTable, queryTitles } = await createTableContext();

  await changeTable(({ transaction }) => rebuildDerivedTables(transaction.sql));

  expect(await queryTitles('SELECT record WHERE Amount = 810')).toEqual([
    'Tags',
  ]);
});

test('recomputes TODAY on the next day', async () => {
  const { clock, queryTitles } = await createTableContext(DEADLINES);

  clock.advanceTime(MILLISECONDS_PER_DAY);

  expect(await queryTitles("SELECT record WHERE State = 'Late'")).toEqual([
    'Logo',
  ]);
});

test('creates no revision when it recomputes TODAY', async () => {
  const { clock, queryTitles, selectRows } = await createTableContext(
    DEADLINES,
  );
  const revisions = await selectRows('SELECT * FROM record_revisions');

  clock.advanceTime(MILLISECONDS_PER_DAY);
  await queryTitles("SELECT record WHERE State = 'Late'");

  expect(await selectRows('SELECT * FROM record_revisions')).toEqual(revisions);
});
