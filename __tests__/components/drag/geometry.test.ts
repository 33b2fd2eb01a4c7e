import {
  findDropTarget,
  getDraggedOrigin,
  getDroppedOrigin,
} from '../../../src/components/drag/geometry';
import {
  boardLayout,
  boardOffsets,
  gridLayout,
  listLayout,
} from '../../support/dragLayouts';

describe('findDropTarget', () => {
  test.each([
    [-500, 0],
    [49, 0],
    [51, 1],
    [126, 2],
    [301, 3],
    [5000, 3],
  ])(
    'maps a translation of %i over rows of mixed height to index %i',
    (y, index) => {
      expect(findDropTarget(listLayout, { x: 0, y }, { page: 0 })).toEqual({
        zoneId: 'rows',
        index,
      });
    },
  );

  test('accounts for scrolling under a stationary pointer', () => {
    const target = findDropTarget(listLayout, { x: 0, y: 0 }, { page: 150 });

    expect(target).toEqual({ zoneId: 'rows', index: 2 });
  });

  test('inserts between the items of another list', () => {
    const target = findDropTarget(
      boardLayout,
      { x: 110, y: 190 },
      boardOffsets,
    );

    expect(target).toEqual({ zoneId: 'doing', index: 2 });
  });

  test('appends to another list that is scrolled to its end', () => {
    const offsets = { ...boardOffsets, doing: 300 };

    const target = findDropTarget(boardLayout, { x: 110, y: 300 }, offsets);

    expect(target).toEqual({ zoneId: 'doing', index: 6 });
  });

  test('assigns the space below an empty list to that list', () => {
    const offsets = { ...boardOffsets, board: 100 };

    const target = findDropTarget(boardLayout, { x: 80, y: 300 }, offsets);

    expect(target).toEqual({ zoneId: 'done', index: 0 });
  });

  test('selects the cell under the pointer', () => {
    const target = findDropTarget(gridLayout, { x: 110, y: 110 }, {});

    expect(target).toEqual({ zoneId: 'b2', index: 0 });
  });

  test('selects the nearer cell from the spacing between two', () => {
    const target = findDropTarget(gridLayout, { x: 0, y: 57 }, {});

    expect(target).toEqual({ zoneId: 'a2', index: 0 });
  });

  test('returns the source when the pointer is outside every cell', () => {
    const target = findDropTarget(gridLayout, { x: 110, y: 300 }, {});

    expect(target).toEqual({ zoneId: 'a1', index: 0 });
  });
});

describe('getDraggedOrigin', () => {
  test.each([
    [-300, 100],
    [30, 130],
    [900, 550],
  ])('confines a row with a translation of %i to y=%i', (y, expectedY) => {
    const origin = getDraggedOrigin(listLayout, { x: 40, y }, { page: 0 });

    expect(origin).toEqual({ x: 0, y: expectedY });
  });

  test('moves a card on both axes', () => {
    const origin = getDraggedOrigin(
      boardLayout,
      { x: 40, y: -30 },
      boardOffsets,
    );

    expect(origin).toEqual({ x: 40, y: -30 });
  });
});

test('getDroppedOrigin excludes the height of the dragged item', () => {
  const target = { zoneId: 'rows', index: 2 };

  expect(getDroppedOrigin(listLayout, target, { page: 0 })).toEqual({
    x: 0,
    y: 250,
  });
});
