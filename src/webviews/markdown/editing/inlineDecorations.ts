import type { SyntaxNode } from '@lezer/common';
import { createLinkElement, createUrlAttributes } from '../elements';
import { getLabelRange } from '../links';
import type { DecorationBuilder } from './DecorationBuilder';

/** On the cursor's line a tap edits a web link. On any other line it opens it. */
function decorateWebLink(
  builder: DecorationBuilder,
  node: SyntaxNode,
  url: string,
): void {
  const label = node.name === 'Link' ? getLabelRange(node) : node;
  const attributes = builder.isOnActiveLine(node)
    ? undefined
    : createUrlAttributes(url);
  if (label.from < label.to) {
    builder.styleText(label, 'web-link', attributes);
    builder.hideMark({ from: node.from, to: label.from });
    builder.hideMark({ from: label.to, to: node.to });
  }
}

function decorateLink(builder: DecorationBuilder, node: SyntaxNode): boolean {
  const { context, state } = builder;
  const link = context.linkResolver.resolveNode(state.doc, node);
  if (link?.kind === 'web') {
    decorateWebLink(builder, node, link.url);
    return true;
  }
  const isSourceVisible =
    link?.kind === 'image'
      ? builder.isOnActiveLine(node)
      : builder.containsSelectionEnd(node);
  if (link === null || isSourceVisible) {
    return true;
  }
  builder.replaceWithElement(node, JSON.stringify(link), () =>
    createLinkElement(link, context),
  );
  if (link.kind === 'object') {
    builder.joinTrailingPunctuation(node);
  }
  return false;
}

/** Returns whether the node's children are still visible. */
export function decorateInline(
  builder: DecorationBuilder,
  node: SyntaxNode,
): boolean {
  switch (node.name) {
    case 'WikiLink':
    case 'Link':
    case 'Image':
    case 'URL':
      return decorateLink(builder, node);
    case 'EmphasisMark':
    case 'StrikethroughMark':
      builder.hideMark(node);
      break;
    case 'InlineCode':
      builder.styleText(node, 'inline-code');
      node.getChildren('CodeMark').forEach(mark => builder.hideMark(mark));
      break;
    case 'Escape':
      builder.hideMark({ from: node.from, to: node.from + 1 });
      break;
  }
  return true;
}
