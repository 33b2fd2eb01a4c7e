import { moveItem } from '../../models/moveItem';
import type { BoardBody, BoardColumn } from '../../models/objectTypes/board';
import { appendMemberIds } from '../containers/memberIds';

export function addColumns(
  body: BoardBody,
  columns: readonly Omit<BoardColumn, 'cardIds'>[],
): BoardBody {
  const { unassignedCardIds = [] } = body;
  const addedColumns = columns.map((column, index) => ({
    ...column,
    cardIds: index === 0 ? unassignedCardIds : [],
  }));
  return { columns: [...body.columns, ...addedColumns] };
}

export function updateColumn(
  body: BoardBody,
  columnId: string,
  update: Partial<Omit<BoardColumn, 'id'>>,
): BoardBody {
  return {
    columns: body.columns.map(column =>
      column.id === columnId ? { ...column, ...update } : column,
    ),
  };
}

/** `offset` is -1 for left and 1 for right. */
export function moveColumn(
  body: BoardBody,
  columnId: string,
  offset: number,
): BoardBody {
  const index = body.columns.findIndex(column => column.id === columnId);
  return index >= 0 && index + offset in body.columns
    ? { columns: moveItem(body.columns, index, index + offset) }
    : body;
}

/** The column on the left, or else on the right. It receives the cards of a deleted column. */
export function findAdjacentColumn(
  { columns }: BoardBody,
  columnId: string,
): BoardColumn | undefined {
  const index = columns.findIndex(column => column.id === columnId);
  return columns[index - 1] ?? columns[index + 1];
}

/** Changes nothing when a live card would have no column. */
export function deleteColumn(
  body: BoardBody,
  columnId: string,
  isLiveCard: (cardId: string) => boolean = () => true,
): BoardBody {
  const column = body.columns.find(({ id }) => id === columnId);
  const adjacentColumn = findAdjacentColumn(body, columnId);
  if (!column) {
    return body;
  }
  if (!adjacentColumn) {
    return column.cardIds.some(isLiveCard)
      ? body
      : { columns: [], unassignedCardIds: column.cardIds };
  }
  return updateColumn(
    { columns: body.columns.filter(other => other !== column) },
    adjacentColumn.id,
    { cardIds: appendMemberIds(adjacentColumn.cardIds, column.cardIds) },
  );
}
