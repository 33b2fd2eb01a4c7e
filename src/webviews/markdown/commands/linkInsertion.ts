import type {
  EditorState,
  Transaction,
  TransactionSpec,
} from '@codemirror/state';
import { isInCode } from '../syntax';

// It includes the letters that a fast typist adds before the picker opens.
const UNCLOSED_LINK_PATTERN = /\[\[[^[\]\s]*$/;
const ALIAS_PATTERN = /^[^[\]|\n]+$/;

/** Whether the user has just typed `[[` outside code. */
export function isLinkTrigger(transaction: Transaction): boolean {
  const { state, startState } = transaction;
  const { head } = state.selection.main;
  return (
    transaction.isUserEvent('input.type') &&
    state.doc.length > startState.doc.length &&
    /(^|[^[\\])\[\[$/.test(state.sliceDoc(Math.max(0, head - 3), head)) &&
    !isInCode(state, head)
  );
}

/** Completes the `[[` before the cursor. Selected text becomes the link's label, or else precedes the link. */
export function insertLink(
  state: EditorState,
  target: string,
): TransactionSpec {
  const { from, to } = state.selection.main;
  const selectedText = state.sliceDoc(from, to);
  const hasAlias = ALIAS_PATTERN.test(selectedText);
  const [unclosedLink = ''] =
    UNCLOSED_LINK_PATTERN.exec(state.sliceDoc(state.doc.lineAt(to).from, to)) ??
    [];
  const start = hasAlias ? from : to - unclosedLink.length;
  const insert = hasAlias ? `[[${target}|${selectedText}]]` : `[[${target}]]`;
  return {
    changes: { from: start, to, insert },
    selection: { anchor: start + insert.length },
    userEvent: 'input.link',
  };
}
