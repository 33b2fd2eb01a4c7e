import { splitIntoChunks } from '../../models/arrays';
import { RecordNotFoundError, UserFacingError } from '../../models/errors';
import type { FieldValue } from '../../models/fields';
import { isJsonEqual } from '../../models/json';
import { moveItem } from '../../models/moveItem';
import {
  MAX_ROW_COUNT,
  ROW_TYPE_ID,
  type RowContent,
} from '../../models/objectTypes/table';
import type { DataObject } from '../../models/records';
import { ObjectRepository } from '../../repositories/ObjectRepository';
import {
  ROW_PAGE_SIZE,
  TableRowRepository,
} from '../../repositories/TableRowRepository';
import { assertObjectCapacity } from '../objects/freeLimits';
import { buildObject } from '../objects/recordFactory';
import type { WriteTransaction } from '../objects/WriteTransaction';
import { setCellValue } from './cellValues';
import { applyRowOrder, completeRowIds, orderRowIds } from './rowOrder';
import { getLiveTable, saveTableBody } from './tableRecords';

export interface RowPosition {
  rowId: string;
  side: 'above' | 'below';
}

function getInsertionIndex(
  rowIds: readonly string[],
  position?: RowPosition,
): number {
  const index = position ? rowIds.indexOf(position.rowId) : -1;
  if (index === -1) {
    return rowIds.length;
  }
  return position?.side === 'above' ? index : index + 1;
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new UserFacingError(
      `Table has too many rows: rowCount=${rowCount}, limit=${MAX_ROW_COUNT}`,
      'table.errors.tooManyRows',
      { limit: MAX_ROW_COUNT },
    );
  }
}

/** Adds the rows at `position`, or at the end. Returns their ids. */
export async function insertRows(
  transaction: WriteTransaction,
  tableId: string,
  contents: readonly Partial<RowContent>[],
  position?: RowPosition,
): Promise<string[]> {
  if (contents.length === 0) {
    return [];
  }
  const { sql } = transaction;
  const table = await getLiveTable(sql, tableId);
  const liveIds = await new TableRowRepository(sql).listLiveIds(tableId);
  assertRowCount(liveIds.length + contents.length);
  // The commit checks this too, but only after a long paste has been written.
  await assertObjectCapacity(sql, table.universeId, contents.length);

  const rows = contents.map(content =>
    buildObject(transaction.createBaseRecord(), {
      ...content,
      universeId: table.universeId,
      typeId: ROW_TYPE_ID,
      containerId: tableId,
    }),
  );
  for (const chunk of splitIntoChunks(rows, ROW_PAGE_SIZE)) {
    await transaction.saveObjects(chunk);
  }

  const newIds = rows.map(row => row.id);
  const allIds = completeRowIds(table.body.rowIds, liveIds);
  // The ids of deleted rows are dropped before they can push the body past the size limit.
  const ids =
    allIds.length + newIds.length > MAX_ROW_COUNT
      ? orderRowIds(allIds, liveIds)
      : allIds;
  const index = getInsertionIndex(ids, position);
  await saveTableBody(transaction, table, {
    rowIds: ids.slice(0, index).concat(newIds, ids.slice(index)),
  });
  return newIds;
}

/** Moves a row to the position that `targetRowId` has. */
export async function moveRow(
  transaction: WriteTransaction,
  tableId: string,
  rowId: string,
  targetRowId: string,
): Promise<void> {
  const table = await getLiveTable(transaction.sql, tableId);
  const liveIds = await new TableRowRepository(transaction.sql).listLiveIds(
    tableId,
  );
  const ids = orderRowIds(table.body.rowIds, liveIds);
  const missingId = [rowId, targetRowId].find(id => !ids.includes(id));
  if (missingId !== undefined) {
    throw new RecordNotFoundError('row', missingId);
  }
  const movedIds = moveItem(ids, ids.indexOf(rowId), ids.indexOf(targetRowId));
  await saveTableBody(transaction, table, {
    rowIds: applyRowOrder(table.body.rowIds, movedIds),
  });
}

/** Saves only the rows that change, and never the table. */
export async function updateRows(
  transaction: WriteTransaction,
  rowIds: readonly string[],
  updateRow: (row: DataObject) => DataObject,
): Promise<void> {
  for (const ids of splitIntoChunks(rowIds, ROW_PAGE_SIZE)) {
    const rows = await new ObjectRepository(transaction.sql).findByIds(ids);
    await transaction.saveObjects(
      rows
        .map(updateRow)
        .filter((row, index) => !isJsonEqual(row, rows[index])),
    );
  }
}

export function saveCell(
  transaction: WriteTransaction,
  rowId: string,
  columnId: string,
  value: FieldValue,
): Promise<void> {
  return updateRows(transaction, [rowId], row =>
    setCellValue(row, columnId, value),
  );
}
