import { findTypicalWidth } from './detectDelimiter';
import { LEADING_RECORD_COUNT, type CsvRecord } from './parseCsv';
import { readDateCell } from './readDateCell';
import { readNumberCell } from './readNumberCell';

/** The header line of a file whose records are all data. */
export const NO_HEADER_LINE = 0;

/** A year is as likely to be a label as a value. */
const YEAR_PATTERN = /^(19|20)\d\d$/;
/** The space tells a comment from a label or a value such as "#" or "#1001". */
const COMMENT_PATTERN = /^#+( |$)/;

type CellClass = 'number' | 'date' | 'text' | 'unknown';

function classifyCell(text: string): CellClass {
  if (text === '' || YEAR_PATTERN.test(text)) {
    return 'unknown';
  }
  if (readNumberCell(text).length > 0) {
    return 'number';
  }
  return readDateCell(text).length > 0 ? 'date' : 'text';
}

function isValueClass(cellClass: CellClass): boolean {
  return cellClass === 'number' || cellClass === 'date';
}

/** Counts the cells up to the last one that is not empty. */
function getWidth({ cells }: CsvRecord): number {
  return cells.map(cell => cell !== '').lastIndexOf(true) + 1;
}

function countLines({ cells }: CsvRecord): number {
  return cells.join('').split('\n').length;
}

function hasValue({ cells }: CsvRecord): boolean {
  return cells.map(classifyCell).some(isValueClass);
}

/** Pairs the class of each number or date in `lower` with that of the cell above it in `upper`. */
function pairValueClasses(
  upper: CsvRecord,
  lower: CsvRecord,
): { above: CellClass; below: CellClass }[] {
  return lower.cells
    .map((cell, index) => ({
      above: classifyCell(upper.cells[index] ?? ''),
      below: classifyCell(cell),
    }))
    .filter(({ below }) => isValueClass(below));
}

function hasSimilarValues(upper: CsvRecord, lower: CsvRecord): boolean {
  return pairValueClasses(upper, lower).some(
    ({ above, below }) => above === below,
  );
}

function hasLabelAboveValue(upper: CsvRecord, lower: CsvRecord): boolean {
  return pairValueClasses(upper, lower).some(({ above }) => above === 'text');
}

/** Finds a header below details such as "Exported,2027-03-04", which can be as wide as the table. */
function findHeaderBelowDetails(
  sample: readonly CsvRecord[],
  tableWidth: number,
): CsvRecord | undefined {
  return sample.find((record, index) => {
    if (index === 0 || getWidth(record) < tableWidth || hasValue(record)) {
      return false;
    }
    const details = sample.slice(0, index);
    const nextRecord = sample[index + 1] ?? record;
    const followsBlankLine =
      record.line > details[index - 1].line + countLines(details[index - 1]);
    if (details.every(detail => getWidth(detail) < tableWidth)) {
      return (
        followsBlankLine ||
        details.some(hasValue) ||
        hasLabelAboveValue(record, nextRecord)
      );
    }
    return (
      followsBlankLine &&
      details.some(hasValue) &&
      hasLabelAboveValue(record, nextRecord) &&
      !details.some(detail => hasSimilarValues(detail, nextRecord))
    );
  });
}

/** Omits the leading comments. The last is a header, such as "# of guests,Table", when a row of its width follows. */
function skipComments(records: readonly CsvRecord[]): readonly CsvRecord[] {
  const index = records.findIndex(
    ({ cells }) => !COMMENT_PATTERN.test(cells.join('')),
  );
  if (index <= 0) {
    return records;
  }
  const nextRecord = records[index];
  const isHeader =
    records[index - 1].cells.length === nextRecord.cells.length &&
    (hasValue(nextRecord) || nextRecord.cells[0] === '');
  return records.slice(isHeader ? index - 1 : index);
}

/** Finds the header below any comments, titles and export details. `records` must not be empty. */
export function findHeaderLine(records: readonly CsvRecord[]): number {
  const sample = skipComments(records).slice(0, LEADING_RECORD_COUNT);
  const tableWidth = findTypicalWidth(
    sample.map(getWidth).filter(width => width > 1),
  );
  const header = findHeaderBelowDetails(sample, tableWidth);
  if (header !== undefined) {
    return header.line;
  }
  const index = sample.findIndex(record => getWidth(record) * 2 > tableWidth);
  const [first, second = first] = sample.slice(index);
  const isData =
    hasSimilarValues(first, second) && !hasLabelAboveValue(first, second);
  return isData ? sample[index - 1]?.line ?? NO_HEADER_LINE : first.line;
}
