import Papa from 'papaparse';
import { isDateText } from '../../models/dates';
import {
  isImageValue,
  isLinkValue,
  listScalarValues,
  type FieldValue,
  type ScalarValue,
} from '../../models/fields';
import type { TitlesById } from '../../models/objectTypes/ObjectTypeDefinition';
import type { ColumnKind } from '../../models/objectTypes/table';
import { DELIMITERS } from './detectDelimiter';
import { escapeFormula } from './formulaEscaping';

/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
export const BYTE_ORDER_MARK = '\uFEFF';

/** Matches any text that an import could read as a number, a date or a boolean. */
const CONVERTIBLE_TEXT_PATTERN = /\d|^(yes|no|true|false)$/i;

export interface CsvContent {
  labels: readonly string[];
  /** One per label. With them, a select column is imported as one again. */
  kinds?: readonly ColumnKind[];
  /** One value per label. */
  rows: readonly (readonly FieldValue[])[];
}

function formatScalarValue(value: ScalarValue, titlesById: TitlesById): string {
  if (isLinkValue(value)) {
    return titlesById.get(value.objectId) ?? '';
  }
  if (isImageValue(value)) {
    return value.assetKey;
  }
  return typeof value === 'boolean'
    ? String(value).toUpperCase()
    : String(value);
}

function isTextValue(value: FieldValue): boolean {
  return typeof value === 'string'
    ? !isDateText(value)
    : typeof value === 'object' && value !== null;
}

/** Quotes text after the first column, which is how an import tells the text "12" from the number. */
function formatRow(
  values: readonly FieldValue[],
  kinds: readonly ColumnKind[],
  titlesById: TitlesById,
): string {
  const cells = values.map(value => {
    const text = listScalarValues(value)
      .map(element => formatScalarValue(element, titlesById))
      .filter(element => element !== '')
      .join(', ');
    return isTextValue(value) ? escapeFormula(text) : text;
  });
  // Quotes also tell an empty row from a blank line.
  const isEmpty = cells.every(cell => cell.trim() === '');
  const quotes = cells.map((cell, index) => {
    if (
      cell !== cell.trim() ||
      DELIMITERS.some(delimiter => cell.includes(delimiter))
    ) {
      return true;
    }
    const isPlainOption =
      kinds[index] === 'select' && !CONVERTIBLE_TEXT_PATTERN.test(cell);
    return index === 0 ? isEmpty : isTextValue(values[index]) && !isPlainOption;
  });
  return `${Papa.unparse([cells], { quotes })}\r\n`;
}

/** Returns the text of a CSV file. A link is written as its title in `titlesById`. */
export function formatCsv(
  { labels, kinds = [], rows }: CsvContent,
  titlesById: TitlesById = new Map(),
): string {
  const lines = rows.map(values => formatRow(values, kinds, titlesById));
  return BYTE_ORDER_MARK + formatRow(labels, [], titlesById) + lines.join('');
}
