import { UserFacingError } from '../../models/errors';
import {
  findCell,
  listPositionRows,
  MAX_GRID_SIZE,
  type GridBody,
  type GridCell,
  type GridPosition,
} from '../../models/objectTypes/grid';

/** Searches in reading order, continuing below the last row. */
export function findFreePosition(body: GridBody): GridPosition | undefined {
  return listPositionRows({ ...body, rowCount: MAX_GRID_SIZE.row })
    .flat()
    .find(position => !findCell(body.cells, position));
}

/**
 * Gives each cell its own position inside the grid, which a merge does not
 * guarantee. Of two cells at one position, the later moves to a free one.
 */
export function normalizeGrid(body: GridBody): GridBody {
  const hasPosition = (cell: GridCell): boolean =>
    findCell(body.cells, cell) === cell;
  const cells = body.cells.filter(hasPosition);
  for (const cell of body.cells.filter(other => !hasPosition(other))) {
    cells.push({ ...cell, ...findFreePosition({ ...body, cells }) });
  }
  return {
    ...body,
    rowCount: Math.max(body.rowCount, ...cells.map(({ row }) => row + 1)),
    columnCount: Math.max(body.columnCount, ...cells.map(({ col }) => col + 1)),
    cells,
  };
}

export function removeCell(body: GridBody, cellId: string): GridBody {
  return { ...body, cells: body.cells.filter(({ id }) => id !== cellId) };
}

/** Adds `cell`, or replaces the one with its id. Another cell at that position, such as a deleted member's, moves. */
export function setCell(body: GridBody, cell: GridCell): GridBody {
  const { cells } = removeCell(body, cell.id);
  return normalizeGrid({ ...body, cells: [cell, ...cells] });
}

/** If an image is at the position of `cell`, such as an earlier one of the same selection, it takes the first free position. */
export function addImageCell(body: GridBody, cell: GridCell): GridBody {
  if (findCell(body.cells, cell)?.kind !== 'image') {
    return setCell(body, cell);
  }
  const position = findFreePosition(body);
  if (position === undefined) {
    throw new UserFacingError(
      `Grid is full: cellCount=${body.cells.length}`,
      'grid.full',
    );
  }
  return setCell(body, { ...cell, ...position });
}

/** Swaps with the cell at the target position, if there is one. */
export function moveCell(
  body: GridBody,
  cellId: string,
  { row, col }: GridPosition,
): GridBody {
  const source = body.cells.find(({ id }) => id === cellId);
  if (!source) {
    return body;
  }
  const target = findCell(body.cells, { row, col });
  const cells = body.cells.map(cell => {
    if (cell === source) {
      return { ...cell, row, col };
    }
    return cell === target
      ? { ...cell, row: source.row, col: source.col }
      : cell;
  });
  return { ...body, cells };
}

export function setCardFieldKeys(
  body: GridBody,
  objectIds: readonly string[],
  fieldKeys: string[],
): GridBody {
  const cells = body.cells.map(cell =>
    cell.kind === 'object' && objectIds.includes(cell.ref)
      ? { ...cell, fieldKeys }
      : cell,
  );
  return { ...body, cells };
}
