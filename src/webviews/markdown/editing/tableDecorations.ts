import { syntaxTree } from '@codemirror/language';
import {
  StateField,
  type EditorState,
  type Extension,
  type Text,
} from '@codemirror/state';
import {
  Decoration,
  EditorView,
  WidgetType,
  type DecorationSet,
} from '@codemirror/view';
import { createElement } from '../../createElement';
import type { RenderContext } from '../elements';
import { BlockRenderer } from '../reading/BlockRenderer';
import type { TextRange } from '../syntax';
import { findControl } from '../taps';
import { focusField, getActiveSelection } from './activeSelection';

/** A table as the reading view draws it. A tap on a cell moves the cursor to the cell's source. */
class TableWidget extends WidgetType {
  private readonly source: Text;
  private readonly context: RenderContext;

  constructor(source: Text, context: RenderContext) {
    super();
    this.source = source;
    this.context = context;
  }

  toDOM(view: EditorView): HTMLElement {
    const element = createElement(
      'div',
      { class: 'table-widget' },
      new BlockRenderer(this.source, this.context).renderBlocks(),
    );
    // Otherwise the browser first puts the cursor beside the table.
    element.addEventListener('mousedown', event => event.preventDefault());
    element.addEventListener('click', event => {
      const cell = (event.target as Element).closest<HTMLElement>('th, td');
      if (cell && !findControl(event)) {
        const anchor = view.posAtDOM(element) + Number(cell.dataset.endOffset);
        view.focus();
        view.dispatch({ selection: { anchor }, scrollIntoView: true });
      }
    });
    return element;
  }

  eq(other: TableWidget): boolean {
    return other.context === this.context && other.source.eq(this.source);
  }
}

/** Lists the line ranges of the top-level tables that the active selection does not touch. */
export function listInactiveTables(state: EditorState): TextRange[] {
  const selection = getActiveSelection(state, state.field(focusField));
  return syntaxTree(state)
    .topNode.getChildren('Table')
    .map(table => ({
      from: state.doc.lineAt(table.from).from,
      to: state.doc.lineAt(table.to).to,
    }))
    .filter(
      ({ from, to }) =>
        selection === null || selection.to < from || selection.from > to,
    );
}

/** A state field, because CodeMirror does not let a view plugin replace line breaks. */
export function createTableFormatting(context: RenderContext): Extension {
  function decorateTables(state: EditorState): DecorationSet {
    return Decoration.set(
      listInactiveTables(state).map(({ from, to }) =>
        Decoration.replace({
          block: true,
          widget: new TableWidget(state.doc.slice(from, to), context),
        }).range(from, to),
      ),
    );
  }

  return StateField.define<DecorationSet>({
    create: decorateTables,
    update: (_decorations, { state }) => decorateTables(state),
    provide: field => EditorView.decorations.from(field),
  });
}
