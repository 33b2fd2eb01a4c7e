// No pattern can scan past its own opening marker, so each runs in linear time.
const FENCE_OR_RULE_PATTERN = /^(?:```\w*|~~~\w*|[-*_=|: ]{3,})$/gm;
const BLOCK_MARKER_PATTERN =
  /^[ \t]*(?:> ?)*(?:#{1,6} |[-*+] (?:\[[ xX]\] )?)?/gm;
const ADJACENT_LINK_PATTERN = /(\]\]|\))(?=!?\[)/g;
const WIKI_LINK_PATTERN = /!?\[\[(?:([^[\]|\n]*)\|)?([^[\]|\n]*)\]\]/g;
const LINK_PATTERN = /!?\[([^[\]\n]*)\]\(([^()\n]*)\)/g;
// `\B` retains the markers inside a word, as in 2*3*4, whose parts must stay separate words.
const INLINE_STYLE_PATTERN = /\B(\*{1,3}|~~|==|`)([^\s*~=`][^\n*~=`]*)\1/g;

interface MarkdownText {
  visibleText: string;
  /** The addresses and names that link labels hide. */
  linkTargets: string[];
}

/** Removes the common markers for excerpts and snippets. It runs on every save, so it does not parse the document. */
export function extractMarkdownText(source: string): MarkdownText {
  const linkTargets: string[] = [];

  function replaceLink(label: string, target: string | undefined): string {
    if (target) {
      linkTargets.push(target);
    }
    return label;
  }

  const visibleText = source
    .replace(FENCE_OR_RULE_PATTERN, '')
    .replace(BLOCK_MARKER_PATTERN, '')
    .replace(ADJACENT_LINK_PATTERN, '$1 ')
    .replace(WIKI_LINK_PATTERN, (_link, target, label) =>
      replaceLink(label, target),
    )
    .replace(LINK_PATTERN, (_link, label, target) => replaceLink(label, target))
    .replace(INLINE_STYLE_PATTERN, '$2');
  return { visibleText, linkTargets };
}
