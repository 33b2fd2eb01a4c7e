import type { SyntaxNode } from '@lezer/common';
import { parseLine } from '../commands/lines';
import { createElement } from '../../createElement';
import { createCheckbox } from '../elements';
import { listAncestors, type TextRange } from '../syntax';
import type { DecorationBuilder } from './DecorationBuilder';

function hideMarkAndSpace(
  builder: DecorationBuilder,
  { from, to }: TextRange,
): void {
  const hasSpace = builder.state.sliceDoc(to, to + 1) === ' ';
  builder.hideMark({ from, to: hasSpace ? to + 1 : to });
}

/** Bullets, numbers and checkboxes stay drawn on the cursor's line, so that its text does not shift. */
function decorateListMark(builder: DecorationBuilder, mark: SyntaxNode): void {
  const { line, indent, marker, markerFrom, contentFrom, format } = parseLine(
    builder.state.doc.lineAt(mark.from),
  );
  if (format === null || markerFrom !== mark.from) {
    return;
  }
  const depth =
    listAncestors(mark.parent?.parent ?? null).filter(
      node => node.name === 'ListItem',
    ).length + 1;
  const range = { from: markerFrom - indent.length, to: contentFrom };
  builder.styleLines(mark, `list-line ${format}`, {
    style: `--depth: ${depth}`,
  });

  if (format === 'task') {
    const text = line.text.slice(line.text.indexOf('['));
    // Redrawing the checkbox for its label on each keystroke would interrupt the keyboard's composition.
    const key = builder.isOnActiveLine(line) ? marker : text;
    builder.replaceWithElement(range, key, () =>
      createCheckbox(text, builder.context),
    );
    if (!marker.includes('[ ]')) {
      builder.styleText({ from: contentFrom, to: line.to }, 'done');
    }
  } else {
    const label = format === 'numberedList' ? marker.trim() : '';
    builder.replaceWithElement(range, marker, () =>
      createElement('span', { class: 'list-marker' }, [label]),
    );
  }
}

function decorateHeaderMark(
  builder: DecorationBuilder,
  mark: SyntaxNode,
): void {
  const heading = mark.parent ?? mark;
  // A single "-" under a paragraph parses as an underline, but it is a list that is being started.
  if (builder.state.sliceDoc(mark.from, mark.to) === '-') {
    decorateListMark(builder, mark);
    return;
  }
  builder.styleLines(heading, `heading-${heading.name.slice(-1)}`);
  hideMarkAndSpace(builder, mark);
}

function decorateCodeBlock(builder: DecorationBuilder, node: SyntaxNode): void {
  builder.styleLines(node, 'code-line');
  builder.styleLines({ from: node.from, to: node.from }, 'first-line');
  builder.styleLines({ from: node.to, to: node.to }, 'last-line');
  if (!builder.isOnActiveLine(node)) {
    for (const fence of node.getChildren('CodeMark')) {
      builder.styleLines(fence, 'fence-line');
      builder.hideMark({
        from: fence.from,
        to: builder.state.doc.lineAt(fence.from).to,
      });
    }
  }
}

export function decorateBlock(
  builder: DecorationBuilder,
  node: SyntaxNode,
): void {
  switch (node.name) {
    case 'HeaderMark':
      return decorateHeaderMark(builder, node);
    case 'ListMark':
      return decorateListMark(builder, node);
    case 'Blockquote':
      return builder.styleLines(node, 'quote-line');
    case 'QuoteMark':
      return hideMarkAndSpace(builder, node);
    case 'FencedCode':
    case 'CodeBlock':
      return decorateCodeBlock(builder, node);
    case 'Table':
      return builder.styleLines(node, 'table-line');
    case 'HorizontalRule':
      if (!builder.isOnActiveLine(node)) {
        builder.styleLines(node, 'rule-line');
        builder.hideMark(node);
      }
  }
}
