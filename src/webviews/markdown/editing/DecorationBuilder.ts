import type { EditorState, Line, Range } from '@codemirror/state';
import { Decoration, WidgetType, type EditorView } from '@codemirror/view';
import type { RenderContext } from '../elements';
import type { TextRange } from '../syntax';
import { getActiveSelection } from './activeSelection';

const PUNCTUATION_PATTERN = /^[\p{Po}\p{Pe}\p{Pf}]/u;

const hiddenText = Decoration.replace({});
// Without `inclusiveStart`, a widget at the mark's start is drawn outside it.
const unbrokenText = Decoration.mark({
  class: 'unbroken',
  inclusiveStart: true,
});

class ElementWidget extends WidgetType {
  /** Widgets with equal keys draw the same element, so the editor reuses it. */
  readonly key: string;
  private readonly createElement: () => HTMLElement;

  constructor(key: string, createElement: () => HTMLElement) {
    super();
    this.key = key;
    this.createElement = createElement;
  }

  toDOM(): HTMLElement {
    return this.createElement();
  }

  eq(other: ElementWidget): boolean {
    return other.key === this.key;
  }
}

/** Collects the decorations of the visible text. */
export class DecorationBuilder {
  readonly decorations: Range<Decoration>[] = [];
  /** The cursor skips these, and Backspace deletes each as a whole. */
  readonly widgets: Range<Decoration>[] = [];
  readonly state: EditorState;
  readonly context: RenderContext;
  private readonly viewport: TextRange;
  private readonly selection: TextRange | null;

  constructor(
    { state, viewport, hasFocus }: EditorView,
    context: RenderContext,
  ) {
    this.state = state;
    this.context = context;
    this.viewport = viewport;
    this.selection = getActiveSelection(state, hasFocus);
  }

  /** Whether the selection is on one of the range's lines, which then show their marks. */
  isOnActiveLine({ from, to }: TextRange): boolean {
    const {
      selection,
      state: { doc },
    } = this;
    return (
      selection !== null &&
      selection.from <= doc.lineAt(to).to &&
      selection.to >= doc.lineAt(from).from
    );
  }

  containsSelectionEnd({ from, to }: TextRange): boolean {
    const { selection } = this;
    return (
      selection !== null &&
      [selection.from, selection.to].some(
        offset => from < offset && offset < to,
      )
    );
  }

  listVisibleLines({ from, to }: TextRange): Line[] {
    const lines: Line[] = [];
    let offset = Math.max(from, this.viewport.from);
    while (offset <= Math.min(to, this.viewport.to)) {
      const line = this.state.doc.lineAt(offset);
      lines.push(line);
      offset = line.to + 1;
    }
    return lines;
  }

  styleLines(
    range: TextRange,
    className: string,
    attributes?: Record<string, string>,
  ): void {
    const decoration = Decoration.line({ class: className, attributes });
    for (const line of this.listVisibleLines(range)) {
      this.decorations.push(decoration.range(line.from));
    }
  }

  styleText(
    { from, to }: TextRange,
    className: string,
    attributes?: Record<string, string>,
  ): void {
    if (from < to) {
      this.decorations.push(
        Decoration.mark({ class: className, attributes }).range(from, to),
      );
    }
  }

  /** Hides `range` unless it is on an active line. */
  hideMark(range: TextRange): void {
    if (this.isReplaceable(range) && !this.isOnActiveLine(range)) {
      this.decorations.push(hiddenText.range(range.from, range.to));
    }
  }

  replaceWithElement(
    range: TextRange,
    key: string,
    createElement: () => HTMLElement,
  ): void {
    if (this.isReplaceable(range)) {
      const widget = new ElementWidget(key, createElement);
      this.widgets.push(
        Decoration.replace({ widget }).range(range.from, range.to),
      );
    }
  }

  /** A browser may break the line after a widget, which would leave a full stop alone on the next line. */
  joinTrailingPunctuation({ from, to }: TextRange): void {
    if (PUNCTUATION_PATTERN.test(this.state.sliceDoc(to, to + 1))) {
      this.decorations.push(unbrokenText.range(from, to + 1));
    }
  }

  /** CodeMirror does not let a view plugin replace a line break. */
  private isReplaceable({ from, to }: TextRange): boolean {
    return from < to && to <= this.state.doc.lineAt(from).to;
  }
}
