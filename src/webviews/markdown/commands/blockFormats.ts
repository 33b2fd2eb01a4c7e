import type {
  ChangeSpec,
  EditorState,
  TransactionSpec,
} from '@codemirror/state';
import {
  listAdjacentLines,
  listSelectedLines,
  parseLine,
  type ListFormat,
  type ParsedLine,
} from './lines';

function createListMarker(format: ListFormat, index: number): string {
  const markers = {
    bulletList: '- ',
    numberedList: `${index + 1}. `,
    task: '- [ ] ',
  };
  return markers[format];
}

function isInList({ isListItem, indent }: ParsedLine): boolean {
  return isListItem || indent !== '';
}

/** Numbers each level of the list around `lineNumber` in sequence. A nested level starts at 1. */
function renumberList(state: EditorState, lineNumber: number): ChangeSpec {
  const start = parseLine(state.doc.line(lineNumber));
  const items = [
    ...listAdjacentLines(state, start, -1, isInList).reverse(),
    start,
    ...listAdjacentLines(state, start, 1, isInList),
  ].filter(line => line.isListItem);
  const changes: ChangeSpec[] = [];
  let nextNumbersByIndent: number[] = [];

  for (const {
    format,
    indentWidth,
    marker,
    markerFrom,
    contentFrom,
  } of items) {
    const number =
      nextNumbersByIndent[indentWidth] ??
      (indentWidth > 0 ? 1 : parseInt(marker, 10));
    nextNumbersByIndent = nextNumbersByIndent.slice(0, indentWidth);
    if (format === 'numberedList') {
      nextNumbersByIndent[indentWidth] = number + 1;
      changes.push({
        from: markerFrom,
        to: contentFrom - '. '.length,
        insert: String(number),
      });
    }
  }
  return changes;
}

/** Keeps the cursor after a prefix that is inserted at its position. */
function createPrefixEdit(
  state: EditorState,
  spec: ChangeSpec,
): TransactionSpec {
  const changes = state.changes(spec);
  return { changes, selection: state.selection.map(changes, 1) };
}

function createListEdit(state: EditorState, spec: ChangeSpec): TransactionSpec {
  const { changes, state: editedState } = state.update({ changes: spec });
  const lineNumber = state.doc.lineAt(state.selection.main.from).number;
  const numberChanges = editedState.changes(
    renumberList(editedState, lineNumber),
  );
  return createPrefixEdit(state, changes.compose(numberChanges));
}

/** Omits the blank lines of a selection that has other lines. */
function listTargetLines(state: EditorState): ParsedLine[] {
  const lines = listSelectedLines(state);
  const filledLines = lines.filter(({ line }) => line.text.trim() !== '');
  return filledLines.length > 0 ? filledLines : lines;
}

export function toggleList(
  state: EditorState,
  format: ListFormat,
): TransactionSpec {
  const lines = listTargetLines(state);
  const otherLines = lines.filter(line => line.format !== format);
  return createListEdit(
    state,
    otherLines.length === 0
      ? lines.map(line => replacePrefix(line, ''))
      : otherLines.map(({ markerFrom, contentFrom }, index) => ({
          from: markerFrom,
          to: contentFrom,
          insert: createListMarker(format, index),
        })),
  );
}

/** Replaces the indentation and the marker. */
function replacePrefix(
  { line, quote, contentFrom }: ParsedLine,
  insert: string,
): ChangeSpec {
  return { from: line.from + quote.length, to: contentFrom, insert };
}

/** Body text becomes a heading, then a subheading, then body text again. */
export function cycleHeading(state: EditorState): TransactionSpec {
  const lines = listTargetLines(state);
  const { format } = lines[0];
  const nextMarker = format === 'heading' ? '### ' : '## ';
  return createPrefixEdit(
    state,
    lines.map(line =>
      replacePrefix(line, format === 'subheading' ? '' : nextMarker),
    ),
  );
}

export function toggleQuote(state: EditorState): TransactionSpec {
  const lines = listSelectedLines(state);
  const unquotedLines = lines.filter(({ quote }) => quote === '');
  return createPrefixEdit(
    state,
    unquotedLines.length === 0
      ? lines.map(({ line, quote }) => ({
          from: line.from,
          to: line.from + quote.length,
        }))
      : unquotedLines.map(({ line }) => ({ from: line.from, insert: '> ' })),
  );
}

/** Returns the item's current indentation when it cannot move in `direction`. */
function getNextIndent(
  state: EditorState,
  item: ParsedLine,
  direction: 'indent' | 'outdent',
): string {
  const itemsAbove = listAdjacentLines(
    state,
    item,
    -1,
    other => isInList(other) || other.line.length === 0,
  ).filter(other => other.isListItem);
  if (direction === 'outdent') {
    return (
      itemsAbove.find(other => other.indentWidth < item.indentWidth)?.indent ??
      ''
    );
  }
  const previous = itemsAbove.find(
    other => other.indentWidth <= item.indentWidth,
  );
  if (previous?.indentWidth !== item.indentWidth) {
    return item.indent;
  }
  // A child aligns with its parent's content, which starts before a task's checkbox.
  return previous.indent + ' '.repeat(previous.marker.indexOf(' ') + 1);
}

/** Moves the selected list items, with their children, by one level. */
export function shiftListItems(
  state: EditorState,
  direction: 'indent' | 'outdent',
): TransactionSpec {
  const selectedLines = listTargetLines(state);
  const [first] = selectedLines;
  if (!first.isListItem) {
    return {};
  }
  const insert = getNextIndent(state, first, direction);
  const children = listAdjacentLines(
    state,
    selectedLines[selectedLines.length - 1],
    1,
    other => other.indentWidth > first.indentWidth,
  );
  return createListEdit(
    state,
    [...selectedLines, ...children].map(({ indent, markerFrom }) => ({
      from: markerFrom - indent.length,
      to: markerFrom,
      insert: insert + indent.slice(first.indent.length),
    })),
  );
}

export function wrapInCodeBlock(state: EditorState): TransactionSpec {
  const lines = listSelectedLines(state);
  return {
    changes: [
      { from: lines[0].line.from, insert: '```\n' },
      { from: lines[lines.length - 1].line.to, insert: '\n```' },
    ],
  };
}
