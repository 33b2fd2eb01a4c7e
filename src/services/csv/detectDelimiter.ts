import Papa from 'papaparse';

/** In order of precedence, so that `tea;3,75` splits at the semicolon. */
export const DELIMITERS = ['\t', ';', ',', '|'] as const;

export type Delimiter = (typeof DELIMITERS)[number];

const SAMPLE_LENGTH = 100_000;
const SAMPLE_ROW_COUNT = 100;

/** Returns the most frequent of `widths`, and the largest of those in a tie. */
export function findTypicalWidth(widths: readonly number[]): number {
  const counts = widths.map(
    width => widths.filter(other => other === width).length,
  );
  const maxCount = Math.max(...counts);
  return Math.max(
    1,
    ...widths.filter((_, index) => counts[index] === maxCount),
  );
}

/** One point for each row that `delimiter` splits, and another when the row has the typical width. */
function scoreDelimiter(sample: string, delimiter: Delimiter): number {
  const { data: rows } = Papa.parse<string[]>(sample, {
    delimiter,
    newline: '\n',
    preview: SAMPLE_ROW_COUNT,
    skipEmptyLines: true,
  });
  const widths = rows.map(row => row.length).filter(width => width > 1);
  if (rows[0]?.length === 1 && widths.length * 3 < rows.length) {
    return 0;
  }
  const typicalWidth = findTypicalWidth(widths);
  return widths.length + widths.filter(width => width === typicalWidth).length;
}

/** A file of one column gets the tab, which leaves its commas in the cells. */
export function detectDelimiter(text: string): Delimiter {
  const sample = text
    .slice(0, SAMPLE_LENGTH)
    .replace(/\r\n?/g, '\n')
    // Leading comments and the content of a quoted cell are no evidence for any delimiter.
    .replace(/^(?:#+(?: .*)?\n)+(?=.)/, '')
    .replace(/(^|[\n\t;,|]) ?(?:"[^"]*")+/g, '$1text');
  const scores = DELIMITERS.map(delimiter => scoreDelimiter(sample, delimiter));
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}
