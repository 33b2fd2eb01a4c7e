import { syntaxTree } from '@codemirror/language';
import type { EditorState, TransactionSpec } from '@codemirror/state';
import type { SyntaxNode } from '@lezer/common';
import { listAncestors, type TextRange } from '../syntax';
import { listSelectedLines } from './lines';

const SYNTAX_BY_FORMAT = {
  bold: { mark: '**', nodeName: 'StrongEmphasis', markName: 'EmphasisMark' },
  italic: { mark: '*', nodeName: 'Emphasis', markName: 'EmphasisMark' },
  strikethrough: {
    mark: '~~',
    nodeName: 'Strikethrough',
    markName: 'StrikethroughMark',
  },
  code: { mark: '`', nodeName: 'InlineCode', markName: 'CodeMark' },
};

export type InlineFormat = keyof typeof SYNTAX_BY_FORMAT;
export const INLINE_FORMATS = Object.keys(SYNTAX_BY_FORMAT) as InlineFormat[];

// Two backticks start a code fence.
const CLOSING_MARKS_PATTERN = /^(?!``)[*~`]+(?![*~`\p{L}\p{N}])/u;

function findSpan(
  state: EditorState,
  format: InlineFormat,
): SyntaxNode | undefined {
  const { from, to, empty } = state.selection.main;
  return listAncestors(
    syntaxTree(state).resolveInner(from, empty ? 0 : 1),
  ).find(
    node => node.name === SYNTAX_BY_FORMAT[format].nodeName && node.to >= to,
  );
}

/**
 * Returns the closing marks directly after the cursor. The syntax tree cannot
 * tell: a span that is still empty, or that ends in a space, is not yet Markdown.
 */
export function readClosingMarks(state: EditorState): string {
  const { head, empty } = state.selection.main;
  const line = state.doc.lineAt(head);
  const [marks = ''] =
    CLOSING_MARKS_PATTERN.exec(state.sliceDoc(head, line.to)) ?? [];
  const textBefore = state.sliceDoc(line.from, head);
  const isOpened = textBefore
    .split(marks[0])
    .slice(1)
    .some(textAfterMark => !textAfterMark.startsWith(' '));
  const isInsideMark =
    syntaxTree(state).resolveInner(head).name === 'EmphasisMark';
  return empty && isOpened && !isInsideMark ? marks : '';
}

function isBeforeClosingMark(
  state: EditorState,
  format: InlineFormat,
): boolean {
  const marks = readClosingMarks(state);
  const ownMarks = format === 'italic' ? marks.replace('**', '') : marks;
  return ownMarks.includes(SYNTAX_BY_FORMAT[format].mark);
}

/** Moves the cursor, and the spaces before it, past `marks`. An empty span is removed. */
export function closeSpan(state: EditorState, marks: string): TransactionSpec {
  const { head } = state.selection.main;
  const textBefore = state.sliceDoc(state.doc.lineAt(head).from, head);
  const to = head + marks.length;
  const isAfterInnerSpan =
    syntaxTree(state).resolveInner(head, -1).name === 'EmphasisMark';
  if (textBefore.endsWith([...marks].reverse().join('')) && !isAfterInnerSpan) {
    return { changes: { from: head - marks.length, to } };
  }
  const spaces = textBefore.slice(textBefore.trimEnd().length);
  return {
    changes: [
      { from: head - spaces.length, to: head },
      { from: to, insert: spaces },
    ],
    selection: { anchor: to },
  };
}

/** A span cannot cross blocks, or start or end with a space. A cursor inside a word selects it. */
function listWrappableRanges(state: EditorState): TextRange[] {
  const selection = state.selection.main;
  if (selection.empty) {
    const word = state.wordAt(selection.head);
    return word && word.from < selection.head && selection.head < word.to
      ? [word]
      : [];
  }
  return listSelectedLines(state)
    .map(({ line, contentFrom }) => {
      const from = Math.max(contentFrom, selection.from);
      const text = state.sliceDoc(from, Math.min(line.to, selection.to));
      return {
        from: from + text.length - text.trimStart().length,
        to: from + text.trimEnd().length,
      };
    })
    .filter(({ from, to }) => from < to);
}

export function hasInlineFormat(
  state: EditorState,
  format: InlineFormat,
): boolean {
  return (
    isBeforeClosingMark(state, format) || findSpan(state, format) !== undefined
  );
}

export function toggleInlineFormat(
  state: EditorState,
  format: InlineFormat,
): TransactionSpec {
  const { mark, markName } = SYNTAX_BY_FORMAT[format];
  if (isBeforeClosingMark(state, format)) {
    const marks = readClosingMarks(state);
    return closeSpan(state, marks.slice(0, marks.indexOf(mark) + mark.length));
  }
  const span = findSpan(state, format);
  if (span) {
    return {
      changes: span.getChildren(markName).map(({ from, to }) => ({ from, to })),
    };
  }
  const ranges = listWrappableRanges(state);
  if (ranges.length === 0) {
    const { head } = state.selection.main;
    return {
      changes: { from: head, insert: mark + mark },
      selection: { anchor: head + mark.length },
    };
  }
  return {
    changes: ranges.flatMap(({ from, to }) => [
      { from, insert: mark },
      { from: to, insert: mark },
    ]),
  };
}
