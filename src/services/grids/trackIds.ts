import {
  MAX_GRID_SIZE,
  type GridAxis,
  type GridBody,
  type GridPosition,
} from '../../models/objectTypes/grid';

/** Identifies a position, even an empty one, across insertions and deletions of rows and columns. */
export interface GridAddress {
  rowId: number;
  colId: number;
}

/** Has an id for every possible track, so a grid can grow at its end without changing it. */
function listTrackIds(body: GridBody, axis: GridAxis): number[] {
  return (
    body.trackIds?.[axis] ??
    Array.from({ length: MAX_GRID_SIZE[axis] }, (_id, index) => index)
  );
}

export function insertTrackId(
  body: GridBody,
  axis: GridAxis,
  index: number,
): GridBody {
  const ids = listTrackIds(body, axis);
  const newId = Math.max(...ids) + 1;
  const nextIds = [...ids.slice(0, index), newId, ...ids.slice(index, -1)];
  return { ...body, trackIds: { ...body.trackIds, [axis]: nextIds } };
}

export function deleteTrackId(
  body: GridBody,
  axis: GridAxis,
  index: number,
): GridBody {
  const ids = listTrackIds(body, axis);
  const newId = Math.max(...ids) + 1;
  const nextIds = [...ids.slice(0, index), ...ids.slice(index + 1), newId];
  return { ...body, trackIds: { ...body.trackIds, [axis]: nextIds } };
}

export function getAddress(
  body: GridBody,
  { row, col }: GridPosition,
): GridAddress {
  return {
    rowId: listTrackIds(body, 'row')[row],
    colId: listTrackIds(body, 'col')[col],
  };
}

/** Returns null after the row or the column was deleted. */
export function findPosition(
  body: GridBody,
  { rowId, colId }: GridAddress,
): GridPosition | null {
  const row = listTrackIds(body, 'row').slice(0, body.rowCount).indexOf(rowId);
  const col = listTrackIds(body, 'col')
    .slice(0, body.columnCount)
    .indexOf(colId);
  return row < 0 || col < 0 ? null : { row, col };
}
