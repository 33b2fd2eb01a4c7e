import type { FieldKind, FieldValue } from '../../models/fields';
import type { NumberFormat, TotalKind } from '../../models/objectTypes/table';
import { createExcerpt } from '../../models/text';
import type { CellReadings, Convention } from './CellReadings';
import type { CsvLocation } from './CsvError';
import type { Delimiter } from './detectDelimiter';

/** What the user decided. Anything that is missing is inferred. */
export interface CsvChoices {
  delimiter?: Delimiter;
  headerLine?: number;
  /** By `CsvColumn.sourceIndex`. */
  kinds?: Partial<Record<number, FieldKind>>;
  /** By `CsvColumn.sourceIndex`. */
  conventions?: Partial<Record<number, Convention>>;
}

export interface CsvSettings extends CsvChoices {
  /** The device's. It selects the currency for "$" and "¥". */
  languageTag: string;
  /** False when each row is known to be an object, even one that adds up the others or repeats the header. */
  mayHaveNonDataRows?: boolean;
  /** True when no select option contains a comma, so that a comma separates options. */
  mayHaveOptionLists?: boolean;
}

/** A cell with several readings, or a date that could be a code, when the file does not show which is meant. */
export interface CsvQuestion extends CsvLocation {
  kind: 'number' | 'date' | 'dateOrCode';
  readings: CellReadings;
}

export interface CsvColumn {
  /** The index among a record's cells. */
  sourceIndex: number;
  label: string;
  kind: FieldKind;
  options: string[];
  format: NumberFormat;
  total: TotalKind;
  /** Stays set after it is answered. */
  question: CsvQuestion | null;
}

export interface CsvRow {
  line: number;
  /** The text and the value of each column. A cell that awaits an answer has its text as its value. */
  cells: string[];
  values: FieldValue[];
}

export interface CsvWarning {
  code:
    | 'aboveHeader'
    | 'dateSerials'
    | 'droppedUnit'
    | 'extraCells'
    | 'keptAsText'
    | 'longTitle'
    | 'renamedColumn'
    | 'repeatedHeader'
    | 'totalRow'
    | 'twoDigitYear'
    | 'unmatchedTotal';
  /** The first occurrence. */
  location: CsvLocation;
  occurrenceCount: number;
}

export interface CsvTable {
  headerLine: number;
  columns: CsvColumn[];
  rows: CsvRow[];
  warnings: CsvWarning[];
}

/** Returns one warning for all of `locations`, or none when there are none. */
export function createWarnings(
  code: CsvWarning['code'],
  locations: readonly CsvLocation[],
): CsvWarning[] {
  return locations.slice(0, 1).map(({ line, value }) => ({
    code,
    location: { line, value: createExcerpt(value) },
    occurrenceCount: locations.length,
  }));
}
