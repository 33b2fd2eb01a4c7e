import { standardKeymap } from '@codemirror/commands';
import { syntaxHighlighting } from '@codemirror/language';
import {
  Compartment,
  Transaction,
  type ChangeSet,
  type EditorState,
  type Extension,
  type TransactionSpec,
} from '@codemirror/state';
import {
  EditorView,
  keymap,
  placeholder,
  type ViewUpdate,
} from '@codemirror/view';
import { tagHighlighter, tags } from '@lezer/highlight';
import { insertLineBreak } from '../commands/insertLineBreak';
import type { RenderContext } from '../elements';
import { findMatches, type SearchableView } from '../Finder';
import type { ViewMode } from '../protocol';
import { markdownSupport } from '../syntax';
import { focusField } from './activeSelection';
import { createFormatting } from './formatting';
import { matchesField, setMatches } from './matches';
import { createTableFormatting } from './tableDecorations';

type UndoHandler = (direction: 'undo' | 'redo') => void;

interface EditingHandlers {
  onUpdate: (update: ViewUpdate) => void;
  onUndo: UndoHandler;
}

/** Pixels between the cursor and the toolbar. */
const CURSOR_MARGIN = 24;

const highlighter = tagHighlighter([
  { tag: tags.heading, class: 'token-heading' },
  { tag: [tags.link, tags.url], class: 'token-link' },
  { tag: tags.strong, class: 'token-strong' },
  { tag: tags.emphasis, class: 'token-emphasis' },
  { tag: tags.strikethrough, class: 'token-strikethrough' },
  { tag: tags.processingInstruction, class: 'token-mark' },
]);

/** The app owns the undo history, so the keyboard's and the system's commands go to it. */
function forwardUndo(onUndo: UndoHandler): Extension {
  function requestStep(direction: 'undo' | 'redo'): boolean {
    onUndo(direction);
    return true;
  }
  return [
    keymap.of([
      { key: 'Mod-z', run: () => requestStep('undo') },
      { key: 'Mod-Shift-z', run: () => requestStep('redo') },
    ]),
    EditorView.domEventHandlers({
      beforeinput: ({ inputType }) =>
        inputType.startsWith('history') &&
        requestStep(inputType === 'historyUndo' ? 'undo' : 'redo'),
    }),
  ];
}

/** The formatted view and the source view, which are two configurations of one CodeMirror editor. */
export class EditingView implements SearchableView {
  private readonly configuration = new Compartment();
  private readonly view: EditorView;

  constructor(text: string, { onUpdate, onUndo }: EditingHandlers) {
    this.view = new EditorView({
      parent: document.body,
      doc: text,
      selection: { anchor: text.length },
      extensions: [
        markdownSupport,
        syntaxHighlighting(highlighter),
        matchesField,
        this.configuration.of([]),
        forwardUndo(onUndo),
        keymap.of([{ key: 'Enter', run: insertLineBreak }, ...standardKeymap]),
        EditorView.lineWrapping,
        EditorView.scrollMargins.of(() => ({ bottom: CURSOR_MARGIN })),
        EditorView.updateListener.of(onUpdate),
        focusField,
      ],
    });
    // The page shrinks when the keyboard opens.
    window.addEventListener('resize', () => {
      this.view.dispatch({ scrollIntoView: this.view.hasFocus });
    });
  }

  get state(): EditorState {
    return this.view.state;
  }

  configureView(mode: ViewMode, context: RenderContext): void {
    const isFormatted = mode === 'formatted';
    this.view.dispatch({
      effects: this.configuration.reconfigure([
        isFormatted
          ? [createFormatting(context), createTableFormatting(context)]
          : [],
        placeholder(context.labels.placeholder),
        EditorView.contentAttributes.of({
          'aria-label': context.labels.text,
          autocapitalize: isFormatted ? 'sentences' : 'off',
          autocorrect: isFormatted ? 'on' : 'off',
          spellcheck: String(isFormatted),
        }),
      ]),
    });
  }

  setFocus(hasFocus: boolean): void {
    if (hasFocus) {
      this.view.focus();
      this.view.dispatch({ scrollIntoView: true });
    } else {
      this.view.contentDOM.blur();
    }
  }

  applyEdit(edit: TransactionSpec): void {
    this.view.dispatch(edit);
    this.setFocus(true);
  }

  applyRemoteChanges(changes: ChangeSet): void {
    this.view.dispatch({ changes, annotations: Transaction.remote.of(true) });
  }

  /** Returns the offset of the `[ ]` or `[x]` that `checkbox` shows. */
  findTaskMarker(checkbox: HTMLElement): number {
    const line = this.state.doc.lineAt(this.view.posAtDOM(checkbox));
    return line.from + line.text.indexOf('[');
  }

  toggleTask(markerOffset: number): void {
    const from = markerOffset + 1;
    const insert = this.state.sliceDoc(from, from + 1) === ' ' ? 'x' : ' ';
    this.view.dispatch({ changes: { from, to: from + 1, insert } });
  }

  highlightMatches(query: string): number {
    const ranges = findMatches(this.state.doc, query);
    this.view.dispatch({ effects: setMatches.of(ranges) });
    return ranges.length;
  }

  showMatch(index: number): void {
    const { from, to } = this.state.field(matchesField)[index];
    this.view.dispatch({
      selection: { anchor: from, head: to },
      effects: EditorView.scrollIntoView(from, { y: 'center' }),
    });
  }
}
