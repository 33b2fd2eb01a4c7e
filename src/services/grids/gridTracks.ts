import {
  MAX_GRID_SIZE,
  type GridAxis,
  type GridBody,
} from '../../models/objectTypes/grid';
import { deleteTrackId, insertTrackId } from './trackIds';

// As in CSS, a track is a row or a column.

const COUNT_KEYS = { row: 'rowCount', col: 'columnCount' } as const;

function countTracks(body: GridBody, axis: GridAxis): number {
  return body[COUNT_KEYS[axis]];
}

export function canInsertTrack(body: GridBody, axis: GridAxis): boolean {
  return countTracks(body, axis) < MAX_GRID_SIZE[axis];
}

export function canDeleteTrack(body: GridBody, axis: GridAxis): boolean {
  return countTracks(body, axis) > 1;
}

function shiftTracks(
  body: GridBody,
  axis: GridAxis,
  startIndex: number,
  offset: number,
): GridBody {
  return {
    ...body,
    [COUNT_KEYS[axis]]: countTracks(body, axis) + offset,
    cells: body.cells.map(cell =>
      cell[axis] < startIndex ? cell : { ...cell, [axis]: cell[axis] + offset },
    ),
  };
}

export function insertTrack(
  body: GridBody,
  axis: GridAxis,
  index: number,
): GridBody {
  return canInsertTrack(body, axis)
    ? shiftTracks(insertTrackId(body, axis, index), axis, index, 1)
    : body;
}

/** Removes the track's cells. Their objects are not deleted. */
export function deleteTrack(
  body: GridBody,
  axis: GridAxis,
  index: number,
): GridBody {
  const cells = body.cells.filter(cell => cell[axis] !== index);
  return canDeleteTrack(body, axis)
    ? shiftTracks(
        { ...deleteTrackId(body, axis, index), cells },
        axis,
        index,
        -1,
      )
    : body;
}
