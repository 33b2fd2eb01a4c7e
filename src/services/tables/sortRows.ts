import type { SqlExecutor } from '../../database/SqlExecutor';
import { getLocalDay } from '../../models/dates';
import {
  isLinkValue,
  listScalarValues,
  type ScalarValue,
} from '../../models/fields';
import { ObjectRepository } from '../../repositories/ObjectRepository';
import { TableRowRepository } from '../../repositories/TableRowRepository';
import type { WriteTransaction } from '../objects/WriteTransaction';
import { compareSortKeys, createSortKey, type SortKey } from './cellOrder';
import { CellReader } from './CellReader';
import { omitError } from './cellValues';
import { applyRowOrder, orderRowIds } from './rowOrder';
import { getLiveTable, saveTableBody } from './tableRecords';

export type SortDirection = 'ascending' | 'descending';

/** A link sorts by the title of its live target. A value that has no order gets null. */
async function createSortKeys(
  sql: SqlExecutor,
  values: readonly (ScalarValue | null)[],
): Promise<(SortKey | null)[]> {
  const targetsById = await new ObjectRepository(sql).readLiveHeadersById(
    values.filter(isLinkValue).map(link => link.objectId),
  );
  return values.map(value => {
    const sortValue = isLinkValue(value)
      ? targetsById.get(value.objectId)?.title ?? null
      : value;
    return typeof sortValue === 'object' ? null : createSortKey(sortValue);
  });
}

/**
 * Reorders the rows once, so that a row does not move while it is edited. Equal
 * rows keep their order, and empty cells come last in both directions.
 */
export async function sortRows(
  transaction: WriteTransaction,
  tableId: string,
  columnId: string,
  direction: SortDirection,
): Promise<void> {
  const { sql, currentTime } = transaction;
  const table = await getLiveTable(sql, tableId);
  const { columns, rowIds } = table.body;
  const reader = new CellReader(columns, getLocalDay(currentTime));
  const isBoolColumn = columns.some(
    ({ id, kind }) => id === columnId && kind === 'bool',
  );
  const valuesById = new Map<string, ScalarValue | null>();
  await new TableRowRepository(sql).visitLiveRows(tableId, rows => {
    for (const { header } of rows) {
      const [value] = listScalarValues(
        omitError(reader.readCell(header, columnId)),
      );
      valuesById.set(header.id, value ?? (isBoolColumn ? false : null));
    }
  });

  const ids = orderRowIds(rowIds, valuesById.keys());
  const keys = await createSortKeys(
    sql,
    ids.map(id => valuesById.get(id) ?? null),
  );
  const sign = direction === 'ascending' ? 1 : -1;
  const sortedIds = ids
    .map((id, index) => ({ id, key: keys[index] }))
    .sort((left, right) =>
      left.key === null || right.key === null
        ? Number(left.key === null) - Number(right.key === null)
        : sign * compareSortKeys(left.key, right.key),
    )
    .map(({ id }) => id);
  await saveTableBody(transaction, table, {
    rowIds: applyRowOrder(rowIds, sortedIds),
  });
}
