import { Marked, type MarkedToken, type Token, type Tokens } from 'marked';
import { formatWikiLabel, WIKI_LINK } from '../../models/linkSyntax';

type SpanFormat = 'bold' | 'italic' | 'strikethrough' | 'code' | 'link';

interface TextSpan {
  text: string;
  formats: SpanFormat[];
}

/** A paragraph, heading, list item or table row. */
export interface TextBlock {
  spans: TextSpan[];
  /** A number is the position in a numbered list. */
  marker?: 'bullet' | 'open' | 'done' | number;
  isQuoted?: boolean;
}

const FORMATS_BY_TOKEN_TYPE: Record<string, SpanFormat | undefined> = {
  heading: 'bold',
  strong: 'bold',
  em: 'italic',
  del: 'strikethrough',
  code: 'code',
  codespan: 'code',
  link: 'link',
  wikiLink: 'link',
};
const CELL_SEPARATOR: TextSpan = { text: ' · ', formats: [] };

const parser = new Marked({
  extensions: [
    {
      name: 'wikiLink',
      level: 'inline',
      tokenizer(source) {
        const match = WIKI_LINK.exec(source);
        return match?.index === 0
          ? { type: 'wikiLink', raw: match[0], text: formatWikiLabel(match[1]) }
          : undefined;
      },
    },
  ],
});

function listSpans(
  token: Tokens.Generic,
  outerFormats: SpanFormat[],
): TextSpan[] {
  const formats = outerFormats.concat(FORMATS_BY_TOKEN_TYPE[token.type] ?? []);
  if (token.tokens) {
    return token.tokens.flatMap(child => listSpans(child, formats));
  }
  return token.text ? [{ text: token.text, formats }] : [];
}

function getMarker(list: Tokens.List, index: number): TextBlock['marker'] {
  const { task, checked } = list.items[index];
  if (task) {
    return checked ? 'done' : 'open';
  }
  return list.ordered ? Number(list.start) + index : 'bullet';
}

function convertRow(cells: Tokens.TableCell[]): TextBlock {
  const spans = cells.flatMap(cell => [
    CELL_SEPARATOR,
    ...cell.tokens.flatMap(token => listSpans(token, [])),
  ]);
  return { spans: spans.slice(1) };
}

function convertTokens(tokens: Token[]): TextBlock[] {
  return (tokens as MarkedToken[]).flatMap((token): TextBlock[] => {
    switch (token.type) {
      case 'blockquote':
        return convertTokens(token.tokens).map(block => ({
          ...block,
          isQuoted: true,
        }));
      case 'list':
        return token.items.flatMap((item, index) => {
          const [first, ...rest] = convertTokens(item.tokens);
          return first
            ? [{ ...first, marker: getMarker(token, index) }, ...rest]
            : [];
        });
      case 'table':
        return [token.header, ...token.rows].map(convertRow);
      default: {
        const spans = listSpans(token, []);
        return spans.length > 0 ? [{ spans }] : [];
      }
    }
  });
}

/** Flattens Markdown into formatted blocks that native text views can show. */
export function listTextBlocks(markdown: string): TextBlock[] {
  return convertTokens(parser.lexer(markdown));
}
