import { syntaxTree } from '@codemirror/language';
import type { EditorState, TransactionSpec } from '@codemirror/state';
import type { SyntaxNode } from '@lezer/common';
import type { Command, Format } from '../protocol';
import { listAncestors } from '../syntax';
import {
  cycleHeading,
  shiftListItems,
  toggleList,
  toggleQuote,
  wrapInCodeBlock,
} from './blockFormats';
import {
  hasInlineFormat,
  INLINE_FORMATS,
  toggleInlineFormat,
} from './inlineFormats';
import { listSelectedLines, parseLine } from './lines';

/** Returns the two fences of the closed code block that holds the cursor. */
function findFences(state: EditorState): SyntaxNode[] | null {
  const fences = listAncestors(
    syntaxTree(state).resolveInner(state.selection.main.from),
  )
    .find(node => node.name === 'FencedCode')
    ?.getChildren('CodeMark');
  return fences?.length === 2 ? fences : null;
}

/** Several lines become a code block, and part of one line a code span. */
function toggleCode(state: EditorState): TransactionSpec {
  const fences = findFences(state);
  if (fences) {
    const [opening, closing] = fences.map(fence =>
      state.doc.lineAt(fence.from),
    );
    return {
      changes: [
        { from: opening.from, to: opening.to + 1 },
        { from: closing.from - 1, to: closing.to },
      ],
    };
  }
  return listSelectedLines(state).length > 1
    ? wrapInCodeBlock(state)
    : toggleInlineFormat(state, 'code');
}

export function createCommandEdit(
  state: EditorState,
  command: Command,
): TransactionSpec {
  switch (command) {
    case 'heading':
      return cycleHeading(state);
    case 'bold':
    case 'italic':
    case 'strikethrough':
      return toggleInlineFormat(state, command);
    case 'code':
      return toggleCode(state);
    case 'bulletList':
    case 'numberedList':
    case 'task':
      return toggleList(state, command);
    case 'quote':
      return toggleQuote(state);
    case 'indent':
    case 'outdent':
      return shiftListItems(state, command);
  }
}

export function listActiveFormats(state: EditorState): Format[] {
  const line = parseLine(state.doc.lineAt(state.selection.main.from));
  const formats: Format[] = INLINE_FORMATS.filter(format =>
    hasInlineFormat(state, format),
  );
  if (findFences(state)) {
    formats.push('code');
  }
  if (line.format !== null) {
    formats.push(line.format);
  }
  if (line.quote !== '') {
    formats.push('quote');
  }
  return formats;
}
