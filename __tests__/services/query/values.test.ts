import { setTimeZone } from '../../support/setTimeZone';
import {
  createQueryTestContext,
  defineField,
} from './support/createQueryTestContext';

async function listMatchingTitles(valuesByTitle, clauses) {
  const { createRecords, listTitles } = await createQueryTestContext();
  await createRecords(valuesByTitle);
  return listTitles(`SELECT record ${clauses}`);
}

// prettier-ignore
test.each([
  ['AND binds tighter than OR', { A: 1, B: 2, C: 3 }, 'value = 1 OR value > 1 AND value > 2', ['A', 'C']],
  ['parentheses group', { A: 1, B: 2, C: 3 }, '(value = 1 OR value > 1) AND value > 2', ['C']],
  ['keywords ignore case', { A: 'tea', B: 'rye' }, "value contains 'ea' or value = TRUE", ['A']],
  ['text ignores case and accents', { A: 'Hélène', B: 'Helen' }, "value = 'HELENE'", ['A']],
  ['a doubled quote is an apostrophe of either form', { A: "Mum's", B: 'Mum’s', C: 'Mums' }, "value = 'Mum''s'", ['A', 'B']],
  ['curly quotes are quotes', { A: 'done', B: 'open' }, '“value” = ‘done’', ['A']],
  ['a curly apostrophe in a word does not end the text', { A: "Mum's", B: 'Mum' }, 'value = ‘Mum’s’', ['A']],
  ['numbers compare as numbers', { A: 1, B: 2, C: 10 }, 'value >= 2', ['B', 'C']],
  ['negative numbers compare as numbers', { A: -10, B: -2.5, C: 0 }, 'value < -3', ['A']],
  ['a fraction equals itself exactly', { A: 0.1 + 0.2, B: 0.3 }, 'value = 0.30000000000000004', ['A']],
  ['trailing zeros do not change a number', { A: 3.5, B: 35 }, 'value = 3.50', ['A']],
  ['true matches a boolean', { A: true, B: false }, 'value = true', ['A']],
  ['CONTAINS takes % literally', { A: '50%', B: '500' }, "value CONTAINS '0%'", ['A']],
  ['CONTAINS takes _ literally', { A: 'a_b', B: 'acb' }, "value CONTAINS 'a_b'", ['A']],
  ['SQL in a value stays text', { A: "' OR 1=1 --", B: 'x' }, "value = ''' OR 1=1 --'", ['A']],
  ['a list matches by any element', { A: ['x', 'y'], B: ['x'] }, "value = 'y'", ['A']],
  ['!= on a list means that no element is equal', { A: ['x', 'y'], B: ['x'] }, "value != 'y'", ['B']],
  ["= '' finds empty values", { A: null, B: '', C: [], D: 0, E: false }, "value = ''", ['A', 'B', 'C']],
  ["!= '' finds an image", { A: null, B: { assetKey: 'cover' } }, "value != ''", ['B']],
  ['!= includes empty values', { A: 'done', B: 'open', C: null }, "value != 'done'", ['B', 'C']],
  ['< leaves out empty values', { A: 'a', B: '', C: null }, "value < 'z'", ['A']],
  ['a quoted number matches a number', { A: 1982, B: 1983 }, "value = '1982'", ['A']],
  ['a number matches text with the same digits', { A: '420', B: '00420' }, 'value = 420', ['A']],
  ['a quoted code keeps its leading zeros', { A: 420, B: '00420' }, "value = '00420'", ['B']],
  ['a 19-digit id is compared in full', { A: '1234567890123456789', B: '1234567890123456788' }, 'value = 1234567890123456789', ['A']],
  ['> with a number leaves out words', { A: '12', B: 'tbc', C: 3 }, 'value > 5', ['A']],
  ['CONTAINS reads the digits of a number', { A: 1982, B: 2049 }, 'value CONTAINS 98', ['A']],
  ['today is the current day', { A: '2027-03-05', B: '2027-03-06' }, 'value = today', ['A']],
  ['today+7 is a week ahead', { A: '2027-03-12', B: '2027-03-13' }, 'value <= today+7', ['A']],
  ['today - 7 is a week ago', { A: '2027-02-26', B: '2027-02-25' }, 'value >= today - 7', ['A']],
  ['the last day of the calendar is after every instant', { A: '2027-03-05T12:00:00.000Z' }, "value <= '9999-12-31'", ['A']],
])('%s', async (_rule, values, condition, expectedTitles) => {
  expect(await listMatchingTitles(values, `WHERE ${condition}`)).toEqual(expectedTitles);
});

// prettier-ignore
test.each([
  ['numbers as numbers', { A: 10, B: 2, C: 1 }, 'ASC', ['C', 'B', 'A']],
  ['text without case or accents', { A: 'Zoe', B: 'émile', C: 'adam' }, 'ASC', ['C', 'B', 'A']],
  ['empty values last when ascending', { A: null, B: 2, C: 1 }, 'ASC', ['C', 'B', 'A']],
  ['empty values last when descending', { A: null, B: 2, C: 1 }, 'DESC', ['B', 'C', 'A']],
  ['a list by its first element', { A: [5, 1], B: [2, 9] }, 'ASC', ['B', 'A']],
  ['numbers, then dates, then text', { A: 'tbc', B: '2027-03-05', C: 9999 }, 'ASC', ['C', 'B', 'A']],
])('sorts %s', async (_rule, values, direction, expectedTitles) => {
  expect(await listMatchingTitles(values, `ORDER BY value ${direction}`)).toEqual(expectedTitles);
});

// prettier-ignore
test.each([
  ['an evening instant is on its local day', { A: '2027-03-06T04:30:00.000Z', B: '2027-03-05T04:30:00.000Z' }, "WHERE value = '2027-03-05'", ['A']],
  ['the day that clocks go forward has 23 hours', { A: '2027-03-15T05:59:00.000Z', B: '2027-03-15T06:00:00.000Z' }, "WHERE value = '2027-03-14'", ['A']],
  ['the day that clocks go back has 25 hours', { A: '2027-11-08T06:59:00.000Z', B: '2027-11-08T07:00:00.000Z' }, "WHERE value = '2027-11-07'", ['A']],
  ['a time without a zone is local', { A: '2027-03-06T04:30:00.000Z', B: '2027-03-06T03:30:00.000Z' }, "WHERE value > '2027-03-05 21:00'", ['A']],
  ['CONTAINS finds the days and instants of a local month', { A: '2027-03-31', B: '2027-04-01T04:00:00.000Z', C: '2027-04-01' }, "WHERE value CONTAINS '2027-03'", ['A', 'B']],
  ['days and instants sort together', { A: '2027-03-06', B: '2027-03-06T04:30:00.000Z', C: '2027-03-05' }, 'ORDER BY value', ['C', 'B', 'A']],
])('in Denver, %s', async (_rule, values, clauses, expectedTitles) => {
  setTimeZone('America/Denver');

  expect(await listMatchingTitles(values, clauses)).toEqual(expectedTitles);
});

test('today is the local day, not the UTC day', async () => {
  setTimeZone('Pacific/Auckland');

  const titles = await listMatchingTitles(
    { A: '2027-03-05', B: '2027-03-06' },
    'WHERE value = today',
  );

  expect(titles).toEqual(['B']);
});

test("= '' finds an object that never had the field", async () => {
  const { createObject, listTitles } = await createQueryTestContext();
  await createObject('task', 'Undated');

  expect(await listTitles("SELECT task WHERE due = ''")).toEqual(['Undated']);
});

test('= false finds a switch that was never set', async () => {
  const { createCustomType, createObject, listTitles } =
    await createQueryTestContext();
  const type = await createCustomType('Invoice', [
    defineField('f1', 'Paid', 'bool'),
  ]);
  await createObject(type.id, 'Off', { fields: { f1: false } });
  await createObject(type.id, 'On', { fields: { f1: true } });
  await createObject(type.id, 'Unset');

  expect(await listTitles('SELECT invoice WHERE paid = false')).toEqual([
    'Off',
    'Unset',
  ]);
});
