import {
  filterPairs,
  findDuplicatePairIds,
  lookUpValue,
  removePair,
  savePair,
  setValue,
} from '../../../src/services/keyValues/pairs';
import { createTestContext } from '../../support/createTestContext';

const CODE = { id: 'code', key: 'Booking code', value: 'QX7R4M' };
const CAFE = { id: 'cafe', key: 'Café', value: 'Lowtide' };
const BODY = { pairs: [CODE, CAFE] };

test.each([
  [' BOOKING CODE ', 'QX7R4M'],
  ['CAFE\u0301', 'Lowtide'],
  ['Cafe', null],
  ['constructor', null],
])('looks up %j as %j', (key, expected) => {
  expect(lookUpValue(BODY, key)).toBe(expected);
});

test('adds a pair with a trimmed key and the value as typed', () => {
  expect(
    savePair(BODY, { id: 'new', key: ' PIN ', value: ' 0042' }).pairs[2],
  ).toEqual({ id: 'new', key: 'PIN', value: ' 0042' });
});

test('an edit may change the case of its own key', () => {
  const pair = { ...CODE, key: 'Booking Code' };

  expect(savePair(BODY, pair).pairs).toEqual([pair, CAFE]);
});

test.each([
  ['booking CODE', 'not unique'],
  ['  ', 'empty'],
])('rejects the key %j as %s', (key, expected) => {
  expect(() => savePair(BODY, { id: 'new', key, value: '' })).toThrow(expected);
});

test('deletes a pair', () => {
  expect(removePair(BODY, 'code').pairs).toEqual([CAFE]);
});

test('setting an existing key keeps its spelling and position', () => {
  expect(setValue(BODY, 'booking code', 'ZZ1', 'new').pairs).toEqual([
    { ...CODE, value: 'ZZ1' },
    CAFE,
  ]);
});

test('setting a new key appends a pair', () => {
  expect(setValue(BODY, 'Seat', '12A', 'new').pairs[2]).toEqual({
    id: 'new',
    key: 'Seat',
    value: '12A',
  });
});

test('flags the later of two pairs that a merge gave one key', () => {
  const pairs = [CODE, CAFE, { id: 'merged', key: 'booking code', value: '' }];

  expect([...findDuplicatePairIds({ pairs })]).toEqual(['merged']);
});

test.each([
  ['cafe', [CAFE]],
  ['x7r', [CODE]],
  ['', [CODE, CAFE]],
])('filters by %j', (searchText, expected) => {
  expect(filterPairs(BODY, searchText)).toEqual(expected);
});

test('search finds a key/value list by a value', async () => {
  const { createObject, searchService } = await createTestContext();
  await createObject('keyvalue', 'Trip', { body: BODY });

  const page = await searchService.searchObjects({ text: 'qx7' });

  expect(page.results).toMatchObject([{ object: { title: 'Trip' } }]);
});
