import { syntaxTree } from '@codemirror/language';
import { StateEffect } from '@codemirror/state';
import {
  focusField,
  setHasFocus,
} from '../../../src/webviews/markdown/editing/activeSelection';
import {
  matchesField,
  setMatches,
} from '../../../src/webviews/markdown/editing/matches';
import { listInactiveTables } from '../../../src/webviews/markdown/editing/tableDecorations';
import { findCellEnd } from '../../../src/webviews/markdown/reading/tables';
import { createEditor } from './createEditor';

function createUnfocusedEditor(markedText: string) {
  const editor = createEditor(markedText);
  editor.applyEdit({
    effects: StateEffect.appendConfig.of([focusField, matchesField]),
  });
  return editor;
}

test('draws a table while the cursor is outside it', () => {
  const editor = createUnfocusedEditor('| a |\n| - |\n‸');

  editor.applyEdit({ effects: setHasFocus.of(true) });

  expect(listInactiveTables(editor.state)).toEqual([{ from: 0, to: 11 }]);
});

test('draws the table at the selection while the editor has no focus', () => {
  const editor = createUnfocusedEditor('| a‸ |\n| - |');

  expect(listInactiveTables(editor.state)).toEqual([{ from: 0, to: 11 }]);
});

test.each([
  '‸| a |\n| - |',
  '| a‸ |\n| - |',
  '| a |\n| - |‸',
  '‸\n| a |\n| - |\n‸',
])('shows the source of a table that the selection touches: %j', markedText => {
  const editor = createUnfocusedEditor(markedText);

  editor.applyEdit({ effects: setHasFocus.of(true) });

  expect(listInactiveTables(editor.state)).toEqual([]);
});

test('shows the source of the table that has the current match', () => {
  const editor = createUnfocusedEditor('| ‸a‸ |\n| - |');

  editor.applyEdit({ effects: setMatches.of([{ from: 2, to: 3 }]) });

  expect(listInactiveTables(editor.state)).toEqual([]);
});

test.each([
  ['| a | b |', 7],
  ['a | b', 5],
  ['| a | |', 6],
  ['| a |', 5],
])('the second cell of the row %j ends at offset %i', (rowText, expected) => {
  const { state } = createEditor(`‸| x | y |\n| - | - |\n${rowText}`);
  const row = syntaxTree(state).topNode.firstChild.getChild('TableRow');

  expect(findCellEnd(row, 1) - row.from).toBe(expected);
});
