import { buildColumn } from '../../../src/models/objectTypes/table';
import {
  formatCellText,
  parseCellText,
} from '../../../src/services/tables/cellValues';
import { matchesFilter } from '../../../src/services/tables/filters';
import { computeTotal } from '../../../src/services/tables/totals';

const GERMAN_SYMBOLS = { decimalMark: ',', groupMark: '.' };
const PERCENT_COLUMN = buildColumn('id', {
  label: 'VAT',
  kind: 'number',
  format: { style: 'percent' },
});

test.each([
  ['number', '1.234,5 €', 1234.5],
  ['number', '7%', 0.07],
  ['number', 'tbc', 'tbc'],
  ['number', ' ', null],
  ['text', '00420', '00420'],
  ['bool', 'TRUE', true],
  ['date', '5 Mar 2027', '2027-03-05'],
  ['date', '03/04/2027', '03/04/2027'],
] as const)('parses the %s cell %j', (kind, text, expected) => {
  expect(
    parseCellText(
      text,
      buildColumn('id', { label: 'A', kind }),
      GERMAN_SYMBOLS,
    ),
  ).toBe(expected);
});

test('reads a bare number in a percent column as a percentage', () => {
  expect(parseCellText('15', PERCENT_COLUMN, GERMAN_SYMBOLS)).toBe(0.15);
});

test('edits a percentage as it is shown', () => {
  expect(formatCellText(0.075, PERCENT_COLUMN, GERMAN_SYMBOLS)).toBe('7,5%');
});

test.each([
  ['Café', 'contains', 'CAFE', true],
  [10, 'greaterThan', 9, true],
  ['tbc', 'greaterThan', 9, false],
  [null, 'lessThan', 9, false],
  [null, 'notEquals', 'Paid', true],
  [null, 'equals', false, true],
  [0, 'isEmpty', null, false],
  [0, 'isNotEmpty', null, true],
  ['2027-03-05T21:30:00.000Z', 'equals', '2027-03-05', true],
  [{ objectId: 'a' }, 'equals', { objectId: 'b' }, false],
] as const)('the filter %j %s %j is %s', (cell, operator, value, expected) => {
  expect(matchesFilter(cell, { operator, value })).toBe(expected);
});

test.each([
  ['sum', 0.3],
  ['average', 0.15],
  ['min', 0.1],
  ['max', 0.2],
  ['count', 3],
] as const)('computes the %s of a column', (kind, expected) => {
  expect(computeTotal(kind, [0.1, null, 'tbc', 0.2])).toBe(expected);
});

test('sums 10,000 decimals without drift', () => {
  expect(computeTotal('sum', new Array(10_000).fill(0.1))).toBe(1000);
});

test('shows the error of a cell instead of a partial sum', () => {
  expect(computeTotal('sum', [1, { error: 'division' }])).toEqual({
    error: 'division',
  });
});
