import type { SqlExecutor } from '../../database/SqlExecutor';
import { indexById } from '../../models/arrays';
import type { TableColumn } from '../../models/objectTypes/table';
import type { ObjectHeader } from '../../models/records';
import { ObjectRepository } from '../../repositories/ObjectRepository';
import { TableRowRepository } from '../../repositories/TableRowRepository';
import type { CellValue } from '../formulas/values';
import { CellReader } from './CellReader';
import { orderRowIds } from './rowOrder';
import { getLiveTable } from './tableRecords';

export interface TableContent {
  columns: TableColumn[];
  /** In the table's order, without its filters. Each has one cell per column. */
  rows: { id: string; cells: CellValue[] }[];
  /** Includes the rows beyond the limit. */
  rowCount: number;
}

export function readRows(
  columns: TableColumn[],
  headers: readonly ObjectHeader[],
  today: string,
): TableContent['rows'] {
  const reader = new CellReader(columns, today);
  return headers.map(row => ({
    id: row.id,
    cells: columns.map(column => reader.readCell(row, column.id)),
  }));
}

export async function readTable(
  sql: SqlExecutor,
  tableId: string,
  today: string,
  rowLimit?: number,
): Promise<TableContent> {
  const { columns, rowIds } = (await getLiveTable(sql, tableId)).body;
  const liveIds = await new TableRowRepository(sql).listLiveIds(tableId);
  const ids = orderRowIds(rowIds, liveIds).slice(0, rowLimit);
  const headersById = indexById(
    await new ObjectRepository(sql).findHeadersByIds(ids),
  );
  const headers = ids.flatMap(id => headersById.get(id) ?? []);
  const rows = readRows(columns, headers, today);
  return { columns, rows, rowCount: liveIds.length };
}
