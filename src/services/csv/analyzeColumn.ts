import { splitIntoChunks } from '../../models/arrays';
import type { FieldKind } from '../../models/fields';
import { convertFieldValue } from '../fields/convertFieldValue';
import type { ProgressTracker } from '../import/ProgressTracker';
import { hasMixedUnits } from '../tables/numberUnits';
import { narrowReadings, type CellReadings } from './CellReadings';
import { isDateSerial, isTwoDigitTriple, readDateCell } from './readDateCell';
import { POINT_SYMBOLS, readNumberCell } from './readNumberCell';

const BATCH_CELL_COUNT = 100;
/** Such as "Date", "Due date" or "order_date". */
const DATE_LABEL_PATTERN = /(^|[ _])date$/i;

const CELL_READERS: Partial<Record<FieldKind, (text: string) => CellReadings>> =
  {
    number: readNumberCell,
    date: readDateCell,
  };

export interface ColumnAnalysis {
  kind: FieldKind;
  /** For a number or date column, the texts that are valid in its kind. */
  readingsByText: ReadonlyMap<string, CellReadings>;
  /** The dates could also be codes, so they are converted only after the user confirms them. */
  mayBeCodes?: boolean;
}

export function readBooleanCell(text: string): boolean | null {
  const value = convertFieldValue(text, 'bool', POINT_SYMBOLS);
  return typeof value === 'boolean' ? value : null;
}

/** `texts` are trimmed and not empty. */
export async function analyzeColumn(
  texts: readonly string[],
  kind: FieldKind,
  tracker: ProgressTracker,
): Promise<ColumnAnalysis> {
  const readCell = CELL_READERS[kind];
  const readingsByText = new Map<string, CellReadings>();
  if (readCell === undefined) {
    return { kind, readingsByText };
  }
  for (const batch of splitIntoChunks([...new Set(texts)], BATCH_CELL_COUNT)) {
    for (const text of batch) {
      const readings = readCell(text);
      if (readings.length > 0) {
        readingsByText.set(text, readings);
      }
    }
    await tracker.yieldToEventLoop();
  }
  return { kind, readingsByText: narrowReadings(readingsByText) };
}

/** Returns null unless all of `texts` are booleans, or most are numbers or dates. */
export async function inferValueColumn(
  label: string,
  texts: readonly string[],
  tracker: ProgressTracker,
): Promise<ColumnAnalysis | null> {
  function isMostlyValid({ readingsByText }: ColumnAnalysis): boolean {
    return (
      texts.filter(text => readingsByText.has(text)).length * 2 > texts.length
    );
  }

  if (texts.length > 0 && texts.every(text => readBooleanCell(text) !== null)) {
    return analyzeColumn(texts, 'bool', tracker);
  }
  const numbers = await analyzeColumn(texts, 'number', tracker);
  if (isMostlyValid(numbers)) {
    // One "00420" or 19-digit id shows that the other digits are codes too.
    const hasCodes = texts.some(
      text => !numbers.readingsByText.has(text) && /^\+?\d+$/.test(text),
    );
    return hasCodes || hasMixedUnits([...numbers.readingsByText.keys()])
      ? null
      : numbers;
  }
  // A bare number is a date serial only in a column that the user changed to date.
  const dateTexts = texts.filter(text => !isDateSerial(text));
  const dates = await analyzeColumn(dateTexts, 'date', tracker);
  if (!isMostlyValid(dates)) {
    return null;
  }
  const mayBeCodes =
    !DATE_LABEL_PATTERN.test(label) &&
    [...dates.readingsByText.keys()].every(isTwoDigitTriple);
  // One "20-00-00" shows that the other triples are codes too.
  const hasCodes = texts.some(
    text => isTwoDigitTriple(text) && !dates.readingsByText.has(text),
  );
  return mayBeCodes && hasCodes ? null : { ...dates, mayBeCodes };
}
