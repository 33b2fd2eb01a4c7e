import { formatCsv } from '../../../src/services/csv/formatCsv';
import { readCsv } from '../../support/importCsv';
import { importFiles } from '../../support/importFiles';
import { POTS } from '../../support/notionExport';

async function readTitles(rows: string) {
  const { values } = await readCsv(`Item;Note;Price\n${rows}`);
  return values.map(([title]) => title);
}

test.each([
  ['a closing total', 'a;;2\nb;;3\nTotal;;5'],
  ['a total labeled in another column', 'a;;2\nb;;3\n;TOTAL:;5'],
  ['a total without a label', 'a;;2\nb;;3\n\n;;5'],
  ['a total labeled with a phrase', 'a;;2\nb;;3\nTotal expenses;;5'],
  ['a total of rounded cells', 'a;;0,33\nb;;0,66\nSumme;;1,00'],
  ['a total of ambiguous numbers', 'a;;1.200\nb;;1.300\nTotal;;2.500'],
  ['subtotals', 'a;;2\nMay total;;2\nb;;3\nSubtotal;;3\nGrand Total;;5'],
])('omits %s', async (_description, rows) => {
  expect(await readTitles(rows)).toEqual(['a', 'b']);
});

test.each([
  ['is a sum by chance', 'a;;2\nb;;3\nc;;5', 'c'],
  ['has a number as its title', '1;;1\n2;;2\n3;;3', '3'],
  ['has other text', 'a;;2\nb;;3\n;refund;5', null],
  ['is titled "Total" but is no sum', 'Shell;;2\nBP;;3\nTotal;;4', 'Total'],
])('retains a last row that %s', async (_description, rows, expectedTitle) => {
  expect((await readTitles(rows)).slice(2)).toEqual([expectedTitle]);
});

test('retains a row whose title starts with "Total" among subtotals', async () => {
  const titles = await readTitles(
    'Rent;;900\nTotal wash;;1\nSubtotal;;901\nTax;;99\nTotal;;1000',
  );

  expect(titles).toEqual(['Rent', 'Total wash', 'Tax']);
});

test('retains a row of totals in the app’s own export', async () => {
  const rows = [
    ['a', 2],
    ['Total', 2],
  ];

  const { values } = await readCsv(formatCsv({ labels: ['A', 'B'], rows }));

  expect(values).toEqual(rows);
});

test('retains a row of totals in a Notion database', async () => {
  const { objects } = await importFiles({
    [`Pots ${POTS}.csv`]: 'Name,Price\nBowl,2\nTotal,2',
  });

  expect(objects.map(({ title }) => title)).toEqual(['Pots', 'Bowl', 'Total']);
});

test('gives the table its own total for each summed column', async () => {
  const { objects } = await importFiles({
    'Costs.csv': 'Item,Cone,Price\na,6,2\nb,10,3\nTotal,,5',
  });

  expect(objects[0].body).toMatchObject({
    columns: [{ total: 'none' }, { total: 'none' }, { total: 'sum' }],
  });
});
