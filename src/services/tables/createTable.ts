import type { FieldValue } from '../../models/fields';
import {
  TABLE_TYPE_ID,
  type ColumnInput,
  type Table,
} from '../../models/objectTypes/table';
import { buildObject } from '../objects/recordFactory';
import type { WriteTransaction } from '../objects/WriteTransaction';
import { buildRowContent } from './cellValues';
import { appendColumns } from './columnWrites';
import { insertRows } from './rowWrites';
import { getLiveTable } from './tableRecords';

export interface NewTableInput {
  universeId: string;
  title: string;
  /** The first column holds the titles of the rows, and is always text. Labels must be distinct. */
  columns: readonly ColumnInput[];
  /** One value per column. */
  rows: readonly (readonly FieldValue[])[];
}

export async function createTable(
  transaction: WriteTransaction,
  { universeId, title, ...input }: NewTableInput,
): Promise<Table> {
  const columns = appendColumns(transaction, [], input.columns);
  const [{ id }] = await transaction.saveObjects([
    buildObject(transaction.createBaseRecord(), {
      universeId,
      typeId: TABLE_TYPE_ID,
      title,
      body: { columns, rowIds: [] },
    }),
  ]);
  await insertRows(
    transaction,
    id,
    input.rows.map(values => buildRowContent(columns, values)),
  );
  return getLiveTable(transaction.sql, id);
}
