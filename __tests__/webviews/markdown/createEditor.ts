import { ensureSyntaxTree } from '@codemirror/language';
import {
  EditorState,
  type Transaction,
  type TransactionSpec,
} from '@codemirror/state';
import { markdownSupport } from '../../../src/webviews/markdown/syntax';

/** The parser has a time limit, which a loaded machine can reach. */
function completeParsing(state: EditorState) {
  ensureSyntaxTree(state, state.doc.length, Infinity);
  return state.update().state;
}

/** In `markedText`, one `‸` is the cursor and two enclose the selection. */
export function createEditor(markedText: string) {
  const anchor = markedText.indexOf('‸');
  const head = Math.max(anchor, markedText.lastIndexOf('‸') - 1);
  const editor = {
    state: completeParsing(
      EditorState.create({
        doc: markedText.replaceAll('‸', ''),
        selection: { anchor, head },
        extensions: markdownSupport,
      }),
    ),
    dispatch(transaction: Transaction) {
      editor.state = completeParsing(transaction.state);
    },
    applyEdit: (edit: TransactionSpec) =>
      editor.dispatch(editor.state.update(edit)),
    getMarkedText() {
      const { from, to, empty } = editor.state.selection.main;
      const text = editor.state.sliceDoc();
      const selection = empty ? '‸' : `‸${text.slice(from, to)}‸`;
      return text.slice(0, from) + selection + text.slice(to);
    },
  };
  return editor;
}
