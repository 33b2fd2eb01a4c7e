import { FreeLimitError } from '../../../src/models/errors';
import {
  parseCellBlock,
  pasteCells,
} from '../../../src/services/tables/pasteCells';
import { createTableContext } from './createTableContext';

function pasteText(
  { changeTable, rowIds, columnIds },
  text: string,
  rowIndex: number,
  label: string,
) {
  return changeTable(context =>
    pasteCells(context, {
      text,
      rowIds: rowIds.slice(rowIndex),
      columnId: columnIds[label],
      dateOrder: 'dayFirst',
      languageTag: 'en-GB',
      createColumnLabel: position => `Column ${position}`,
    }),
  );
}

test.each([
  [
    'a\tb\r\nc\td\r\n',
    [
      ['a', 'b'],
      ['c', 'd'],
    ],
  ],
  ['"two\nlines"\tb', [['two\nlines', 'b']]],
  [
    '"Big" box\t5" nail\nc\td',
    [
      ['"Big" box', '5" nail'],
      ['c', 'd'],
    ],
  ],
  ['a, b', [['a, b']]],
])('parses the block %j', (text, expected) => {
  expect(parseCellBlock(text)).toEqual(expected);
});

test('overwrites cells from the selected one, and adds rows for the rest', async () => {
  const context = await createTableContext();

  await pasteText(context, '1\t€1,000\n2\t50', 2, 'Hours');

  expect((await context.readCells()).slice(2)).toEqual([
    ['Tags', 1, 1000, 1000],
    [null, 2, 50, 100],
  ]);
});

test('skips a formula cell, and adds columns for the cells beyond it', async () => {
  const context = await createTableContext();

  await pasteText(context, '7\t12\t00420', 0, 'Amount');

  expect((await context.readCells())[0]).toEqual([
    'Logo',
    24,
    80,
    1920,
    12,
    '00420',
  ]);
});

test('adds pasted values to the options of a select column', async () => {
  const context = await createTableContext({
    columns: [
      { label: 'Job' },
      { label: 'Status', kind: 'select', options: ['Paid'] },
    ],
    rows: [],
  });

  await pasteText(context, 'Late\nPaid', 0, 'Status');

  expect((await context.readStoredTable()).body.columns[1].options).toEqual([
    'Paid',
    'Late',
  ]);
});

test('changes nothing when the pasted rows would pass the free limit', async () => {
  const context = await createTableContext();
  await context.createObjects('note', 45);

  await expect(pasteText(context, 'A\nB\nC', 2, 'Job')).rejects.toThrow(
    FreeLimitError,
  );

  expect(await context.readColumn(0)).toEqual(['Logo', 'Site', 'Tags']);
});

test('rejects an empty clipboard', async () => {
  const context = await createTableContext();

  await expect(pasteText(context, '', 0, 'Job')).rejects.toMatchObject({
    messageKey: 'table.errors.clipboardEmpty',
  });
});

test("adds a date column for dates in the device's format", async () => {
  const context = await createTableContext({
    columns: [{ label: 'Job' }],
    rows: [],
  });

  await pasteText(context, 'Logo\t03/04/2027\nSite\t25/4/2027', 0, 'Job');

  expect(await context.readColumn(1)).toEqual(['2027-04-03', '2027-04-25']);
});

test("keeps dates as text when one contradicts the device's format", async () => {
  const context = await createTableContext({
    columns: [{ label: 'Job' }, { label: 'Due', kind: 'date' }],
    rows: [],
  });

  await pasteText(context, '03/04/2027\n03/25/2027', 0, 'Due');

  expect(await context.readColumn(1)).toEqual(['03/04/2027', '03/25/2027']);
});

test('gives an added column the currency of its amounts', async () => {
  const context = await createTableContext({
    columns: [{ label: 'Job' }],
    rows: [],
  });

  await pasteText(context, 'Logo\t£1,200\nSite\t£80', 0, 'Job');

  expect(
    (await context.readStoredTable()).body.columns[1].format,
  ).toMatchObject({ style: 'currency', currency: 'GBP' });
});

test('keeps amounts in different currencies as text', async () => {
  const context = await createTableContext({
    columns: [{ label: 'Job' }],
    rows: [],
  });

  await pasteText(context, 'Logo\t£5\nSite\t€7', 0, 'Job');

  expect(await context.readColumn(1)).toEqual(['£5', '€7']);
});

test('omits a first line that repeats the column labels', async () => {
  const context = await createTableContext();

  await pasteText(context, 'job\tHours \nMenu\t3', 3, 'Job');

  expect(await context.readColumn(0)).toEqual(['Logo', 'Site', 'Tags', 'Menu']);
});

test('labels added columns from a line that repeats the other labels', async () => {
  const context = await createTableContext({
    columns: [{ label: 'Job' }],
    rows: [],
  });

  await pasteText(context, 'Job\tFee\tFee\t\nLogo\t5\t6\t7', 0, 'Job');

  expect((await context.readStoredTable()).body.columns).toMatchObject([
    { label: 'Job' },
    { label: 'Fee' },
    { label: 'Fee 2' },
    { label: 'Column 4' },
  ]);
});

test.each([
  ['is the only line', 'Job', ['Job']],
  ['repeats only some labels', 'Job\t3\nMenu\t4', ['Job', 'Menu']],
])('pastes a first line that %s', async (_description, text, expected) => {
  const context = await createTableContext({ rows: [] });

  await pasteText(context, text, 0, 'Job');

  expect(await context.readColumn(0)).toEqual(expected);
});
