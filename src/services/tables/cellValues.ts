import { toggleElement } from '../../models/arrays';
import {
  isEmptyValue,
  removeFieldValue,
  setFieldValue,
  type FieldValue,
} from '../../models/fields';
import {
  TITLE_COLUMN_ID,
  type RowContent,
  type TableColumn,
} from '../../models/objectTypes/table';
import { convertFieldValue } from '../fields/convertFieldValue';
import { parseDateText, type DateOrder } from '../fields/dateText';
import {
  formatNumberText,
  parseNumberText,
  type NumberSymbols,
} from '../fields/numberText';
import {
  isErrorValue,
  shiftDecimalPoint,
  type CellValue,
} from '../formulas/values';
import { removeUnit } from './numberUnits';

type ColumnFormat = Pick<TableColumn, 'kind' | 'format'>;

/** Accepts a currency symbol or code, or a percent sign. Returns null for text that is not a number. */
export function parseFormattedNumber(
  text: string,
  symbols: NumberSymbols,
  isPercentage = false,
): number | null {
  const trimmedText = text.trim();
  const value = parseNumberText(removeUnit(trimmedText), symbols);
  return value !== null && (isPercentage || trimmedText.endsWith('%'))
    ? shiftDecimalPoint(value, -2)
    : value;
}

/** Text that does not fit the column's kind is returned as it was typed. */
export function parseCellText(
  text: string,
  { kind, format }: ColumnFormat,
  symbols: NumberSymbols,
  dateOrder: DateOrder | null = null,
): FieldValue {
  if (text.trim() === '') {
    return null;
  }
  switch (kind) {
    case 'number':
      return (
        parseFormattedNumber(text, symbols, format.style === 'percent') ?? text
      );
    case 'date':
      return parseDateText(text, dateOrder) ?? text;
    case 'bool':
      return convertFieldValue(text, kind, symbols);
    case 'select':
      return text.trim();
    default:
      return text;
  }
}

/** The inverse of `parseCellText`. An error, a link, an image and a list have no text. */
export function formatCellText(
  value: CellValue,
  { format }: ColumnFormat,
  symbols: NumberSymbols,
): string {
  if (typeof value === 'number' && format.style === 'percent') {
    return `${formatNumberText(shiftDecimalPoint(value, 2), symbols)}%`;
  }
  return typeof value === 'object'
    ? ''
    : String(convertFieldValue(value, 'text', symbols));
}

/** An error counts as an empty cell. */
export function omitError(value: CellValue): FieldValue {
  return isErrorValue(value) ? null : value;
}

/** A list gains or loses `option`. A single value is replaced or cleared. */
export function toggleOption(value: FieldValue, option: string): FieldValue {
  if (!Array.isArray(value)) {
    return value === option ? null : option;
  }
  return toggleElement(value, option);
}

export function setCellValue<Row extends RowContent>(
  row: Row,
  columnId: string,
  value: FieldValue,
): Row {
  if (columnId === TITLE_COLUMN_ID) {
    return { ...row, title: String(value ?? '') };
  }
  const fields = isEmptyValue(value)
    ? removeFieldValue(row.fields, columnId)
    : setFieldValue(row.fields, columnId, value);
  return { ...row, fields };
}

/** `values` has one element per column. Those of formula columns are ignored. */
export function buildRowContent(
  columns: readonly TableColumn[],
  values: readonly FieldValue[],
): RowContent {
  const entries = columns.flatMap(({ id, kind }, index) => {
    const value = values[index] ?? null;
    return id === TITLE_COLUMN_ID || kind === 'formula' || isEmptyValue(value)
      ? []
      : [[id, value] as const];
  });
  return {
    title: String(values[0] ?? ''),
    fields: Object.fromEntries(entries),
  };
}
