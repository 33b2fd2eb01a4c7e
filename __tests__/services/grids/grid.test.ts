import {
  gridType,
  type GridBody,
  type GridCell,
} from '../../../src/models/objectTypes/grid';
import {
  addImageCell,
  moveCell,
  normalizeGrid,
  removeCell,
  setCell,
} from '../../../src/services/grids/gridCells';
import {
  deleteTrack,
  insertTrack,
} from '../../../src/services/grids/gridTracks';

function createHeader(text: string, row: number, col: number): GridCell {
  return { id: text, row, col, kind: 'header', text };
}

/** Each character is a cell, and a dot is an empty position. */
function parseGrid(...rows: string[]): GridBody {
  const cells = rows
    .flatMap((line, row) =>
      [...line].map((text, col) => createHeader(text, row, col)),
    )
    .filter(cell => cell.id !== '.');
  return { rowCount: rows.length, columnCount: rows[0].length, cells };
}

function formatGrid({ rowCount, columnCount, cells }: GridBody) {
  const rows = Array.from({ length: rowCount }, () =>
    Array(columnCount).fill('.'),
  );
  for (const { id, row, col } of cells) {
    rows[row][col] = id;
  }
  return rows.map(row => row.join(''));
}

const GRID = parseGrid('ab', 'c.');

test.each([
  ['row', 1, ['ab', '..', 'c.']],
  ['row', 2, ['ab', 'c.', '..']],
  ['col', 0, ['.ab', '.c.']],
] as const)('inserts a %s at index %d', (axis, index, expectedRows) => {
  expect(formatGrid(insertTrack(GRID, axis, index))).toEqual(expectedRows);
});

test.each([
  ['row', 0, ['c.']],
  ['col', 0, ['b', '.']],
  ['col', 1, ['a', 'c']],
] as const)('deletes the %s at index %d', (axis, index, expectedRows) => {
  expect(formatGrid(deleteTrack(GRID, axis, index))).toEqual(expectedRows);
});

test('keeps the only row', () => {
  expect(formatGrid(deleteTrack(parseGrid('ab'), 'row', 0))).toEqual(['ab']);
});

test('inserts no eleventh column', () => {
  expect(insertTrack(parseGrid('..........'), 'col', 0).columnCount).toBe(10);
});

test('moves a cell to an empty position', () => {
  expect(formatGrid(moveCell(GRID, 'a', { row: 1, col: 1 }))).toEqual([
    '.b',
    'ca',
  ]);
});

test('swaps with the cell at an occupied position', () => {
  expect(formatGrid(moveCell(GRID, 'b', { row: 1, col: 0 }))).toEqual([
    'ac',
    'b.',
  ]);
});

test('removes a cell', () => {
  expect(formatGrid(removeCell(GRID, 'b'))).toEqual(['a.', 'c.']);
});

test('a displaced cell moves to a new row when the grid is full', () => {
  expect(formatGrid(setCell(parseGrid('ab'), createHeader('x', 0, 1)))).toEqual(
    ['ax', 'b.'],
  );
});

test('grows to include a merged cell that is out of bounds', () => {
  const body = {
    rowCount: 1,
    columnCount: 1,
    cells: [createHeader('a', 1, 1)],
  };

  expect(formatGrid(normalizeGrid(body))).toEqual(['..', '.a']);
});

test('headers are search text', () => {
  expect(gridType.getSearchText(GRID)).toBe('a\nb\nc');
});

test('escapes a vertical bar in Markdown', () => {
  expect(gridType.convertToMarkdown(parseGrid('|'))).toBe('| \\| |\n| --- |');
});

test('an image cell keeps its asset in use', () => {
  const cell: GridCell = {
    id: 'photo',
    row: 0,
    col: 0,
    kind: 'image',
    ref: 'key',
  };

  expect(gridType.getAssetKeys?.({ ...GRID, cells: [cell] })).toEqual(['key']);
});

describe('addImageCell', () => {
  function createImage(id: string): GridCell {
    return { id, row: 0, col: 1, kind: 'image', ref: id };
  }

  test('puts further images in the free positions, and adds rows', () => {
    const images = ['1', '2', '3'].map(createImage);

    const grid = images.reduce(addImageCell, parseGrid('a.', '.b'));

    expect(formatGrid(grid)).toEqual(['a1', '2b', '3.']);
  });

  test('rejects an image when the grid is full', () => {
    const grid = addImageCell(
      parseGrid('a.', ...Array(39).fill('bc')),
      createImage('1'),
    );

    expect(() => addImageCell(grid, createImage('2'))).toThrow('Grid is full');
  });
});
