import {
  inferFieldKind,
  isEmptyValue,
  type FieldKind,
} from '../../../models/fields';
import type { TableColumn } from '../../../models/objectTypes/table';
import type { ObjectHeader } from '../../../models/records';
import type { CellValue } from '../../../services/formulas/values';
import type { CellReader } from '../../../services/tables/CellReader';
import { omitError } from '../../../services/tables/cellValues';

export interface Selection {
  /** Null selects the column's header. */
  rowId: string | null;
  columnId: string;
  /** Whether a cell that is typed into shows its input. It persists from cell to cell. */
  isEditing: boolean;
}

export interface SelectedCell {
  row: ObjectHeader;
  rowIndex: number;
  column: TableColumn;
  columnIndex: number;
  value: CellValue;
  /** Whether its value is typed, rather than chosen or computed. */
  isTyped: boolean;
  isEditing: boolean;
}

export function findSelectedCell(
  selection: Selection | null,
  rows: readonly ObjectHeader[],
  columns: readonly TableColumn[],
  reader: CellReader,
): SelectedCell | null {
  const rowIndex = rows.findIndex(row => row.id === selection?.rowId);
  const columnIndex = columns.findIndex(
    column => column.id === selection?.columnId,
  );
  if (selection === null || rowIndex === -1 || columnIndex === -1) {
    return null;
  }
  const row = rows[rowIndex];
  const column = columns[columnIndex];
  const value = reader.readCell(row, column.id);
  // The cell's single-line input would remove line breaks.
  const isTyped =
    (column.kind === 'text' || column.kind === 'number') &&
    (value === null || typeof value !== 'object') &&
    !String(value).includes('\n');
  return {
    row,
    rowIndex,
    column,
    columnIndex,
    value,
    isTyped,
    isEditing: isTyped && selection.isEditing,
  };
}

/** Moves in reading order, and skips formula cells. Returns null at either end of the table. */
export function findAdjacentCell(
  { rowIndex, columnIndex }: SelectedCell,
  rows: readonly ObjectHeader[],
  columns: readonly TableColumn[],
  step: 1 | -1,
): { rowId: string; columnId: string } | null {
  const cellCount = rows.length * columns.length;
  const startIndex = rowIndex * columns.length + columnIndex + step;
  for (let index = startIndex; index >= 0 && index < cellCount; index += step) {
    const column = columns[index % columns.length];
    if (column.kind !== 'formula') {
      return {
        rowId: rows[Math.floor(index / columns.length)].id,
        columnId: column.id,
      };
    }
  }
  return null;
}

/** A formula column has the kind of its first result. */
export function getValueKind(
  column: TableColumn,
  rows: readonly ObjectHeader[],
  reader: CellReader,
): FieldKind {
  if (column.kind !== 'formula') {
    return column.kind;
  }
  const firstRow = rows.find(
    row => !isEmptyValue(omitError(reader.readCell(row, column.id))),
  );
  return firstRow
    ? inferFieldKind(omitError(reader.readCell(firstRow, column.id)))
    : 'text';
}
