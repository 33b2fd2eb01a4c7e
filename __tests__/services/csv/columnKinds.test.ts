import { readCsv, readCsvColumn } from '../../support/importCsv';
import { setTimeZone } from '../../support/setTimeZone';

test.each([
  '-1234.5',
  '-1,234.50',
  '-1.234,5',
  '-1\u00a0234,5',
  "-1'234.5",
  '\u22121234.5',
  '(1,234.50)',
  '$ (1,234.50)',
  '-R$ 1.234,50',
  '1234,5-',
  '－１２３４．５',
  '-1.2345E+03',
  '-£1,234.50',
  '-1.234,50 €',
  '-1.234,50 EUR',
  "CHF -1'234.50",
])('reads the number %s', async cell => {
  expect((await readCsvColumn([cell])).values).toEqual([-1234.5]);
});

test.each([
  '2027-03-25',
  '2027/3/25',
  '25/03/2027',
  '3/25/2027',
  '3/25/27',
  '25.03.2027',
  '25 Mar 2027',
  '25-Mar-27',
  'March 25, 2027',
  'Thursday, 25th March 2027',
])('reads the day %s', async cell => {
  expect((await readCsvColumn([cell])).values).toEqual(['2027-03-25']);
});

test.each([
  '2027-03-25T19:30:00Z',
  '2027-03-25 20:30+01:00',
  '2027-03-25 13:30:00',
  '3/25/2027 1:30 PM',
  '2027-03-25, 1:30 p.m.',
  'March 25, 2027 9:30 PM (GMT+2)',
])('reads the instant %s in Denver', async cell => {
  setTimeZone('America/Denver');

  expect((await readCsvColumn([cell])).values).toEqual([
    '2027-03-25T19:30:00.000Z',
  ]);
});

test.each([
  ['postcodes', ['10115', '00420', '20095']],
  ['long ids', ['1234567890123456789', '12', '13']],
  ['more decimals than a number holds', ['46450.123456789012345']],
  ['phone numbers', ['+441234567890', '555 123 456']],
  ['IP addresses', ['192.168.100.200', '192.168.10.100']],
  ['several currencies', ['€5', '£5']],
  ['several currency codes', ['5 EUR', '5 GBP']],
  ['names that start with a currency code', ['PHP 7.4', 'PHP 8']],
  ['a currency symbol between digits', ['5€50']],
  ['a bare number among percentages', ['12%', '15', '20%']],
  ['impossible days', ['2027-02-30', '31/31/2027']],
  ['unknown time zones', ['2027-03-04 09:30 PST']],
])('leaves %s as text', async (_description, cells) => {
  expect(await readCsvColumn(cells)).toMatchObject({
    kind: 'text',
    values: cells,
  });
});

test.each([
  [
    ['Yes', 'no', 'TRUE', ''],
    { kind: 'bool', values: [true, false, true, null] },
  ],
  [['12.5%', '7 %'], { format: { style: 'percent' }, values: [0.125, 0.07] }],
  [
    ['£5', '6'],
    { format: { style: 'currency', currency: 'GBP' }, values: [5, 6] },
  ],
  [['Wet', 'Dry', 'Wet', 'Dry'], { kind: 'select', options: ['Wet', 'Dry'] }],
  [['$5', '($30)', '$ -'], { values: [5, -30, 0], warnings: [] }],
  [['12', '13', 'tbc'], { kind: 'number', values: [12, 13, 'tbc'] }],
  [
    ['03/04/2027', '25/04/2027'],
    { question: null, values: ['2027-04-03', '2027-04-25'] },
  ],
  [['1.234', '0.125'], { question: null, values: [1.234, 0.125] }],
])('infers the column %j', async (cells, expectedColumn) => {
  expect(await readCsvColumn(cells)).toMatchObject(expectedColumn);
});

test.each([
  ['$5', 'en-GB', 'USD'],
  ['5,00 EUR', 'en-GB', 'EUR'],
  ['5 CAD', 'en-GB', 'CAD'],
  ['$5', 'fr-CA', 'CAD'],
  ['US$5', 'en-AU', 'USD'],
  ['￥5', 'en-US', 'JPY'],
  ['¥5', 'zh-Hans-CN', 'CNY'],
])(
  'formats %s on a device in %s as %s',
  async (cell, languageTag, currency) => {
    const { format } = await readCsvColumn([cell], { languageTag });

    expect(format).toMatchObject({ style: 'currency', currency });
  },
);

test('takes the decimal mark from another column', async () => {
  const { values } = await readCsv('Item;Count;Price\ntea;1.234;3,75');

  expect(values).toEqual([['tea', 1234, 3.75]]);
});

test.each([
  [['01/01/2027', '03/04/2027'], 3, '03/04/2027'],
  [['25/03/2027', '03/25/2027', '03/04/2027'], 4, '03/04/2027'],
  [['25-03-27', '26-03-27'], 2, '25-03-27'],
  [['25/03/27'], 2, '25/03/27'],
  [['12', '1.234'], 3, '1.234'],
  [['1,234'], 2, '1,234'],
])('asks about the column %j', async (cells, line, value) => {
  expect((await readCsvColumn(cells)).question).toMatchObject({ line, value });
});

test.each([
  ['03/04/2027', 'dayFirst', '2027-04-03'],
  ['03/04/2027', 'monthFirst', '2027-03-04'],
  ['25-03-27', 'dayFirst', '2027-03-25'],
  ['25-03-27', 'yearFirst', '2025-03-27'],
  ['40-11-18', 'yearFirst', '2040-11-18'],
  ['1.234', 'decimalPoint', 1.234],
  ['1.234', 'decimalComma', 1234],
] as const)(
  'reads %s with the answer %s as %s',
  async (cell, answer, expectedValue) => {
    const { values } = await readCsvColumn([cell], {
      conventions: { 1: answer },
    });

    expect(values).toEqual([expectedValue]);
  },
);

test.each([
  [['40-11-18', '40-02-25'], '40-11-18'],
  [['12.12.12'], '12.12.12'],
  [['05/05/98', '05/25/98'], '05/25/98'],
])(
  'retains the column %j until %s is confirmed as a date',
  async (cells, value) => {
    expect(await readCsvColumn(cells)).toMatchObject({
      question: { kind: 'dateOrCode', value },
      values: cells,
    });
  },
);

test('reads two-digit triples as text when one is no date', async () => {
  const column = await readCsvColumn(['40-11-18', '40-02-25', '20-00-00']);

  expect(column).toMatchObject({ kind: 'text', question: null });
});

test('reads a two-digit triple as a date beside a date with a full year', async () => {
  const { values } = await readCsvColumn(['03/25/27', '03/26/2027']);

  expect(values).toEqual(['2027-03-25', '2027-03-26']);
});

test('reads a two-digit triple as a date under a label that names a date', async () => {
  const { values } = await readCsv('Item,Due date\nClay,03/25/27');

  expect(values).toEqual([['Clay', '2027-03-25']]);
});

test.each([
  [['03-25-27'], ['2027-03-25']],
  [
    ['99-03-27', '01-02-03'],
    ['1999-03-27', '2001-02-03'],
  ],
  [
    ['25-03-27', '03-04-32'],
    ['2027-03-25', '2032-04-03'],
  ],
])(
  'reads %j in its only valid order once the column is changed to date',
  async (cells, expectedValues) => {
    const { values } = await readCsvColumn(cells, { kinds: { 1: 'date' } });

    expect(values).toEqual(expectedValues);
  },
);

test('retains the spelling of numbers in a column that is changed to text', async () => {
  const { values } = await readCsvColumn(['1.10'], { kinds: { 1: 'text' } });

  expect(values).toEqual(['1.10']);
});

test('reads date serials in a column that is changed to date', async () => {
  setTimeZone('UTC');

  const { values } = await readCsvColumn(['46471', '46450.3958333333'], {
    kinds: { 1: 'date' },
  });

  expect(values).toEqual(['2027-03-25', '2027-03-04T09:30:00.000Z']);
});
