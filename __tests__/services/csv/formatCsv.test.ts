import { formatCsv } from '../../../src/services/csv/formatCsv';

test.each([
  ['=1+1', `"'=1+1"`],
  ['+44 20', `"'+44 20"`],
  ['-5', `"'-5"`],
  ['@home', `"'@home"`],
  ["'=1", `"''=1"`],
  ['a "b"\nc', '"a ""b""\nc"'],
  ['12', '"12"'],
  [-5.5, '-5.5'],
  [true, 'TRUE'],
  ['2027-03-05', '2027-03-05'],
  [['=a', 'b'], `"'=a, b"`],
  [{ objectId: 'kiln' }, '"Kiln"'],
  [null, ''],
])('writes the value %j as %s', (value, expectedCell) => {
  const text = formatCsv(
    { labels: ['Name', 'Value'], rows: [['A', value]] },
    new Map([['kiln', 'Kiln']]),
  );

  expect(text).toBe(`\uFEFFName,"Value"\r\nA,${expectedCell}\r\n`);
});

test('escapes a label that looks like a formula', () => {
  expect(formatCsv({ labels: ['=A1'], rows: [] })).toBe("\uFEFF'=A1\r\n");
});
