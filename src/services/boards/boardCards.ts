import { RecordNotFoundError } from '../../models/errors';
import { setFieldValue } from '../../models/fields';
import type { BoardBody } from '../../models/objectTypes/board';
import type { TaskStatus } from '../../models/objectTypes/task';
import type { DataObject } from '../../models/records';
import { ObjectRepository } from '../../repositories/ObjectRepository';
import { insertMemberIds, removeMemberIds } from '../containers/memberIds';
import { resolveMemberIds, type MemberSource } from '../containers/members';
import type { WriteTransaction } from '../objects/WriteTransaction';
import { updateColumn } from './boardColumns';

export interface CardTarget {
  columnId: string;
  /** The card above. Null is the top of the column, and unset is the bottom. */
  previousId?: string | null;
}

export function removeCards(
  body: BoardBody,
  cardIds: readonly string[],
): BoardBody {
  return {
    ...body,
    columns: body.columns.map(column => ({
      ...column,
      cardIds: removeMemberIds(column.cardIds, cardIds),
    })),
  };
}

async function listTaskUpdates(
  transaction: WriteTransaction,
  objectIds: readonly string[],
  status: TaskStatus,
): Promise<DataObject[]> {
  const objects = await new ObjectRepository(transaction.sql).findByIds(
    objectIds,
  );
  return objects
    .filter(
      ({ typeId, fields }) => typeId === 'task' && fields.status !== status,
    )
    .map(task => ({
      ...task,
      fields: setFieldValue(task.fields, 'status', status),
    }));
}

/**
 * Adds or moves cards. Returns the ids of those that were not in the column
 * before; the tasks among them receive the column's status.
 */
export async function placeCards(
  transaction: WriteTransaction,
  board: DataObject<BoardBody>,
  source: MemberSource,
  { columnId, previousId }: CardTarget,
): Promise<string[]> {
  const column = board.body.columns.find(({ id }) => id === columnId);
  if (!column) {
    throw new RecordNotFoundError('column', columnId);
  }
  const placedIds = await resolveMemberIds(transaction, board, source);
  const addedIds = removeMemberIds(placedIds, column.cardIds);
  const cardIds =
    previousId === undefined
      ? [...removeMemberIds(column.cardIds, placedIds), ...placedIds]
      : insertMemberIds(column.cardIds, placedIds, previousId);
  const body = updateColumn(removeCards(board.body, placedIds), columnId, {
    cardIds,
  });
  const tasks = column.status
    ? await listTaskUpdates(transaction, addedIds, column.status)
    : [];
  await transaction.saveObjects([{ ...board, body }, ...tasks]);
  return addedIds;
}
