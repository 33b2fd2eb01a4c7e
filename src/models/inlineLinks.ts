const WIKI_LINK_PATTERN = /\[\[([^[\]|#\n]+)(?:[|#][^[\]\n]*)?\]\]/g;

/** Returns the names in `[[Name]]`, `[[Name|alias]]` and `[[Name#heading]]`. */
export function listInlineLinkTargets(text: string): Set<string> {
  return new Set(
    Array.from(text.matchAll(WIKI_LINK_PATTERN), match => match[1].trim()),
  );
}
