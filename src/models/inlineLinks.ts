import {
  parseUrlLink,
  parseWikiLink,
  WIKI_LINK,
  type InlineLink,
} from './linkSyntax';
import { escapeCode } from './markdownCode';

export type { InlineLink };

// Each repetition stops at its next opening delimiter, so a scan takes linear time.
const ESCAPE = /\\./;
const URL_LINK =
  /!?\[((?:[^[\]\\]|\\.|\[[^[\]\n]*\]){0,999})\]\((<[^<>\n]*>[^()\n]*|[^()\n]*(?:\([^()\n]*\)[^()\n]*){0,9})\)/;
const LINK_DEFINITION =
  /^ {0,3}\[(?!\^)[^[\]\n]+\]: *(<[^<>\n]*>|[^\s[]\S*)(?: +".*")? *$/;
const HTML_IMAGE = /<img\s(?=[^<>]*>)[^<>]*?\bsrc=["']([^"'<>]*)["'][^<>]*>/;
/** Its groups are a wiki link's content, a label, its URL, a definition's URL and an image's URL. */
export const LINK_PATTERN = new RegExp(
  [ESCAPE, WIKI_LINK, URL_LINK, LINK_DEFINITION, HTML_IMAGE]
    .map(pattern => pattern.source)
    .join('|'),
  'gm',
);

/** Replaces each link in the output of `escapeCode` with the result of `getReplacement`. */
export function replaceInlineLinks(
  escapedText: string,
  getReplacement: (link: InlineLink) => string,
): string {
  // Every link has one of these, and searching for them is many times faster than the pattern.
  if (!escapedText.includes('[') && !escapedText.includes('<img')) {
    return escapedText;
  }
  return escapedText.replace(
    LINK_PATTERN,
    (
      match,
      wikiContent?: string,
      label?: string,
      linkUrl?: string,
      definitionUrl?: string,
      imageUrl?: string,
    ) => {
      if (wikiContent !== undefined) {
        return getReplacement(
          parseWikiLink(wikiContent, match.startsWith('!')),
        );
      }
      const destination = linkUrl ?? definitionUrl ?? imageUrl;
      if (destination === undefined) {
        return match;
      }
      // A label may hold an image.
      const plainLabel = replaceInlineLinks(label ?? '', getReplacement);
      return getReplacement(parseUrlLink(destination, plainLabel));
    },
  );
}

/** Returns the links outside code that have a target. */
export function listInlineLinks(markdown: string): InlineLink[] {
  const links: InlineLink[] = [];
  replaceInlineLinks(escapeCode(markdown), link => {
    links.push(link);
    return link.label;
  });
  return links.filter(link => link.target !== '');
}

/** Returns the link when `text` is one link and nothing else. */
export function parseSingleLink(text: string): InlineLink | null {
  const links = listInlineLinks(text);
  const isSingleLink =
    links.length === 1 && replaceInlineLinks(text, () => '').trim() === '';
  return isSingleLink ? links[0] : null;
}
