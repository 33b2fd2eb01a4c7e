const KEYWORDS = [
  'SELECT',
  'WHERE',
  'AND',
  'OR',
  'ORDER',
  'BY',
  'ASC',
  'DESC',
  'LIMIT',
  'CONTAINS',
];

export const OPERATORS = ['=', '!=', '<', '>', '<=', '>=', 'CONTAINS'] as const;

export type Operator = (typeof OPERATORS)[number];

export type TokenKind =
  | 'keyword'
  | 'type'
  | 'field'
  | 'operator'
  | 'string'
  | 'number'
  /** `true`, `false`, or `today` with its offset. */
  | 'constant'
  | 'punctuation'
  | 'invalid';

/** Offsets in UTF-16 code units, as `String.prototype.slice` takes them. */
export interface Span {
  start: number;
  end: number;
}

export interface Token extends Span {
  kind: TokenKind;
  /** The token as it was typed. */
  text: string;
  /** Without quotes. A keyword is in upper case, a constant in lower case. */
  value: string;
  /** Set when the closing quote is missing. */
  isUnclosed?: boolean;
}

type TokenContent = Omit<Token, keyof Span>;

// A doubled quote is an escape. A curly apostrophe inside a word, as in ‘Mum’s’, needs none.
const STRING_PATTERN =
  /['‘’]((?:[^'‘’]+|['‘’]{2}|(?<=\p{L})’(?=\p{L}))*)(['‘’])?/uy;
const QUOTED_NAME_PATTERN = /["“”]((?:[^"“”]+|["“”]{2})*)(["“”])?/y;
const CONSTANT_PATTERN =
  /(?:true|false|today(?:\s*[+-]\s*\d+)?)(?![\p{L}\p{M}\p{N}_-])/iuy;
const NUMBER_PATTERN = /-?(?:\d+(?:\.\d+)?|\.\d+)(?![\p{L}\p{M}\p{N}_.-])/uy;
const WORD_PATTERN = /[\p{L}\p{N}_][\p{L}\p{M}\p{N}_.-]*/uy;
const OPERATOR_PATTERN = /[=!<>]+/y;
const PUNCTUATION = ['(', ')', '*'];

function readToken(
  text: string,
  start: number,
  nameKind: TokenKind,
): TokenContent {
  function matchPattern(pattern: RegExp): RegExpExecArray | null {
    pattern.lastIndex = start;
    return pattern.exec(text);
  }

  const string = matchPattern(STRING_PATTERN);
  if (string) {
    const value = string[1].replace(/['‘’]{2}/g, "'");
    return { kind: 'string', text: string[0], value, isUnclosed: !string[2] };
  }
  const name = matchPattern(QUOTED_NAME_PATTERN);
  if (name) {
    const value = name[1].replace(/["“”]{2}/g, '"');
    return { kind: nameKind, text: name[0], value, isUnclosed: !name[2] };
  }
  const constant = matchPattern(CONSTANT_PATTERN)?.[0];
  if (constant) {
    const value = constant.replace(/\s/g, '').toLowerCase();
    return { kind: 'constant', text: constant, value };
  }
  const number = matchPattern(NUMBER_PATTERN)?.[0];
  if (number) {
    return { kind: 'number', text: number, value: number };
  }
  const word = matchPattern(WORD_PATTERN)?.[0];
  if (word) {
    return KEYWORDS.includes(word.toUpperCase())
      ? { kind: 'keyword', text: word, value: word.toUpperCase() }
      : { kind: nameKind, text: word, value: word };
  }
  const operator = matchPattern(OPERATOR_PATTERN)?.[0];
  if (operator) {
    return { kind: 'operator', text: operator, value: operator };
  }
  const [character] = Array.from(text.slice(start, start + 2));
  const kind = PUNCTUATION.includes(character) ? 'punctuation' : 'invalid';
  return { kind, text: character, value: character };
}

/** Never throws. The tokens cover all of `text` except the white space between them. */
export function tokenizeQuery(text: string): Token[] {
  const tokens: Token[] = [];
  let start = 0;
  while (start < text.length) {
    if (/\s/.test(text[start])) {
      start += 1;
      continue;
    }
    const nameKind = isSymbol(tokens.at(-1), 'SELECT') ? 'type' : 'field';
    const content = readToken(text, start, nameKind);
    const end = start + content.text.length;
    // A spread would dominate the time for a long run of one-character tokens.
    tokens.push(Object.assign(content, { start, end }));
    start = end;
  }
  return tokens;
}

/** Whether `token` is the keyword, operator or punctuation `symbol`, not a quoted copy of it. */
export function isSymbol(token: Token | undefined, symbol: string): boolean {
  return token?.text.toUpperCase() === symbol;
}

export function findOperator(token: Token | undefined): Operator | undefined {
  return OPERATORS.find(operator => isSymbol(token, operator));
}

export function isQuotedName(token: Token): boolean {
  return /^["“”]/.test(token.text);
}

export function quoteString(value: string): string {
  return `'${value.replace(/['‘’]/g, "''")}'`;
}

export function quoteName(name: string): string {
  return `"${name.replace(/["“”]/g, '""')}"`;
}

/** Returns `name` as a query spells it: in double quotes unless it is one plain word. */
export function formatName(name: string): string {
  const token = tokenizeQuery(name).at(0);
  return token?.kind === 'field' && token.value === name
    ? name
    : quoteName(name);
}
