import type { Text } from '@codemirror/state';
import type { SyntaxNode } from '@lezer/common';
import { createElement } from '../../createElement';
import {
  createLinkElement,
  createUrlAttributes,
  type RenderContext,
} from '../elements';
import { getLabelRange, type ResolvedLink } from '../links';
import {
  isNestedTooDeeply,
  listChildren,
  readRange,
  type TextRange,
} from '../syntax';

type Content = (Node | string)[];

const TAG_NAMES: Record<string, string> = {
  Emphasis: 'em',
  StrongEmphasis: 'strong',
  Strikethrough: 'del',
  InlineCode: 'code',
};

/** `entity` has the form `&name;` or `&#123;`, so it holds no markup. */
function decodeEntity(entity: string): string {
  return (
    new DOMParser().parseFromString(entity, 'text/html').body.textContent || ' '
  );
}

/** Renders the text inside a block. */
export class InlineRenderer {
  private readonly doc: Text;
  private readonly context: RenderContext;
  /** The URL of each `[label]: url` definition, by its lower-case `[label]`. */
  private readonly definitions = new Map<string, SyntaxNode | null>();

  constructor(doc: Text, root: SyntaxNode, context: RenderContext) {
    this.doc = doc;
    this.context = context;
    for (const definition of root.getChildren('LinkReference')) {
      this.definitions.set(
        this.readReferenceLabel(definition),
        definition.getChild('URL'),
      );
    }
  }

  renderContent(node: SyntaxNode, { from, to }: TextRange = node): Content {
    const content: Content = [];
    let offset = from;
    for (const child of listChildren(node)) {
      if (child.from >= from && child.to <= to) {
        content.push(
          this.doc.sliceString(offset, child.from),
          ...this.renderNode(child),
        );
        offset = child.to;
      }
    }
    return [...content, this.doc.sliceString(offset, to)];
  }

  private renderNode(node: SyntaxNode): Content {
    const source = readRange(this.doc, node);
    if (isNestedTooDeeply(node)) {
      return [source];
    }
    if (node.name in TAG_NAMES) {
      return [
        createElement(TAG_NAMES[node.name], {}, this.renderContent(node)),
      ];
    }
    switch (node.name) {
      case 'WikiLink':
      case 'Link':
      case 'Image':
      case 'URL':
        return [this.renderLink(node) ?? source];
      case 'Autolink':
        return this.renderContent(node);
      case 'Escape':
        return [source.slice(1)];
      case 'Entity':
        return [decodeEntity(source)];
      case 'HardBreak':
        return ['\n'];
      default:
        return /Mark(er)?$/.test(node.name) ? [] : [source];
    }
  }

  private renderLink(node: SyntaxNode): HTMLElement | null {
    const link =
      this.context.linkResolver.resolveNode(this.doc, node) ??
      this.resolveReference(node);
    if (link?.kind !== 'web') {
      return link && createLinkElement(link, this.context);
    }
    return createElement(
      'span',
      { class: 'web-link', ...createUrlAttributes(link.url) },
      this.renderContent(
        node,
        node.name === 'Link' ? getLabelRange(node) : node,
      ),
    );
  }

  private resolveReference(node: SyntaxNode): ResolvedLink | null {
    const urlNode = this.definitions.get(this.readReferenceLabel(node));
    return urlNode
      ? this.context.linkResolver.resolveDestination(this.doc, node, urlNode)
      : null;
  }

  /** Reads `[label]` from `[text][label]`, `[label][]`, `[label]` or `[label]: url`. */
  private readReferenceLabel(node: SyntaxNode): string {
    const labelNode = node.getChild('LinkLabel');
    const hasLabel =
      labelNode !== null && labelNode.to - labelNode.from > '[]'.length;
    return readRange(this.doc, hasLabel ? labelNode : node)
      .replace(/^!|\[\]$/g, '')
      .toLowerCase();
  }
}
