import { parseUrlLink } from '../../../models/linkSyntax';
import type { MarkdownBody } from '../../../models/objectTypes/markdownBody';

/** The one form of link that Notion writes. It leaves parentheses in a path unencoded. */
const LINK_PATTERN = /!?\[([^[\]\n]*)\]\(((?:[^\s()]|\([^\s()]*\))+)\)/g;
const HEADING_PATTERN = /^# ?(.*)\n*/;

/** What identifies the row that a page belongs to. */
export interface PageSummary {
  title: string;
  /** The `Label: value` lines that follow the heading. */
  propertyLines: string[];
}

/** A page starts with its full title. Its file name has a shortened one, without punctuation. */
export function splitHeading(
  markdown: string,
): { title: string; text: string } | null {
  const match = markdown.startsWith('##')
    ? null
    : HEADING_PATTERN.exec(markdown);
  return (
    match && { title: match[1].trim(), text: markdown.slice(match[0].length) }
  );
}

export function listPropertyLines(text: string): string[] {
  const [paragraph] = text.split('\n\n', 1);
  return paragraph.split('\n').filter(line => line.includes(': '));
}

/** Removes the lines at the start of a row's page that repeat its cells. */
export function removePropertyLines(
  pageText: string,
  labels: readonly string[],
  cells: readonly string[],
): string {
  const properties = labels
    .map((label, index) => ({ prefix: `${label}: `, value: cells[index] }))
    .filter(({ value }, index) => index > 0 && value !== '');
  const lines = pageText.split('\n');
  while (lines.length > 0) {
    const index = properties.findIndex(({ prefix }) =>
      lines[0].startsWith(prefix),
    );
    if (index === -1) {
      break;
    }
    const [{ value }] = properties.splice(index, 1);
    lines.shift();
    for (const valueLine of value.split('\n').slice(1)) {
      if (lines[0]?.trim() === valueLine.trim()) {
        lines.shift();
      }
    }
  }
  return lines.join('\n').replace(/^\n+/, '').trimEnd();
}

/** Replaces each resolved link with its label, and each stored image with its element of `imageLabels`. */
export function replaceResolvedLinks(
  { text, links, images }: MarkdownBody,
  imageLabels: readonly string[],
): string {
  return text.replace(LINK_PATTERN, (source, label: string, url: string) => {
    const { target } = parseUrlLink(url, label);
    const imageIndex = images.findIndex(image => image.target === target);
    if (imageIndex !== -1) {
      return `[${imageLabels[imageIndex]}] ${label}`.trimEnd();
    }
    return links.some(link => link.target === target) ? label : source;
  });
}
