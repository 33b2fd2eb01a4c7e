import { escapeCode, unescapeMarks } from './markdownCode';

/** A link, an embed or an image in Markdown text. */
export interface InlineLink {
  syntax: 'wiki' | 'url';
  /** The name, decoded path or address, without its `#heading`. Empty for a link within the text. */
  target: string;
  /** The Markdown that a reader sees in place of the link. */
  label: string;
}

// Each repetition stops at its next opening delimiter, so a scan takes linear time.
const ESCAPE = /\\./;
const WIKI_LINK = /!?\[\[([^[\]\n]+)\]\](?!\(http)/;
const URL_LINK =
  /!?\[((?:[^[\]\\]|\\.|\[[^[\]\n]*\]){0,999})\]\((<[^<>\n]*>[^()\n]*|[^()\n]*(?:\([^()\n]*\)[^()\n]*){0,9})\)/;
const LINK_DEFINITION =
  /^ {0,3}\[(?!\^)[^[\]\n]+\]: *(<[^<>\n]*>|[^\s[]\S*)(?: +".*")? *$/;
const HTML_IMAGE = /<img\s(?=[^<>]*>)[^<>]*?\bsrc=["']([^"'<>]*)["'][^<>]*>/;
const LINK_PATTERN = new RegExp(
  [ESCAPE, WIKI_LINK, URL_LINK, LINK_DEFINITION, HTML_IMAGE]
    .map(pattern => pattern.source)
    .join('|'),
  'gm',
);

const FILE_EXTENSION_PATTERN = /\.[a-z][a-z\d]{1,5}$/i;

function parseWikiLink(content: string, isEmbed: boolean): InlineLink {
  // In a table the pipe is escaped.
  const [reference, ...aliasParts] = content.split(/\\?\|/);
  const target = reference.split('#')[0].trim();
  const label = aliasParts.join(' ') || reference.replace(/#\^?/g, ' ');
  const isAttachment = isEmbed && FILE_EXTENSION_PATTERN.test(target);
  return { syntax: 'wiki', target, label: isAttachment ? '' : label.trim() };
}

function decodePath(path: string): string {
  try {
    return decodeURIComponent(path);
  } catch {
    // A path such as "100%.md" is not percent-encoded.
    return path;
  }
}

/** `destination` is a URL, optionally in angle brackets and followed by a quoted title. */
function parseUrlLink(destination: string, label: string): InlineLink {
  const url =
    /^<([^>]*)>/.exec(destination)?.[1] ?? destination.split(/\s["']/)[0];
  const target = decodePath(unescapeMarks(url).split('#')[0].trim());
  return { syntax: 'url', target, label };
}

/** Replaces each link in the output of `escapeCode` with the result of `getReplacement`. */
export function replaceInlineLinks(
  escapedText: string,
  getReplacement: (link: InlineLink) => string,
): string {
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
