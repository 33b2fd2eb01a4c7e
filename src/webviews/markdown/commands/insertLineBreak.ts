import { insertNewlineKeepIndent } from '@codemirror/commands';
import { insertNewlineContinueMarkupCommand } from '@codemirror/lang-markdown';
import type { StateCommand } from '@codemirror/state';
import { isInCode } from '../syntax';
import { closeSpan, readClosingMarks } from './inlineFormats';
import { parseLine } from './lines';

const continueMarkup = insertNewlineContinueMarkupCommand({
  nonTightLists: false,
});

/** Ends a list or a quote on its empty last line. Without a blank line, the next text would continue it. */
const exitBlock: StateCommand = ({ state, dispatch }) => {
  const { head, empty } = state.selection.main;
  const { line, quote, indent, contentFrom, isListItem } = parseLine(
    state.doc.lineAt(head),
  );
  const isOutermostBlock = indent === '' && isListItem !== (quote !== '');
  const isAfterEmptyPrefix = empty && head === line.to && head === contentFrom;
  if (!isOutermostBlock || !isAfterEmptyPrefix || isInCode(state, head)) {
    return false;
  }
  dispatch(
    state.update({
      changes: { from: line.from, to: line.to, insert: '\n' },
      selection: { anchor: line.from + 1 },
      scrollIntoView: true,
      userEvent: 'input',
    }),
  );
  return true;
};

/** Return closes the span that is being typed, then continues or ends the list or quote. */
export const insertLineBreak: StateCommand = target => {
  const closingMarks = readClosingMarks(target.state);
  if (closingMarks !== '') {
    target.dispatch(
      target.state.update(closeSpan(target.state, closingMarks), {
        userEvent: 'input',
      }),
    );
  }
  return (
    exitBlock(target) ||
    continueMarkup(target) ||
    insertNewlineKeepIndent(target)
  );
};
