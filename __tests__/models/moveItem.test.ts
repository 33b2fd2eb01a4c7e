import { moveItem } from '../../src/models/moveItem';

test.each([
  [0, 2, ['b', 'c', 'a']],
  [2, 0, ['c', 'a', 'b']],
  [0, 1, ['b', 'a', 'c']],
  [1, 1, ['a', 'b', 'c']],
])('moves the item at index %i to index %i', (fromIndex, toIndex, expected) => {
  expect(moveItem(['a', 'b', 'c'], fromIndex, toIndex)).toEqual(expected);
});

test('does not mutate its input', () => {
  const items = ['a', 'b'];

  moveItem(items, 0, 1);

  expect(items).toEqual(['a', 'b']);
});

test.each([
  [-1, 0],
  [2, 0],
  [0, -1],
  [0, 2],
])('rejects fromIndex=%i, toIndex=%i for two items', (fromIndex, toIndex) => {
  expect(() => moveItem(['a', 'b'], fromIndex, toIndex)).toThrow(RangeError);
});
