import { buildColumn } from '../../../src/models/objectTypes/table';
import { renameColumnReferences } from '../../../src/services/formulas/tokenizer';
import { CellReader } from '../../../src/services/tables/CellReader';
import { setTimeZone } from '../../support/setTimeZone';

const FIELDS = {
  Hours: 16,
  Rate: 85,
  Zero: 0,
  Empty: null,
  Note: 'tbc',
  Größe: 3,
  Paid: true,
  'Due date': '2027-03-01',
  Call: '2027-03-06T04:30:00.000Z',
  Client: { objectId: 'client' },
  Long: 'a'.repeat(10_000),
};

/** Computes the first formula. The formula columns are named F0, F1 and so on. */
function computeFormula(...formulas: string[]) {
  const columns = [
    ...Object.keys(FIELDS).map(label => buildColumn(label, { label })),
    ...formulas.map((formula, index) =>
      buildColumn(`F${index}`, {
        label: `F${index}`,
        kind: 'formula',
        formula,
      }),
    ),
  ];
  return new CellReader(columns, '2027-03-05').readCell(
    { title: '', fields: FIELDS },
    'F0',
  );
}

test.each([
  ['Hours * Rate', 1360],
  ['= hours*RATE', 1360],
  ['Größe + 1', 4],
  ['1 + 2 * 3 ^ 2', 19],
  ['10 - 4 - 3', 3],
  ['-(1 + 2) * 2', -6],
  ['Rate * 20%', 17],
  ['0.1 + 0.2 = 0.3', true],
  ['100.1 - 100', 0.1],
  ['Empty + 1', 1],
  ['Empty = ""', true],
  ['Zero = ""', false],
  ['Note = "TBC"', true],
  ['Hours <> Rate', true],
  ['Hours & “ h”', '16 h'],
  ['"say ""hi"""', 'say "hi"'],
  ['[Due date] + 31', '2027-04-01'],
  ['TODAY() - [Due date]', 4],
  ['[Due date] >= "2027-03-01"', true],
  ['Empty < TODAY()', false],
])('computes the expression %s', (formula, expected) => {
  expect(computeFormula(formula)).toBe(expected);
});

test.each([
  ['SUM(Hours, Rate, Empty, Note)', 101],
  ['AVERAGE(Hours, 4, Empty)', 10],
  ['MIN(Hours; Rate)', 16],
  ['MAX(Hours, Rate)', 85],
  ['MAX([Due date], TODAY())', '2027-03-05'],
  ['ROUND(1.005, 2)', 1.01],
  ['round(2.5)', 3],
  ['MOD(-4, 2)', 0],
  ['MOD(0.3, 0.1)', 0],
  ['FLOOR(0.3, 0.1)', 0.3],
  ['CEILING(0.07, 0.01)', 0.07],
  ['ROUND(1.23e-7, 8)', 1.2e-7],
  ['ROUND(-1234.565, 2)', -1234.57],
  ['ROUND(1250, -2)', 1300],
  ['ROUND(0.004, 2)', 0],
  ['ROUNDUP(0.004, 1)', 0.1],
  ['ROUNDDOWN(99.99)', 99],
  ['MEDIAN(1, 9, 4)', 4],
  ['PRODUCT(2, 3, Empty)', 6],
  ['COUNT(Hours, Note)', 1],
  ['CEILING(7, 5)', 10],
  ['LOG(1000)', 3],
  ['IF([Due date] < TODAY(), "Late", "")', 'Late'],
  ['IF(Zero = 0, 0, 1 / Zero)', 0],
  ['IF(Zero, 1)', null],
  ['IFS(Hours > 20, "long", Hours > 10, "medium")', 'medium'],
  ['IFERROR(1 / 0, "none")', 'none'],
  ['AND(Paid, Hours > 20)', false],
  ['OR(Paid, Hours > 20)', true],
  ['NOT(Empty)', true],
  ['ISBLANK(Client)', false],
  ['CONCAT(Note, ": ", [Due date])', 'tbc: 2027-03-01'],
  ['LEN(Note)', 3],
  ['UPPER(LEFT(Note))', 'T'],
  ['SUBSTITUTE(Note, "c", "d")', 'tbd'],
  ['TEXT(1234.5, "#,##0.00")', '1,234.50'],
  ['TEXT([Due date], "d mmm")', '1 Mar'],
  ['DAYS(Empty, TODAY())', null],
])('computes the call %s', (formula, expected) => {
  expect(computeFormula(formula)).toBe(expected);
});

test.each([
  ['Hours *', 'syntax'],
  ['Hours Rate', 'syntax'],
  ['"open', 'syntax'],
  ['LEN()', 'syntax'],
  ['Minutes', 'name'],
  ['REPT("a", 1e9)', 'name'],
  ['constructor(1)', 'name'],
  ['Note * 2', 'value'],
  ['Client & ""', 'value'],
  ['WEEKDAY(TODAY(), 99)', 'value'],
  ['Hours / Empty', 'division'],
  ['SUM(1 / 0, 1)', 'division'],
  ['SQRT(-1)', 'number'],
  ['9 ^ 999', 'number'],
  ['TODAY() + 1e15', 'number'],
  ['DATE(1e9, 1, 1)', 'number'],
  ['F0 + 1', 'cycle'],
])('shows %s as a %s error', (formula, error) => {
  expect(computeFormula(formula)).toEqual({ error });
});

test('shows a cycle in a column that only depends on one', () => {
  expect(computeFormula('F1', 'F2', 'F1')).toEqual({ error: 'cycle' });
});

test('computes each column of a long doubling chain once', () => {
  const formulas = Array.from(
    { length: 50 },
    (_, index) => `F${index + 1} + F${index + 1}`,
  );

  expect(computeFormula(...formulas, '1')).toBe(1_125_899_906_842_624);
});

test.each([
  ['32 levels', `${'('.repeat(32)}1${')'.repeat(32)}`, 1],
  ['33 levels', `${'('.repeat(33)}1${')'.repeat(33)}`, { error: 'limit' }],
  ['4,000 characters', '+1'.repeat(2000), 2000],
  ['4,001 characters', `1${'+1'.repeat(2000)}`, { error: 'limit' }],
  ['3,999 signs', `${'-'.repeat(3999)}1`, -1],
  [
    'a quadratic substitution',
    'SUBSTITUTE(Long, "a", Long)',
    { error: 'limit' },
  ],
  ['a long concatenation', `Long${'&Long'.repeat(700)}`, { error: 'limit' }],
])('bounds a formula with %s', (_description, formula, expected) => {
  expect(computeFormula(formula)).toEqual(expected);
});

describe.each(['America/Denver', 'Pacific/Auckland', 'Europe/Amsterdam'])(
  'in %s',
  timeZone => {
    beforeEach(() => setTimeZone(timeZone));

    test.each([
      ['DAYS("2027-07-01", [Due date])', 122],
      ['DAY([Due date])', 1],
      ['DATE(2027, 3, 14)', '2027-03-14'],
      ['EDATE("2027-01-31", 1)', '2027-02-28'],
    ])('computes %s by calendar days', (formula, expected) => {
      expect(computeFormula(formula)).toBe(expected);
    });
  },
);

test('reads an instant as its local day', () => {
  setTimeZone('America/Denver');

  expect(computeFormula('Call = TODAY()')).toBe(true);
});

test.each([
  ['hours * 2', 'Time', 'Time * 2'],
  ['[Hours] & "Hours"', 'Time spent', '[Time spent] & "Hours"'],
  ['Hours + Hours2', 'Time [h]', '[Time [h]]] + Hours2'],
  ['Hours', 'True', '[True]'],
])('renames Hours in %s to %s', (formula, label, expected) => {
  expect(renameColumnReferences(formula, 'Hours', label)).toBe(expected);
});
