import { syntaxTree } from '@codemirror/language';
import type { Extension } from '@codemirror/state';
import {
  Decoration,
  EditorView,
  ViewPlugin,
  type DecorationSet,
  type ViewUpdate,
} from '@codemirror/view';
import type { RenderContext } from '../elements';
import { decorateBlock } from './blockDecorations';
import { DecorationBuilder } from './DecorationBuilder';
import { decorateInline } from './inlineDecorations';

/** It reads only the viewport, so its cost does not grow with the text. */
class FormattingPlugin {
  decorations: DecorationSet = Decoration.none;
  widgets: DecorationSet = Decoration.none;
  private readonly context: RenderContext;

  constructor(view: EditorView, context: RenderContext) {
    this.context = context;
    this.update({ view });
  }

  update({ view }: Pick<ViewUpdate, 'view'>): void {
    const builder = new DecorationBuilder(view, this.context);
    syntaxTree(view.state).iterate({
      from: view.viewport.from,
      to: view.viewport.to,
      enter({ node }) {
        decorateBlock(builder, node);
        return decorateInline(builder, node);
      },
    });
    for (const line of builder.listVisibleLines(view.viewport)) {
      if (
        line.length === 0 &&
        line.number > 1 &&
        !builder.isOnActiveLine(line)
      ) {
        builder.styleLines(line, 'blank-line');
      }
    }
    this.widgets = Decoration.set(builder.widgets, true);
    this.decorations = this.widgets.update({
      add: builder.decorations,
      sort: true,
    });
  }
}

/** Shows Markdown as formatted text, without changing the source. */
export function createFormatting(context: RenderContext): Extension {
  return ViewPlugin.define(view => new FormattingPlugin(view, context), {
    decorations: plugin => plugin.decorations,
    provide: plugin =>
      EditorView.atomicRanges.of(
        view => view.plugin(plugin)?.widgets ?? Decoration.none,
      ),
  });
}
