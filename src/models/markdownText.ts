import { replaceInlineLinks } from './inlineLinks';
import { unescapeMarks } from './linkSyntax';
import { escapeCode } from './markdownCode';

// A horizontal rule, a heading's underline or a table's delimiter row.
const RULE_PATTERN = /^[-=*_|: \t]+$/gm;
// The markers of quotations, bullets, tasks, callouts and headings.
const BLOCK_MARKER_PATTERN =
  /^(?:[ \t]*(?:>|[-*+] |\[[ xX]\] |\[![\w-]+\][-+]?|#{1,6} )){1,9}[ \t]*/gm;
const ADJACENT_LINK_PATTERN = /(\]\]|\))(?=!?\[)/g;
const TABLE_ROW_PATTERN = /^\|.*/gm;
const CELL_SEPARATOR_PATTERN = /(?<!\\)\|/g;
const HTML_TAG_PATTERN = /(?<!\\)<\/?[a-z][a-z\d]*(?: [\w-]+=[^<>\n]*| ?\/)?>/g;

// `\B` retains the asterisks inside a word, as in 2*3*4, whose parts must stay separate words.
const ASTERISK_PATTERN = /\B(?<!\\)(\*{1,3})([^*\s][^*\n]*)(?<![\s\\])\1/g;
// The asterisk pattern runs twice, for italic text inside bold text.
const EMPHASIS_RULES = [
  { mark: '*', pattern: ASTERISK_PATTERN },
  { mark: '*', pattern: ASTERISK_PATTERN },
  {
    mark: '_',
    pattern: /(?<![^\s("'“‘])(_{1,3})([^_\s][^_\n]*)(?<![\s\\])\1(?!\w)/g,
  },
  { mark: '~~', pattern: /(~~)([^~\s][^~\n]*)(?<!\s)\1/g },
  { mark: '==', pattern: /(==)([^=\s][^=\n]*)(?<!\s)\1/g },
];

interface MarkdownText {
  visibleText: string;
  /** The link targets that `visibleText` does not show, such as the name behind an alias. */
  linkTargets: string[];
}

/** Removes the marks from Markdown. It runs on every save, so each pattern takes linear time. */
export function extractMarkdownText(markdown: string): MarkdownText {
  const linkTargets: string[] = [];
  const source = escapeCode(markdown).replace(ADJACENT_LINK_PATTERN, '$1 ');
  const unlinkedText = replaceInlineLinks(source, link => {
    if (!link.label.includes(link.target)) {
      linkTargets.push(link.target);
    }
    return link.label;
  });
  let text = unlinkedText
    .replace(RULE_PATTERN, '')
    .replace(BLOCK_MARKER_PATTERN, '')
    .replace(TABLE_ROW_PATTERN, row => row.replace(CELL_SEPARATOR_PATTERN, ' '))
    .replace(HTML_TAG_PATTERN, ' ');
  for (const { mark, pattern } of EMPHASIS_RULES) {
    // Searching for the mark is many times faster than trying the pattern at each offset.
    if (text.includes(mark)) {
      text = text.replace(pattern, '$2');
    }
  }
  return { visibleText: unescapeMarks(text), linkTargets };
}
