import { StateEffect, StateField } from '@codemirror/state';
import { Decoration, EditorView } from '@codemirror/view';
import type { TextRange } from '../syntax';

const matchMark = Decoration.mark({ tagName: 'mark' });
const currentMatchMark = Decoration.mark({
  tagName: 'mark',
  attributes: { 'aria-current': 'true' },
});

export const setMatches = StateEffect.define<TextRange[]>();

/** The ranges that Find highlights. The current one is the one that is selected. */
export const matchesField = StateField.define<TextRange[]>({
  create: () => [],
  update: (ranges, { effects, changes }) =>
    effects.find(effect => effect.is(setMatches))?.value ??
    ranges.map(({ from, to }) => ({
      from: changes.mapPos(from),
      to: changes.mapPos(to),
    })),
  provide: field =>
    EditorView.decorations.compute([field, 'selection'], state =>
      Decoration.set(
        state
          .field(field)
          .filter(({ from, to }) => from < to)
          .map(({ from, to }) =>
            (from === state.selection.main.from
              ? currentMatchMark
              : matchMark
            ).range(from, to),
          ),
      ),
    ),
});
