import { getLocalDay } from '../../models/dates';
import { RecordNotFoundError, UserFacingError } from '../../models/errors';
import {
  createFieldKey,
  getFieldValue,
  isEmptyValue,
} from '../../models/fields';
import { clampNumber } from '../../models/geometry';
import { moveItem } from '../../models/moveItem';
import {
  buildColumn,
  convertToField,
  MAX_COLUMN_COUNT,
  TITLE_COLUMN_ID,
  type ColumnInput,
  type Table,
  type TableBody,
  type TableColumn,
} from '../../models/objectTypes/table';
import { TableRowRepository } from '../../repositories/TableRowRepository';
import { applyFieldChange } from '../fields/changeFields';
import type { FieldChange, OptionChange } from '../fields/FieldChange';
import type { NumberSymbols } from '../fields/numberText';
import { validateName } from '../fields/validateName';
import { InvalidFormulaError } from '../formulas/formulaErrors';
import { renameColumnReferences } from '../formulas/tokenizer';
import type { WriteTransaction } from '../objects/WriteTransaction';
import { CellReader, parseColumnFormulas } from './CellReader';
import { omitError, setCellValue } from './cellValues';
import { updateRows } from './rowWrites';
import { getLiveTable, saveTableBody } from './tableRecords';
import { listTotalKinds } from './totals';

export const MIN_COLUMN_WIDTH = 56;
export const MAX_COLUMN_WIDTH = 480;

export interface TableWriteContext {
  transaction: WriteTransaction;
  tableId: string;
  numberSymbols: NumberSymbols;
}

export type ColumnSettings = Pick<
  TableColumn,
  'label' | 'kind' | 'formula' | 'format'
>;

function getColumn({ body }: Table, columnId: string): TableColumn {
  const column = body.columns.find(({ id }) => id === columnId);
  if (column === undefined) {
    throw new RecordNotFoundError('column', columnId);
  }
  return column;
}

function validateLabel(
  label: string,
  otherColumns: readonly TableColumn[],
): string {
  return validateName(
    label,
    'field',
    otherColumns.map(column => column.label),
  );
}

function assertNotTitleColumn(columnId: string): void {
  if (columnId === TITLE_COLUMN_ID) {
    throw new UserFacingError(
      'The title column cannot be deleted or change kind',
      'table.errors.titleColumn',
    );
  }
}

/** Any other error in a formula is stored, and shows in its cells. */
function assertFormulaLimits(columns: readonly TableColumn[]): void {
  for (const formula of parseColumnFormulas(columns).values()) {
    if (formula instanceof InvalidFormulaError && formula.code === 'limit') {
      throw formula;
    }
  }
}

/** Updates the column's values, also in deleted rows. Returns the column's new options. */
async function changeStoredValues(
  { transaction, tableId, numberSymbols }: TableWriteContext,
  column: TableColumn,
  change: FieldChange,
): Promise<string[]> {
  const listObjectIds = (): Promise<string[]> =>
    new TableRowRepository(transaction.sql).listIdsWithValue(
      tableId,
      column.id,
    );
  const fields = await applyFieldChange(
    { transaction, numberSymbols, listObjectIds },
    [convertToField(column)],
    column.id,
    change,
  );
  return fields.flatMap(field => field.options);
}

/** A value that a row held before the column became a formula takes precedence, so that it is not lost. */
async function storeFormulaResults(
  transaction: WriteTransaction,
  table: Table,
  columnId: string,
): Promise<void> {
  const reader = new CellReader(
    table.body.columns,
    getLocalDay(transaction.currentTime),
  );
  const rowIds = await new TableRowRepository(transaction.sql).listLiveIds(
    table.id,
  );
  await updateRows(transaction, rowIds, row =>
    isEmptyValue(getFieldValue(row.fields, columnId))
      ? setCellValue(row, columnId, omitError(reader.readCell(row, columnId)))
      : row,
  );
}

export function updateColumn(
  body: TableBody,
  columnId: string,
  update: Partial<TableColumn>,
): TableBody {
  const columns = body.columns.map(column =>
    column.id === columnId ? { ...column, ...update } : column,
  );
  return { ...body, columns };
}

export function resizeColumn(
  body: TableBody,
  columnId: string,
  width: number,
): TableBody {
  const clampedWidth = clampNumber(width, MIN_COLUMN_WIDTH, MAX_COLUMN_WIDTH);
  return updateColumn(body, columnId, { width: Math.round(clampedWidth) });
}

/** The title column stays first. */
export function moveColumn(
  body: TableBody,
  columnId: string,
  offset: number,
): TableBody {
  const fromIndex = body.columns.findIndex(({ id }) => id === columnId);
  const toIndex = fromIndex + offset;
  return fromIndex > 0 && toIndex > 0 && toIndex < body.columns.length
    ? { ...body, columns: moveItem(body.columns, fromIndex, toIndex) }
    : body;
}

/** Returns `columns` followed by the new ones. The first column of a table becomes its title column. */
export function appendColumns(
  transaction: WriteTransaction,
  columns: readonly TableColumn[],
  inputs: readonly ColumnInput[],
): TableColumn[] {
  assertColumnCount(columns.length + inputs.length);
  const allColumns = [...columns];
  for (const input of inputs) {
    const label = validateLabel(input.label, allColumns);
    allColumns.push(
      allColumns.length === 0
        ? buildColumn(TITLE_COLUMN_ID, { ...input, label, kind: 'text' })
        : buildColumn(createFieldKey(transaction.createId()), {
            ...input,
            label,
          }),
    );
  }
  assertFormulaLimits(allColumns);
  return allColumns;
}

export function assertColumnCount(columnCount: number): void {
  if (columnCount > MAX_COLUMN_COUNT) {
    throw new UserFacingError(
      `Table has too many columns: columnCount=${columnCount}, limit=${MAX_COLUMN_COUNT}`,
      'table.errors.tooManyColumns',
      { limit: MAX_COLUMN_COUNT },
    );
  }
}

/** Returns the id of the new column. */
export async function addColumn(
  transaction: WriteTransaction,
  tableId: string,
  input: ColumnInput,
): Promise<string> {
  const table = await getLiveTable(transaction.sql, tableId);
  const columns = appendColumns(transaction, table.body.columns, [input]);
  await saveTableBody(transaction, table, { columns });
  return columns[columns.length - 1].id;
}

/** A new kind converts the values and drops the column's filters. A new label is written into formulas. */
export async function editColumn(
  context: TableWriteContext,
  columnId: string,
  settings: Partial<ColumnSettings>,
): Promise<void> {
  const { transaction, tableId } = context;
  const table = await getLiveTable(transaction.sql, tableId);
  const previous = getColumn(table, columnId);
  const next = { ...previous, ...settings };
  next.label = validateLabel(
    next.label,
    table.body.columns.filter(column => column !== previous),
  );

  if (next.kind !== previous.kind) {
    assertNotTitleColumn(columnId);
    if (previous.kind === 'formula') {
      await storeFormulaResults(transaction, table, columnId);
    }
    if (next.kind !== 'formula') {
      next.total = listTotalKinds(next.kind).includes(next.total)
        ? next.total
        : 'none';
      next.options = await changeStoredValues(context, previous, {
        action: 'changeKind',
        kind: next.kind,
      });
    }
  }

  const columns = updateColumn(table.body, columnId, next).columns.map(column =>
    next.label === previous.label
      ? column
      : {
          ...column,
          formula: renameColumnReferences(
            column.formula,
            previous.label,
            next.label,
          ),
        },
  );
  assertFormulaLimits(columns);
  const filters = table.body.filters.filter(
    filter => filter.columnId !== columnId || next.kind === previous.kind,
  );
  await saveTableBody(transaction, table, { columns, filters });
}

export async function changeColumnOptions(
  context: TableWriteContext,
  columnId: string,
  change: OptionChange,
): Promise<void> {
  const table = await getLiveTable(context.transaction.sql, context.tableId);
  const options = await changeStoredValues(
    context,
    getColumn(table, columnId),
    change,
  );
  const filters = table.body.filters.map(filter =>
    change.action === 'renameOption' &&
    filter.columnId === columnId &&
    filter.value === change.option
      ? { ...filter, value: change.nextOption }
      : filter,
  );
  await saveTableBody(context.transaction, table, {
    ...updateColumn(table.body, columnId, { options }),
    filters,
  });
}

export async function deleteColumn(
  context: TableWriteContext,
  columnId: string,
): Promise<void> {
  assertNotTitleColumn(columnId);
  const table = await getLiveTable(context.transaction.sql, context.tableId);
  await changeStoredValues(context, getColumn(table, columnId), {
    action: 'delete',
  });
  await saveTableBody(context.transaction, table, {
    columns: table.body.columns.filter(column => column.id !== columnId),
    filters: table.body.filters.filter(filter => filter.columnId !== columnId),
  });
}
