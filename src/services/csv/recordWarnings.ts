import { MAX_TITLE_LENGTH } from '../../models/limits';
import { truncateText } from '../../models/text';
import type { SourceColumn } from './convertColumn';
import type { CsvLocation } from './CsvError';
import { createWarnings, type CsvWarning } from './CsvTable';
import type { CsvRecord } from './parseCsv';
import { isTotalLabel } from './totalRows';

export function getRecordLocation({ line, cells }: CsvRecord): CsvLocation {
  return { line, value: cells.filter(cell => cell !== '').join(' ') };
}

export function listRecordWarnings(
  records: readonly CsvRecord[],
  header: CsvRecord | undefined,
): CsvWarning[] {
  if (header === undefined) {
    return [];
  }
  const linesAbove = records
    .filter(({ line }) => line < header.line)
    .map(getRecordLocation);
  const extraCells = records
    .map(({ line, cells }) => ({
      line,
      value: cells.slice(header.cells.length).join(' ').trim(),
    }))
    .filter(({ line, value }) => line > header.line && value !== '');
  return [
    ...createWarnings('aboveHeader', linesAbove),
    ...createWarnings('extraCells', extraCells),
  ];
}

export function listTitleWarnings({ cells }: SourceColumn): CsvWarning[] {
  return [
    ...createWarnings(
      'longTitle',
      cells.filter(
        ({ value }) => truncateText(value, MAX_TITLE_LENGTH) !== value,
      ),
    ),
    ...createWarnings(
      'unmatchedTotal',
      cells.slice(-1).filter(({ value }) => isTotalLabel(value)),
    ),
  ];
}
