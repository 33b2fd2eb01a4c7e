import type { SqlExecutor } from '../../database/SqlExecutor';
import { RecordNotFoundError } from '../../models/errors';
import {
  TABLE_TYPE_ID,
  type Table,
  type TableBody,
} from '../../models/objectTypes/table';
import { ObjectRepository } from '../../repositories/ObjectRepository';
import type { WriteTransaction } from '../objects/WriteTransaction';

/** Includes tables that are in Trash. */
export async function findTables(
  sql: SqlExecutor,
  tableIds: readonly string[],
): Promise<Table[]> {
  const objects = await new ObjectRepository(sql).findByIds(tableIds);
  return objects.filter(({ typeId }) => typeId === TABLE_TYPE_ID) as Table[];
}

export async function getLiveTable(
  sql: SqlExecutor,
  tableId: string,
): Promise<Table> {
  const [table] = await findTables(sql, [tableId]);
  if (table === undefined || table.deletedAt !== null) {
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
