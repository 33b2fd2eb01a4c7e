import { countColumn, type EditorState, type Line } from '@codemirror/state';

const TAB_SIZE = 4;
const PREFIX_PATTERN =
  /^((?: {0,3}> ?)*)([ \t]*)((?:[-*+]|\d{1,9}[.)]) (?:\[[ xX]\] )?|#{1,6} )?/;

export type ListFormat = 'bulletList' | 'numberedList' | 'task';
export type LineFormat = ListFormat | 'heading' | 'subheading';

/** A line is its quote marks, its indentation, its list or heading marker, and its content. */
export interface ParsedLine {
  line: Line;
  quote: string;
  indent: string;
  indentWidth: number;
  marker: string;
  markerFrom: number;
  contentFrom: number;
  format: LineFormat | null;
  isListItem: boolean;
}

function getFormat(marker: string): LineFormat | null {
  if (marker === '') {
    return null;
  }
  if (marker.startsWith('#')) {
    return marker.startsWith('###') ? 'subheading' : 'heading';
  }
  if (marker.includes('[')) {
    return 'task';
  }
  return /^\d/.test(marker) ? 'numberedList' : 'bulletList';
}

export function parseLine(line: Line): ParsedLine {
  const [, quote = '', indent = '', marker = ''] =
    PREFIX_PATTERN.exec(line.text) ?? [];
  const markerFrom = line.from + quote.length + indent.length;
  return {
    line,
    quote,
    indent,
    indentWidth: countColumn(indent, TAB_SIZE),
    marker,
    markerFrom,
    contentFrom: markerFrom + marker.length,
    format: getFormat(marker),
    isListItem: marker !== '' && !marker.startsWith('#'),
  };
}

/** A selection that ends at the start of a line does not include that line. */
export function listSelectedLines({
  doc,
  selection,
}: EditorState): ParsedLine[] {
  const { from, to } = selection.main;
  const firstNumber = doc.lineAt(from).number;
  const lastNumber = doc.lineAt(Math.max(from, to - 1)).number;
  return Array.from({ length: lastNumber - firstNumber + 1 }, (_, index) =>
    parseLine(doc.line(firstNumber + index)),
  );
}

/** Returns the consecutive lines above or below `start` that satisfy `predicate`, nearest first. */
export function listAdjacentLines(
  { doc }: EditorState,
  start: ParsedLine,
  step: 1 | -1,
  predicate: (line: ParsedLine) => boolean,
): ParsedLine[] {
  const lines: ParsedLine[] = [];
  for (
    let number = start.line.number + step;
    number >= 1 && number <= doc.lines;
    number += step
  ) {
    const line = parseLine(doc.line(number));
    if (!predicate(line)) {
      break;
    }
    lines.push(line);
  }
  return lines;
}
