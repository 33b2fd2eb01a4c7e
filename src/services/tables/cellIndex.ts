import { NIL as NIL_UUID } from 'uuid';
import type { SqlExecutor } from '../../database/SqlExecutor';
import { getLocalDay } from '../../models/dates';
import { createFieldKey, type FieldValues } from '../../models/fields';
import { isJsonEqual } from '../../models/json';
import {
  getTableId,
  TABLE_TYPE_ID,
  type ColumnDefinition,
  type RowContent,
  type Table,
} from '../../models/objectTypes/table';
import type { ObjectHeader } from '../../models/records';
import { foldText } from '../../models/text';
import type { FieldShape } from '../../repositories/FieldCountRepository';
import { ObjectIndexRepository } from '../../repositories/ObjectIndexRepository';
import type { StoredObject } from '../../repositories/ObjectRepository';
import {
  TableIndexRepository,
  type TableIndex,
} from '../../repositories/TableIndexRepository';
import { TableRowRepository } from '../../repositories/TableRowRepository';
import { InvalidFormulaError } from '../formulas/formulaErrors';
import { buildFieldValueEntries } from '../objects/indexEntries';
import { CellReader, parseColumnFormulas } from './CellReader';
import { omitError } from './cellValues';

/**
 * Cells are indexed by the column's label, which is how a query names them. A column's
 * id would not do: a copy of a table keeps the ids, and can then rename its columns.
 */
export function getCellKey({ label }: ColumnDefinition): string {
  return `${createFieldKey(NIL_UUID)}:${foldText(label)}`;
}

/** Returns a function that reads a row's cells of `columns`, by cell key. */
function createCellMapper(
  index: TableIndex,
  columns = index.columns,
): (row: RowContent) => FieldValues {
  const reader = new CellReader(index.columns, index.computedDay);
  const keys = columns.map(getCellKey);
  return row =>
    Object.fromEntries(
      columns.map(({ id }, columnIndex) => [
        keys[columnIndex],
        omitError(reader.readCell(row, id)),
      ]),
    );
}

/** Stores the rows' cells of `columns`, and adds their shapes to `index`. */
async function indexRows(
  sql: SqlExecutor,
  index: TableIndex,
  columns: ColumnDefinition[],
  rows: readonly { rowId: number; header: RowContent }[],
): Promise<void> {
  const readCells = createCellMapper(index, columns);
  const entries = rows.map(({ rowId, header }) => ({
    rowId,
    fieldValues: buildFieldValueEntries(readCells(header)),
  }));
  await new ObjectIndexRepository(sql).storeFieldValues(entries);
  for (const { fieldKey, kind, elementIndex } of entries.flatMap(
    entry => entry.fieldValues,
  )) {
    const shapes = (index.shapesByKey[fieldKey] ??= []);
    const entryShapes: FieldShape[] =
      elementIndex > 0 ? [kind, 'list'] : [kind];
    shapes.push(...entryShapes.filter(shape => !shapes.includes(shape)));
  }
}

/** Stores `index` last, so that a run which is interrupted outside a transaction is repeated. */
async function replaceColumns(
  sql: SqlExecutor,
  index: TableIndex,
  removedColumns: ColumnDefinition[],
  addedColumns: ColumnDefinition[],
): Promise<void> {
  const repository = new TableIndexRepository(sql);
  if (removedColumns.length > 0) {
    const removedKeys = removedColumns.map(getCellKey);
    await repository.deleteCells(index.tableId, removedKeys);
    removedKeys.forEach(key => delete index.shapesByKey[key]);
  }
  if (addedColumns.length > 0) {
    await new TableRowRepository(sql).visitLiveRows(index.tableId, rows =>
      indexRows(sql, index, addedColumns, rows),
    );
  }
  await repository.storeIndex(index);
}

function hasSameCells(
  left: ColumnDefinition,
  right: ColumnDefinition,
): boolean {
  return (
    left.id === right.id &&
    isJsonEqual({ ...left, options: [] }, { ...right, options: [] })
  );
}

async function indexTable(
  sql: SqlExecutor,
  table: Table,
  previous: TableIndex | undefined,
): Promise<void> {
  const previousColumns = previous?.columns ?? [];
  const liveColumns = table.deletedAt === null ? table.body.columns : [];
  const columns = liveColumns.map(({ id, label, kind, options, formula }) => ({
    id,
    label,
    kind,
    options,
    formula,
  }));
  const unchangedIds = new Set(
    columns
      .filter(column =>
        previousColumns.some(other => hasSameCells(column, other)),
      )
      .map(column => column.id),
  );
  const hasChanges =
    unchangedIds.size < Math.max(columns.length, previousColumns.length);
  // A change to any column can change the result of any formula.
  const isStale = ({ id, kind }: ColumnDefinition): boolean =>
    !unchangedIds.has(id) || (hasChanges && kind === 'formula');

  const index = {
    tableId: table.id,
    universeId: table.universeId,
    columns,
    shapesByKey: previous?.shapesByKey ?? {},
    usesToday: [...parseColumnFormulas(columns).values()].some(
      formula => !(formula instanceof InvalidFormulaError) && formula.usesToday,
    ),
    computedDay: previous?.computedDay ?? getLocalDay(table.updatedAt),
  };
  await replaceColumns(
    sql,
    index,
    previousColumns.filter(isStale),
    columns.filter(isStale),
  );
}

/** Runs for every write of objects, after their field entries are replaced. Tables and rows may arrive in any order. */
export async function updateCellIndexes(
  sql: SqlExecutor,
  writes: readonly StoredObject[],
): Promise<void> {
  const objects = writes.map(write => write.object);
  const tables = objects.filter(
    ({ typeId }) => typeId === TABLE_TYPE_ID,
  ) as Table[];
  const repository = new TableIndexRepository(sql);
  const indexes = await repository.findByTableIds([
    ...tables.map(table => table.id),
    ...objects.flatMap(object => getTableId(object) ?? []),
  ]);

  for (const index of indexes.values()) {
    const rows = writes
      .filter(
        ({ object }) =>
          object.deletedAt === null && getTableId(object) === index.tableId,
      )
      .map(({ rowId, object }) => ({ rowId, header: object }));
    await indexRows(sql, index, index.columns, rows);
    await repository.storeIndex(index);
  }
  for (const table of tables) {
    await indexTable(sql, table, indexes.get(table.id));
  }
}

/** Removes the cells of the universe's tables, including those of rows in other universes. */
export async function deleteCellIndexes(
  sql: SqlExecutor,
  universeId: string,
): Promise<void> {
  const repository = new TableIndexRepository(sql);
  for (const index of await repository.listInUniverse(universeId)) {
    await replaceColumns(sql, { ...index, columns: [] }, index.columns, []);
  }
}

/** Recomputes the formula columns of the tables that use TODAY and were computed on another day. */
export async function refreshCellIndexes(
  sql: SqlExecutor,
  today: string,
): Promise<void> {
  for (const index of await new TableIndexRepository(sql).listOutdated(today)) {
    const columns = index.columns.filter(column => column.kind === 'formula');
    await replaceColumns(
      sql,
      { ...index, computedDay: today },
      columns,
      columns,
    );
  }
}

/** Returns the headers with each row's indexed cells among its fields. The result must not be stored. */
export async function addIndexedCells(
  sql: SqlExecutor,
  headers: readonly ObjectHeader[],
): Promise<ObjectHeader[]> {
  const indexes = await new TableIndexRepository(sql).findByTableIds(
    headers.flatMap(header => getTableId(header) ?? []),
  );
  const mappers = new Map(
    Array.from(indexes, ([tableId, index]) => [
      tableId,
      createCellMapper(index),
    ]),
  );
  return headers.map(header => {
    const readCells = mappers.get(getTableId(header) ?? '');
    return readCells
      ? { ...header, fields: { ...header.fields, ...readCells(header) } }
      : header;
  });
}
