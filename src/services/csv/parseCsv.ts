import { strToU8 } from 'fflate';
import Papa from 'papaparse';
import { MAX_OBJECT_BYTES } from '../../models/limits';
import type { ProgressTracker } from '../import/ProgressTracker';
import { assertColumnCount } from '../tables/columnWrites';
import { assertRowCount } from '../tables/rowWrites';
import { CsvError } from './CsvError';
import { DELIMITERS, detectDelimiter, type Delimiter } from './detectDelimiter';
import { BYTE_ORDER_MARK } from './formatCsv';
import { unescapeFormula } from './formulaEscaping';

/** The header is one of this many records at the start of a file. */
export const LEADING_RECORD_COUNT = 30;

const BATCH_LINE_COUNT = 2000;
/** Leaves space for the ids and the keys of 200 columns. */
const MAX_ROW_BYTES = MAX_OBJECT_BYTES - 12_000;
/** JSON writes a control character as `\u0000`. */
const MAX_JSON_BYTES_PER_CHARACTER = 6;
/** Excel's way to declare the delimiter. */
const SEPARATOR_LINE_PATTERN = /^"?sep=([\t;,|])"?[\t;,]*(?=[\r\n])/i;
/** Exports write `="00420"` so that a spreadsheet retains every digit. */
const QUOTED_DIGITS_PATTERN = /^="(\d*)"$/;
/** A Markdown code block around the whole text, as copied from a chat or a README. */
const CODE_BLOCK_PATTERN = /^```\w*([\r\n][\s\S]*[\r\n])```\s*$/;

/**
 * The header that `formatCsv` writes: the first label has quotes only if it needs them, and
 * the others always. Other programs quote either every label or only those that need it.
 */
const APP_EXPORT_PATTERN =
  /^\uFEFF(?!"[^",;|\t]*",)(?:[^",;|\t\r\n]+|(?:"[^"]*")+)(?:,(?:"[^"]*")+)+\r\n/;

export interface CsvRecord {
  /** The line on which the record starts, from 1. */
  line: number;
  cells: string[];
  quotedFlags: boolean[];
}

export interface CsvDocument {
  delimiter: Delimiter;
  /** Excludes blank rows. */
  records: CsvRecord[];
  /** The file has the form that `formatCsv` writes, in which a quoted cell is text. */
  isAppExport: boolean;
}

/**
 * Papa Parse takes one kind of line ending, and reads on into the next rows after a
 * cell such as `"12" pipe`. This also removes the spaces around a quoted cell.
 */
function normalizeSyntax(text: string, delimiter: Delimiter): string {
  const ends = `${delimiter}\r\n`;
  const quotedCell = `((?:"[^"]*")+) *(?=[${ends}]|$)`;
  const partlyQuotedCell = `("[^"${ends}]*"[^${ends}]+)`;
  const pattern = new RegExp(
    `(^|[${ends}]) *(?:${quotedCell}|${partlyQuotedCell})|\r(?=(\n)|)`,
    'g',
  );
  return text.replace(
    pattern,
    (
      _match,
      start?: string,
      quoted?: string,
      partlyQuoted?: string,
      lineFeed?: string,
    ) => {
      if (start === undefined) {
        return lineFeed === undefined ? '\n' : '';
      }
      return (
        start.replace('\r', '\n') + (quoted ?? Papa.unparse([[partlyQuoted]]))
      );
    },
  );
}

function countOccurrences(text: string, character: string): number {
  return text.split(character).length - 1;
}

/** Papa Parse does not report which cells were quoted, so this follows them through `source`. */
function createRecord(
  cells: string[],
  source: string,
  line: number,
): CsvRecord {
  if (
    source.length * MAX_JSON_BYTES_PER_CHARACTER > MAX_ROW_BYTES &&
    strToU8(JSON.stringify(source.slice(0, MAX_OBJECT_BYTES))).length >
      MAX_ROW_BYTES
  ) {
    throw new CsvError('rowTooLarge', line, source);
  }
  let offset = 0;
  const quotedFlags = cells.map(cell => {
    const isQuoted = source[offset] === '"';
    const quoteCount = isQuoted ? countOccurrences(cell, '"') + 2 : 0;
    offset += cell.length + quoteCount + 1;
    return isQuoted;
  });
  return {
    line,
    cells: cells.map((cell, index) =>
      unescapeFormula(
        (quotedFlags[index] ? cell : cell.trim()).replace(
          QUOTED_DIGITS_PATTERN,
          '$1',
        ),
      ),
    ),
    quotedFlags,
  };
}

async function readRecords(
  text: string,
  { delimiter, isAppExport }: Omit<CsvDocument, 'records'>,
  tracker: ProgressTracker,
): Promise<CsvRecord[]> {
  const records: CsvRecord[] = [];
  let offset = 0;
  let line = 1;

  function isBlank({ cells, quotedFlags }: CsvRecord): boolean {
    return (
      cells.every(cell => cell.trim() === '') &&
      !(isAppExport && quotedFlags[0])
    );
  }

  function readBatch(): void {
    const startOffset = offset;
    const endLine = line + BATCH_LINE_COUNT;
    Papa.parse<string[]>(text.slice(startOffset), {
      delimiter,
      newline: '\n',
      // Fast mode would split all of the remaining text for each batch.
      fastMode: false,
      step: ({ data, errors, meta }, parser) => {
        const source = text.slice(offset, startOffset + meta.cursor);
        if (errors.length > 0) {
          throw new CsvError('unclosedQuote', line, source);
        }
        const record = createRecord(data, source, line);
        if (!isBlank(record)) {
          assertColumnCount(record.cells.filter(cell => cell !== '').length);
          records.push(record);
        }
        offset += source.length;
        line += countOccurrences(source, '\n');
        if (line >= endLine) {
          parser.abort();
        }
      },
    });
  }

  while (offset < text.length) {
    // Papa Parse would skip the mark without counting it in its cursor.
    if (text[offset] === BYTE_ORDER_MARK) {
      offset += 1;
    } else {
      readBatch();
    }
    assertRowCount(records.length - LEADING_RECORD_COUNT);
    await tracker.yieldToEventLoop();
  }
  return records;
}

/** Throws a `UserFacingError` for an unclosed quote, and as soon as the file is past a limit. */
export async function parseCsv(
  fileText: string,
  tracker: ProgressTracker,
  chosenDelimiter?: Delimiter,
): Promise<CsvDocument> {
  const text = fileText
    .replace(/^\uFEFF/, '')
    .replace(CODE_BLOCK_PATTERN, '$1');
  const hasExportHeader = APP_EXPORT_PATTERN.test(fileText);
  const [separatorLine = '', declaredDelimiter] =
    SEPARATOR_LINE_PATTERN.exec(text) ?? [];
  const delimiter =
    chosenDelimiter ??
    DELIMITERS.find(candidate => candidate === declaredDelimiter) ??
    (hasExportHeader ? ',' : detectDelimiter(text));
  const dialect = {
    delimiter,
    isAppExport: hasExportHeader && delimiter === ',',
  };
  const records = await readRecords(
    normalizeSyntax(text.slice(separatorLine.length), delimiter),
    dialect,
    tracker,
  );
  return { ...dialect, records };
}
