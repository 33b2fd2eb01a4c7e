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
import { escapeFormula } from './formulaEscaping';

/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

export interface CsvContent {
  labels: readonly string[];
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

/** Quotes all text after the first column, which is how `parseCsv` tells the text "12" from the number. */
function formatRow(
  values: readonly FieldValue[],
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
  const quotes = values.map((value, index) =>
    index === 0 ? isEmpty : isTextValue(value),
  );
  return `${Papa.unparse([cells], { quotes })}\r\n`;
}

/** Returns the text of a CSV file. A link is written as its title in `titlesById`. */
export function formatCsv(
  { labels, rows }: CsvContent,
  titlesById: TitlesById = new Map(),
): string {
  const lines = [labels, ...rows].map(values => formatRow(values, titlesById));
  return BYTE_ORDER_MARK + lines.join('');
}
