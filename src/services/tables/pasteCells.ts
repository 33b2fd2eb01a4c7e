import Papa from 'papaparse';
import { RecordNotFoundError, UserFacingError } from '../../models/errors';
import { isJsonEqual } from '../../models/json';
import type {
  ColumnInput,
  RowContent,
  TableColumn,
} from '../../models/objectTypes/table';
import { foldText, truncateText } from '../../models/text';
import { MAX_DERIVED_OPTION_COUNT } from '../fields/changeFields';
import {
  matchesDateOrder,
  parseDateText,
  type DateOrder,
} from '../fields/dateText';
import type { NumberSymbols } from '../fields/numberText';
import { createUniqueName, MAX_NAME_LENGTH } from '../fields/validateName';
import {
  parseCellText,
  parseFormattedNumber,
  setCellValue,
} from './cellValues';
import {
  appendColumns,
  assertColumnCount,
  type TableWriteContext,
} from './columnWrites';
import { hasMixedUnits, inferNumberFormat } from './numberUnits';
import { insertRows, updateRows } from './rowWrites';
import { getLiveTable, saveTableBody } from './tableRecords';

export interface PasteRequest {
  /** Lines of tab-separated cells, as spreadsheets copy them. */
  text: string;
  /** The rows that receive the lines, in order. Further lines become new rows. */
  rowIds: readonly string[];
  /** The column that receives the first cell of each line. */
  columnId: string;
  /** The order of the device's locale. */
  dateOrder: DateOrder | null;
  /** The device's. It selects the currency for "$" and "¥". */
  languageTag: string;
  /** Names a column that is added. `position` counts from 1. */
  createColumnLabel: (position: number) => string;
}

export function parseCellBlock(text: string): string[][] {
  const content = text.replace(/\r?\n$/, '');
  const { data, errors } = Papa.parse<string[]>(content, { delimiter: '\t' });
  // Spreadsheets quote only cells with a tab or a line break, so any other quote is part of its cell.
  return errors.length === 0
    ? data
    : Papa.parse<string[]>(content, { delimiter: '\t', fastMode: true }).data;
}

/** A first line that repeats `labels` is a header. Its further cells are the labels of new columns. */
function splitHeader(
  lines: string[][],
  labels: readonly string[],
): { header: string[]; block: string[][] } {
  const header = lines[0].map(text =>
    truncateText(text.trim(), MAX_NAME_LENGTH),
  );
  const repeatsLabels = header
    .slice(0, labels.length)
    .every((text, index) => foldText(text) === foldText(labels[index]));
  return repeatsLabels && lines.length > 1
    ? { header, block: lines.slice(1) }
    : { header: [], block: lines };
}

function listColumnTexts(block: readonly string[][], index: number): string[] {
  return block
    .map(line => line[index]?.trim() ?? '')
    .filter(text => text !== '');
}

function inferColumn(
  texts: readonly string[],
  symbols: NumberSymbols,
  dateOrder: DateOrder | null,
  languageTag: string,
): Partial<ColumnInput> {
  if (texts.length === 0) {
    return {};
  }
  if (texts.every(text => parseDateText(text, dateOrder) !== null)) {
    return { kind: 'date' };
  }
  const isNumeric = texts.every(
    text => parseFormattedNumber(text, symbols) !== null,
  );
  return isNumeric && !hasMixedUnits(texts)
    ? { kind: 'number', format: inferNumberFormat(texts, languageTag) }
    : {};
}

function addOptions(
  column: TableColumn,
  texts: readonly string[],
): TableColumn {
  if (column.kind !== 'select') {
    return column;
  }
  const limit = Math.max(column.options.length, MAX_DERIVED_OPTION_COUNT);
  return {
    ...column,
    options: [...new Set([...column.options, ...texts])].slice(0, limit),
  };
}

/** Adds the rows, columns and select options that the block needs. Formula cells are left as they are. */
export async function pasteCells(
  { transaction, tableId, numberSymbols }: TableWriteContext,
  request: PasteRequest,
): Promise<void> {
  const lines = parseCellBlock(request.text);
  if (lines.length === 0) {
    throw new UserFacingError(
      'Pasted text is empty',
      'table.errors.clipboardEmpty',
    );
  }
  const table = await getLiveTable(transaction.sql, tableId);
  const startIndex = table.body.columns.findIndex(
    ({ id }) => id === request.columnId,
  );
  if (startIndex === -1) {
    throw new RecordNotFoundError('column', request.columnId);
  }

  const labels = table.body.columns.map(column => column.label);
  const { header, block } = splitHeader(lines, labels.slice(startIndex));
  const endIndex =
    startIndex + block.reduce((width, line) => Math.max(width, line.length), 0);
  assertColumnCount(endIndex);
  const dateOrder = block.every(line =>
    matchesDateOrder(line, request.dateOrder),
  )
    ? request.dateOrder
    : null;
  const newColumns: ColumnInput[] = [];
  for (let index = labels.length; index < endIndex; index += 1) {
    const label =
      header[index - startIndex] || request.createColumnLabel(index + 1);
    labels.push(createUniqueName(label, labels));
    newColumns.push({
      label: labels[index],
      ...inferColumn(
        listColumnTexts(block, index - startIndex),
        numberSymbols,
        dateOrder,
        request.languageTag,
      ),
    });
  }
  const columns = appendColumns(
    transaction,
    table.body.columns,
    newColumns,
  ).map((column, index) =>
    addOptions(column, listColumnTexts(block, index - startIndex)),
  );
  if (!isJsonEqual(columns, table.body.columns)) {
    await saveTableBody(transaction, table, { columns });
  }

  function applyLine<Row extends RowContent>(
    row: Row,
    line: readonly string[],
  ): Row {
    return line.reduce((updatedRow, text, index) => {
      const column = columns[startIndex + index];
      return column.kind === 'formula'
        ? updatedRow
        : setCellValue(
            updatedRow,
            column.id,
            parseCellText(text, column, numberSymbols, dateOrder),
          );
    }, row);
  }

  const rowIds = request.rowIds.slice(0, block.length);
  const linesByRowId = new Map(rowIds.map((id, index) => [id, block[index]]));
  await updateRows(transaction, rowIds, row =>
    applyLine(row, linesByRowId.get(row.id) ?? []),
  );
  await insertRows(
    transaction,
    tableId,
    block
      .slice(rowIds.length)
      .map(line => applyLine({ title: '', fields: {} }, line)),
  );
}
