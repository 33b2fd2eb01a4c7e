import type { Text } from '@codemirror/state';
import type { SyntaxNode } from '@lezer/common';
import {
  formatWikiLabel,
  parseDestination,
  parseUrlLink,
  parseWikiLink,
  unescapeMarks,
} from '../../models/linkSyntax';
import {
  OPENABLE_URL_PATTERN,
  type LinkBinding,
  type PageOptions,
} from './protocol';
import { listAncestors, readRange, type TextRange } from './syntax';

export interface ObjectLink {
  kind: 'object';
  target: string;
  label: string;
  /** Absent when the name is not bound to an object. */
  binding?: LinkBinding;
}

/** An image with neither `assetKey` nor `url` names a file that was not imported. */
export interface ImageLink {
  kind: 'image';
  label: string;
  assetKey?: string;
  url?: string;
}

interface WebLink {
  kind: 'web';
  url: string;
}

export type ResolvedLink = ObjectLink | ImageLink | WebLink;

export class LinkResolver {
  private readonly bindings: Map<string, LinkBinding>;
  private readonly assetKeys: Map<string, string>;

  constructor({ links, images }: Pick<PageOptions, 'links' | 'images'>) {
    this.bindings = new Map(links.map(link => [link.target, link]));
    this.assetKeys = new Map(
      images.map(image => [image.target, image.assetKey]),
    );
  }

  /** Returns null when the node leads to nothing that can be shown or opened. */
  resolveNode(doc: Text, node: SyntaxNode): ResolvedLink | null {
    if (node.name === 'WikiLink') {
      return this.resolveWikiLink(readRange(doc, node));
    }
    if (node.name === 'URL') {
      // An address in a link's label must not replace the link's destination.
      const isInLink = listAncestors(node).some(({ name }) => name === 'Link');
      return isInLink ? null : resolveBareUrl(readRange(doc, node));
    }
    const labelEnd = getLabelRange(node).to;
    const urlNode = node.getChildren('URL').find(({ from }) => from > labelEnd);
    return urlNode ? this.resolveDestination(doc, node, urlNode) : null;
  }

  /** `node` is a link or an image. `urlNode` is its own URL, or that of its definition. */
  resolveDestination(
    doc: Text,
    node: SyntaxNode,
    urlNode: SyntaxNode,
  ): ResolvedLink | null {
    const destination = readRange(doc, urlNode);
    const label = unescapeMarks(readRange(doc, getLabelRange(node)));
    const { target } = parseUrlLink(destination, label);
    const binding = this.bindings.get(target);
    const assetKey = this.assetKeys.get(target);
    const webLink = createWebLink(parseDestination(destination));

    if (binding) {
      return {
        kind: 'object',
        target,
        binding,
        label: label || binding.object?.title || target,
      };
    }
    if (assetKey !== undefined || node.name === 'Image') {
      return { kind: 'image', label, assetKey, url: webLink?.url };
    }
    return webLink;
  }

  private resolveWikiLink(source: string): ResolvedLink | null {
    const isEmbed = source.startsWith('!');
    const content = source.slice(isEmbed ? 3 : 2, -2);
    const { target, label } = parseWikiLink(content, isEmbed);
    const binding = this.bindings.get(target);
    const assetKey = this.assetKeys.get(target);
    const isAttachment = label === '' && !binding;

    if (target === '') {
      return null;
    }
    if (assetKey !== undefined || isAttachment) {
      return { kind: 'image', label: target, assetKey };
    }
    return {
      kind: 'object',
      target,
      binding,
      label: formatWikiLabel(content, binding?.object?.title),
    };
  }
}

/** The range between the brackets of a link or an image. */
export function getLabelRange(node: SyntaxNode): TextRange {
  const [openingMark, closingMark] = node.getChildren('LinkMark');
  return { from: openingMark.to, to: closingMark.from };
}

function createWebLink(url: string): WebLink | null {
  return OPENABLE_URL_PATTERN.test(url) ? { kind: 'web', url } : null;
}

/** The parser accepts two forms without a scheme: `www.` addresses and e-mail addresses. */
function resolveBareUrl(text: string): WebLink | null {
  if (text.startsWith('www.')) {
    return createWebLink(`https://${text}`);
  }
  return createWebLink(/^[^:/]+@/.test(text) ? `mailto:${text}` : text);
}
