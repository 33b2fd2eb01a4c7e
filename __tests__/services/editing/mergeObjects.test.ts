import { mergeObjects } from '../../../src/services/editing/mergeObjects';
import { mergeText } from '../../../src/services/editing/mergeText';
import {
  buildObject,
  createBaseRecord,
} from '../../../src/services/objects/recordFactory';

function createObject(body: unknown) {
  return buildObject(createBaseRecord('id', 0), {
    universeId: 'universe',
    typeId: 'text',
    body,
  });
}

function mergeBodies(base: unknown, preferred: unknown, other: unknown) {
  return mergeObjects(
    createObject(base),
    createObject(preferred),
    createObject(other),
  ).body;
}

test.each([
  ['edits at different offsets', 'a b c', 'A b c', 'a b C', 'A b C'],
  ['an edit between two others', 'a b c', 'a B c', 'A b C', 'A B C'],
  ['two insertions at one offset', 'a', 'a b', 'a\nc', 'a b\nc'],
  ['the same insertion', 'a', 'a b', 'a b', 'a b'],
  ['two replacements of one word', 'a b c', 'a x c', 'a y c', 'a x c'],
  ['a deletion and an append', 'a b', 'a', 'a b\nc', 'a\nc'],
  ['text without spaces', '明天会议', '后天会议', '明天会议室', '后天会议室'],
  ['emoji that share a surrogate', '😀 a', '😁 a', '😂 b', '😁 b'],
])('mergeText merges %s', (_name, base, preferred, other, expected) => {
  expect(mergeText(base, preferred, other)).toBe(expected);
});

test.each<[string, unknown, unknown, unknown, unknown]>([
  [
    'different properties',
    { a: 1, b: 1 },
    { a: 2, b: 1 },
    { a: 1, b: 3 },
    { a: 2, b: 3 },
  ],
  ['a removed property', { a: 1, b: 1 }, { a: 2, b: 1 }, { a: 1 }, { a: 2 }],
  [
    'a property named like an inherited one',
    {},
    { a: 1 },
    { valueOf: 'x' },
    { a: 1, valueOf: 'x' },
  ],
  [
    'a date as one value',
    { due: '2027-03-05' },
    { due: '2027-04-05' },
    { due: '2027-03-06' },
    { due: '2027-04-05' },
  ],
  [
    'insertions in a list',
    ['a', 'b'],
    ['x', 'a', 'b'],
    ['a', 'b', 'y'],
    ['x', 'a', 'b', 'y'],
  ],
  [
    'a reorder and a removal',
    ['a', 'b', 'c'],
    ['c', 'a', 'b'],
    ['a', 'c'],
    ['c', 'a'],
  ],
  ['coordinates as one value', [1, 2], [3, 2], [1, 4], [3, 2]],
  [
    'elements by id',
    [{ id: 'a', x: 1, y: 1 }],
    [{ id: 'a', x: 2, y: 1 }],
    [{ id: 'a', x: 1, y: 3 }],
    [{ id: 'a', x: 2, y: 3 }],
  ],
])('mergeObjects merges %s', (_name, base, preferred, other, expected) => {
  expect(mergeBodies(base, preferred, other)).toEqual(expected);
});

test('a body that the other side did not change keeps its identity', () => {
  const preferred = { items: ['a', 'b'] };

  expect(mergeBodies({ items: ['a'] }, preferred, { items: ['a'] })).toBe(
    preferred,
  );
});
