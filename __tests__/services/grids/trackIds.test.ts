import {
  deleteTrack,
  insertTrack,
} from '../../../src/services/grids/gridTracks';
import { findPosition, getAddress } from '../../../src/services/grids/trackIds';

const GRID = { rowCount: 3, columnCount: 2, cells: [] };
const ADDRESS = getAddress(GRID, { row: 1, col: 1 });

test('an address follows its cell past an inserted row', () => {
  expect(findPosition(insertTrack(GRID, 'row', 0), ADDRESS)).toEqual({
    row: 2,
    col: 1,
  });
});

test('an address follows its cell past a deleted column', () => {
  expect(findPosition(deleteTrack(GRID, 'col', 0), ADDRESS)).toEqual({
    row: 1,
    col: 0,
  });
});

test('a new row does not take the address of a deleted one', () => {
  const body = insertTrack(deleteTrack(GRID, 'row', 1), 'row', 1);

  expect(findPosition(body, ADDRESS)).toBeNull();
});
