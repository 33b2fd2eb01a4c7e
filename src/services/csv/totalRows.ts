import { sumNumbers } from '../formulas/operators';
import type { ProgressTracker } from '../import/ProgressTracker';
import { analyzeColumn } from './analyzeColumn';
import type { CsvRecord } from './parseCsv';
import { readNumberCell } from './readNumberCell';

const TOTAL_WORD =
  '(?:grand |sub-? ?)?(?:total[es]?|totaal|sum|suma|summe|gesamt(?:summe)?)';
const TOTAL_LABEL_PATTERN = new RegExp(`^${TOTAL_WORD}:?$`, 'i');
/** Such as "Total expenses" or "March total". */
const TOTAL_PHRASE_PATTERN = new RegExp(
  `^${TOTAL_WORD}\\b|\\b${TOTAL_WORD}:?$`,
  'i',
);

// Relative. A spreadsheet adds exact values, and then saves each cell rounded.
const LABELED_TOLERANCE = 0.02;
const UNLABELED_TOLERANCE = 0.0001;
/** The closing total is among this many last records, because notes may follow it. */
const TRAILING_RECORD_COUNT = 10;
/** Each row that is mistaken for a subtotal costs a pass over its group, so their number is bounded. */
const MAX_MISMATCH_COUNT = 10;

export interface TotalRows {
  /** Any subtotals, then the closing total. */
  records: CsvRecord[];
  /** The indexes of the cells in which the closing total is the column's sum. */
  summedIndexes: number[];
}

export const NO_TOTAL_ROWS: TotalRows = { records: [], summedIndexes: [] };

export function isTotalLabel(text: string): boolean {
  return TOTAL_LABEL_PATTERN.test(text);
}

function hasTotalPhrase({ cells }: CsvRecord): boolean {
  return cells.some(cell => TOTAL_PHRASE_PATTERN.test(cell));
}

function listNumberIndexes({ cells }: CsvRecord): number[] {
  return cells.flatMap((cell, index) =>
    readNumberCell(cell.trim()).some(({ value }) => value !== 0) ? index : [],
  );
}

/** Tries each decimal mark, because the user may not have chosen one yet. */
async function isColumnSum(
  totalText: string,
  texts: readonly string[],
  tolerance: number,
  tracker: ProgressTracker,
): Promise<boolean> {
  const { readingsByText } = await analyzeColumn(texts, 'number', tracker);
  const readings = texts.flatMap(text => readingsByText.get(text) ?? []);
  return readNumberCell(totalText).some(total => {
    const values = readings
      .filter(({ convention }) => convention === total.convention)
      .map(({ value }) => Number(value));
    return Math.abs(sumNumbers(values) / Number(total.value) - 1) <= tolerance;
  });
}

/** With the label "Total", one sum is enough evidence. Otherwise each number must be a sum. */
async function listSummedIndexes(
  total: CsvRecord,
  addends: readonly CsvRecord[],
  tracker: ProgressTracker,
): Promise<number[]> {
  const isLabeled = total.cells.some(isTotalLabel);
  const tolerance = isLabeled ? LABELED_TOLERANCE : UNLABELED_TOLERANCE;
  const numberIndexes = listNumberIndexes(total);
  const summedIndexes: number[] = [];
  for (const index of numberIndexes) {
    const texts = addends.flatMap(({ cells }) => cells[index]?.trim() || []);
    if (
      await isColumnSum(total.cells[index].trim(), texts, tolerance, tracker)
    ) {
      summedIndexes.push(index);
    }
  }
  const hasOnlySums = summedIndexes.length === numberIndexes.length;
  return isLabeled || hasOnlySums ? summedIndexes : [];
}

/** A subtotal adds up the rows since the previous one. */
async function findSubtotals(
  records: readonly CsvRecord[],
  tracker: ProgressTracker,
): Promise<Set<CsvRecord>> {
  const subtotals = new Set<CsvRecord>();
  let group: CsvRecord[] = [];
  let mismatchCount = 0;
  for (const record of records) {
    if (hasTotalPhrase(record) && mismatchCount < MAX_MISMATCH_COUNT) {
      if ((await listSummedIndexes(record, group, tracker)).length > 0) {
        subtotals.add(record);
        group = [];
        continue;
      }
      mismatchCount += 1;
    }
    group.push(record);
  }
  return subtotals;
}

/** Finds the rows that only add up the others. `records` excludes the header. */
export async function findTotalRows(
  records: readonly CsvRecord[],
  titleIndex: number,
  tracker: ProgressTracker,
): Promise<TotalRows> {
  const total = records
    .slice(-TRAILING_RECORD_COUNT)
    .reverse()
    .find(record => listNumberIndexes(record).length > 0);
  if (total === undefined) {
    return NO_TOTAL_ROWS;
  }
  const hasOnlyNumbers =
    total.cells[titleIndex] === '' &&
    total.cells.every(cell => cell === '' || readNumberCell(cell).length > 0);
  const recordsAbove = records.slice(0, records.indexOf(total));
  // A row that repeats the only other row's numbers needs the exact label.
  const isCandidate =
    recordsAbove.length > 1
      ? hasOnlyNumbers || hasTotalPhrase(total)
      : total.cells.some(isTotalLabel);
  if (!isCandidate) {
    return NO_TOTAL_ROWS;
  }

  const subtotals = await findSubtotals(recordsAbove, tracker);
  const addends = recordsAbove.filter(record => !subtotals.has(record));
  const summedIndexes = await listSummedIndexes(total, addends, tracker);
  return summedIndexes.length > 0
    ? { records: [...subtotals, total], summedIndexes }
    : NO_TOTAL_ROWS;
}
