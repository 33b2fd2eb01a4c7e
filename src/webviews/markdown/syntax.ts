import { markdown } from '@codemirror/lang-markdown';
import { syntaxTree } from '@codemirror/language';
import type { EditorState, Text } from '@codemirror/state';
import type { SyntaxNode } from '@lezer/common';
import { tags } from '@lezer/highlight';
import { GFM, type MarkdownConfig } from '@lezer/markdown';
import { WIKI_LINK } from '../../models/linkSyntax';

export interface TextRange {
  from: number;
  to: number;
}

const MAX_NESTING_DEPTH = 64;
const LEADING_WIKI_LINK_PATTERN = new RegExp(`^${WIKI_LINK.source}`);

const wikiLinks: MarkdownConfig = {
  defineNodes: [{ name: 'WikiLink', style: tags.link }],
  parseInline: [
    {
      name: 'WikiLink',
      before: 'Link',
      parse(context, characterCode, from) {
        const match =
          '!['.includes(String.fromCharCode(characterCode)) &&
          LEADING_WIKI_LINK_PATTERN.exec(context.slice(from, context.end));
        return match
          ? context.addElement(
              context.elt('WikiLink', from, from + match[0].length),
            )
          : -1;
      },
    },
  ],
};

/** Without its block parser, HTML is the text of an ordinary paragraph. */
export const markdownSupport = markdown({
  extensions: [GFM, wikiLinks, { remove: ['HTMLBlock'] }],
  addKeymap: false,
  completeHTMLTags: false,
});

export function readRange(doc: Text, { from, to }: TextRange): string {
  return doc.sliceString(from, to);
}

export function listChildren(node: SyntaxNode): SyntaxNode[] {
  const children: SyntaxNode[] = [];
  for (let child = node.firstChild; child; child = child.nextSibling) {
    children.push(child);
  }
  return children;
}

/** Returns `node` and its ancestors, innermost first. */
export function listAncestors(node: SyntaxNode | null): SyntaxNode[] {
  const ancestors: SyntaxNode[] = [];
  for (let ancestor = node; ancestor; ancestor = ancestor.parent) {
    ancestors.push(ancestor);
  }
  return ancestors;
}

/** The reading view shows such a node as source, because its rendering is recursive. */
export function isNestedTooDeeply(node: SyntaxNode): boolean {
  return listAncestors(node).length > MAX_NESTING_DEPTH;
}

export function isInCode(state: EditorState, offset: number): boolean {
  return listAncestors(syntaxTree(state).resolveInner(offset, -1)).some(
    ({ name }) => ['InlineCode', 'FencedCode', 'CodeBlock'].includes(name),
  );
}
