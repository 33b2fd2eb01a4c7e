// The editor page imports this file, so its patterns avoid lookbehind, which Safari 15 lacks.

/** A link, an embed or an image in Markdown text. */
export interface InlineLink {
  syntax: 'wiki' | 'url';
  /** The name, decoded path or address, without its `#heading`. Empty for a link within the text. */
  target: string;
  /** The Markdown that a reader sees in place of the link. */
  label: string;
}

export const WIKI_LINK = /!?\[\[([^[\]\n]+)\]\](?!\(http)/;

// In a table the pipe is escaped.
const ALIAS_SEPARATOR_PATTERN = /\\?\|/;
const FILE_EXTENSION_PATTERN = /\.[a-z][a-z\d]{1,5}$/i;

/** Removes the backslash before each escaped ASCII punctuation character. */
export function unescapeMarks(markdown: string): string {
  return markdown.replace(/\\([!-/:-@[-`{-~])/g, '$1');
}

export function parseWikiLink(content: string, isEmbed: boolean): InlineLink {
  const [reference, ...aliasParts] = content.split(ALIAS_SEPARATOR_PATTERN);
  const target = reference.split('#')[0].trim();
  const label = aliasParts.join(' ') || reference.replace(/#\^?/g, ' ');
  const isAttachment = isEmbed && FILE_EXTENSION_PATTERN.test(target);
  return { syntax: 'wiki', target, label: isAttachment ? '' : label.trim() };
}

/** Returns the link's alias, or else its target's current `title` and its heading. */
export function formatWikiLabel(content: string, title?: string): string {
  const [reference, ...aliasParts] = content.split(ALIAS_SEPARATOR_PATTERN);
  const [name, ...headings] = reference.split(/#\^?/);
  return (
    aliasParts.join(' ').trim() ||
    [title ?? name.trim(), ...headings].filter(Boolean).join(' › ')
  );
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
export function parseDestination(destination: string): string {
  return unescapeMarks(
    /^<([^>]*)>/.exec(destination)?.[1] ?? destination.split(/\s["']/)[0],
  );
}

export function parseUrlLink(destination: string, label: string): InlineLink {
  const target = decodePath(parseDestination(destination).split('#')[0].trim());
  return { syntax: 'url', target, label };
}
