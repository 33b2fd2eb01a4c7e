import type { FieldValue } from '../../models/fields';
import { buildColumn, type NumberFormat } from '../../models/objectTypes/table';
import { MAX_DERIVED_OPTION_COUNT } from '../fields/changeFields';
import { findUnit, inferNumberFormat } from '../tables/numberUnits';
import { readBooleanCell, type ColumnAnalysis } from './analyzeColumn';
import { isAmbiguous, type Convention } from './CellReadings';
import type { CsvLocation } from './CsvError';
import { createWarnings, type CsvQuestion, type CsvWarning } from './CsvTable';
import { hasTwoDigitYear } from './readDateCell';
import { splitOptionList } from './selectOptions';

/** The numbers that spreadsheets store for the days from mid-2009 to late 2036. */
const RECENT_SERIAL_PATTERN = /^4\d{4}([.,]\d+)?$/;

export interface SourceCell extends CsvLocation {
  /** `value` without surrounding spaces. Empty for a cell that must not be converted. */
  convertibleText: string;
}

export interface SourceColumn extends ColumnAnalysis {
  sourceIndex: number;
  /** One per row. */
  cells: SourceCell[];
  /** A select column whose values are lists of options. */
  isMultiSelect: boolean;
}

/** Lists the conventions of the cells that are valid in only one. */
export function listEvidentConventions({
  readingsByText,
}: ColumnAnalysis): Convention[] {
  const conventions = [...readingsByText.values()]
    .filter(readings => readings.length === 1)
    .map(([{ convention }]) => convention);
  return [...new Set(conventions)];
}

export function findQuestion({
  kind,
  cells,
  readingsByText,
  mayBeCodes,
}: SourceColumn): CsvQuestion | null {
  const candidates = cells.flatMap(({ line, convertibleText: value }) => {
    const readings = readingsByText.get(value);
    return readings === undefined ? [] : { line, value, readings };
  });
  const ambiguousCell = candidates.find(({ readings }) =>
    isAmbiguous(readings),
  );
  if (ambiguousCell !== undefined) {
    return { ...ambiguousCell, kind: kind === 'date' ? 'date' : 'number' };
  }
  if (!mayBeCodes) {
    return null;
  }
  // A cell such as "12-12-12" does not show the column's order.
  const cell =
    candidates.find(({ readings }) => readings.length === 1) ?? candidates[0];
  return { ...cell, kind: 'dateOrCode', readings: cell.readings.slice(0, 1) };
}

/** A cell that does not fit the column's kind keeps its text. */
export function convertCells(
  { kind, cells, readingsByText, isMultiSelect, mayBeCodes }: SourceColumn,
  convention: Convention | undefined,
): FieldValue[] {
  return cells.map(({ value, convertibleText }) => {
    if (value === '') {
      return null;
    }
    if (kind === 'bool') {
      return readBooleanCell(convertibleText) ?? value;
    }
    if (isMultiSelect) {
      return splitOptionList(value);
    }
    if (mayBeCodes && convention === undefined) {
      return value;
    }
    const readings = readingsByText.get(convertibleText) ?? [];
    const reading = isAmbiguous(readings)
      ? readings.find(candidate => candidate.convention === convention)
      : readings[0];
    return reading?.value ?? value;
  });
}

export function listOptions({
  kind,
  cells,
  isMultiSelect,
}: SourceColumn): string[] {
  const values = kind === 'select' ? cells.map(cell => cell.value) : [];
  return [...new Set(isMultiSelect ? values.flatMap(splitOptionList) : values)]
    .filter(value => value.trim() !== '')
    .slice(0, MAX_DERIVED_OPTION_COUNT);
}

export function getNumberFormat(
  { readingsByText }: SourceColumn,
  languageTag: string,
): NumberFormat {
  const format = inferNumberFormat([...readingsByText.keys()], languageTag);
  return buildColumn('default', { label: '', format }).format;
}

export function listColumnWarnings(
  column: SourceColumn,
  format: NumberFormat,
): CsvWarning[] {
  const { kind, readingsByText } = column;
  const cells = column.cells.filter(cell => cell.convertibleText !== '');
  if (kind === 'bool') {
    return createWarnings(
      'keptAsText',
      cells.filter(cell => readBooleanCell(cell.value) === null),
    );
  }
  if (kind !== 'number' && kind !== 'date') {
    return [];
  }
  const validCells = cells.filter(cell =>
    readingsByText.has(cell.convertibleText),
  );
  const mayBeDates =
    kind === 'number' &&
    validCells.every(cell => RECENT_SERIAL_PATTERN.test(cell.convertibleText));
  return [
    ...createWarnings('dateSerials', mayBeDates ? validCells : []),
    ...createWarnings(
      'keptAsText',
      cells.filter(cell => !readingsByText.has(cell.convertibleText)),
    ),
    ...createWarnings(
      'twoDigitYear',
      validCells.filter(cell => hasTwoDigitYear(cell.convertibleText)),
    ),
    ...createWarnings(
      'droppedUnit',
      validCells.filter(
        cell =>
          format.style === 'plain' &&
          findUnit(cell.convertibleText) !== undefined,
      ),
    ),
  ];
}
