import { StateEffect, StateField, type EditorState } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import type { TextRange } from '../syntax';
import { matchesField } from './matches';

export const setHasFocus = StateEffect.define<boolean>();

/** Mirrors `EditorView.hasFocus` for state fields, which cannot read the view. */
export const focusField = StateField.define<boolean>({
  create: () => false,
  update: (hasFocus, { effects }) =>
    effects.find(effect => effect.is(setHasFocus))?.value ?? hasFocus,
  // `EditorView.focusChangeEffect` drops its effect when another transaction follows in the same task.
  provide: () =>
    EditorView.updateListener.of(({ focusChanged, view }) => {
      if (focusChanged) {
        view.dispatch({ effects: setHasFocus.of(view.hasFocus) });
      }
    }),
});

/** Returns null while there is neither a cursor nor a current match. */
export function getActiveSelection(
  state: EditorState,
  hasFocus: boolean,
): TextRange | null {
  return hasFocus || state.field(matchesField).length > 0
    ? state.selection.main
    : null;
}
