import {
  parseCursor,
  serializeCursor,
} from '../../../../src/services/sync/directory/directoryCursor';

const FILES = [
  { deviceId: 'a', fileNumber: 1 },
  { deviceId: 'a', fileNumber: 2 },
  { deviceId: 'a', fileNumber: 10 },
  { deviceId: 'b', fileNumber: 3 },
];
const CURSOR = '{"a":[[1,2],[10,10]],"b":[[3,3]]}';

test('stores consecutive numbers as one range', () => {
  expect(serializeCursor(FILES.toReversed())).toBe(CURSOR);
});

test('expands ranges to files', () => {
  expect(parseCursor(CURSOR)).toEqual(FILES);
});
