import type { SqlExecutor } from '../../database/SqlExecutor';
import { RecordNotFoundError } from '../../models/errors';
import {
  TABLE_TYPE_ID,
  type Table,
  type TableBody,
} from '../../models/objectTypes/table';
import { ObjectRepository } from '../../repositories/ObjectRepository';
import type { WriteTransaction } from '../objects/WriteTransaction';

/** Includes a table that is in Trash. */
export async function findTable(
  sql: SqlExecutor,
  tableId: string,
): Promise<Table | null> {
  const object = await new ObjectRepository(sql).findById(tableId);
  return object?.typeId === TABLE_TYPE_ID ? (object as Table) : null;
}

export async function getLiveTable(
  sql: SqlExecutor,
  tableId: string,
): Promise<Table> {
  const table = await findTable(sql, tableId);
  if (table === null || table.deletedAt !== null) {
    throw new RecordNotFoundError('table', tableId);
  }
  return table;
}

export async function saveTableBody(
  transaction: WriteTransaction,
  table: Table,
  update: Partial<TableBody>,
): Promise<void> {
  await transaction.saveObjects([
    { ...table, body: { ...table.body, ...update } },
  ]);
}
