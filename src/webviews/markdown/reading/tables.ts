import type { Text } from '@codemirror/state';
import type { SyntaxNode } from '@lezer/common';
import { listChildren, readRange } from '../syntax';

type Alignment = 'start' | 'center' | 'right';

function parseAlignment(delimiter: string): Alignment {
  if (!delimiter.endsWith(':')) {
    return 'start';
  }
  return delimiter.startsWith(':') ? 'center' : 'right';
}

/** Returns one alignment for each column. */
export function listAlignments(doc: Text, table: SyntaxNode): Alignment[] {
  const [delimiterRow] = table.getChildren('TableDelimiter');
  return (readRange(doc, delimiterRow).match(/:?-+:?/g) ?? []).map(
    parseAlignment,
  );
}

/** Returns the cells by column index. An empty cell has no node. */
export function listCells(row: SyntaxNode): (SyntaxNode | undefined)[] {
  const cells: (SyntaxNode | undefined)[] = [];
  let columnIndex = 0;
  listChildren(row).forEach((child, childIndex) => {
    if (child.name === 'TableCell') {
      cells[columnIndex] = child;
    } else if (childIndex > 0) {
      columnIndex += 1;
    }
  });
  return cells;
}

/** Returns the offset at which typing appends to a cell. For a cell that `row` omits, it is the row's end. */
export function findCellEnd(row: SyntaxNode, columnIndex: number): number {
  const closingDelimiters = row
    .getChildren('TableDelimiter')
    .filter(delimiter => delimiter.from > row.from);
  return (
    listCells(row)[columnIndex]?.to ??
    closingDelimiters[columnIndex]?.from ??
    row.to
  );
}
