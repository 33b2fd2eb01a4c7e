import { foldText } from '../../models/text';

export type TokenKind =
  | 'number'
  | 'text'
  | 'boolean'
  | 'function'
  | 'column'
  | 'symbol'
  | 'space'
  | 'invalid';

export interface Token {
  kind: TokenKind;
  /** As it is spelt in the formula. */
  text: string;
  offset: number;
}

// The first pattern that matches wins. Phone keyboards type curly quotes.
const TOKEN_PATTERNS: [TokenKind, RegExp][] = [
  ['space', /\s+/y],
  ['number', /(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?/iy],
  ['text', /["“”](?:[^"“”]|["“”]{2})*["“”]/y],
  ['function', /[a-z][a-z\d]*(?=\s*\()/iy],
  ['column', /\[(?:[^\]]|\]\])*\]|[\p{L}_][\p{L}\p{M}\p{N}_]*/uy],
  ['symbol', /<=|>=|<>|!=|[-+*/^&%=<>(),;]/y],
];
const BOOLEAN_PATTERN = /^(?:true|false)$/i;

function readToken(formula: string, offset: number): Token {
  for (const [kind, pattern] of TOKEN_PATTERNS) {
    pattern.lastIndex = offset;
    const text = pattern.exec(formula)?.[0];
    if (text !== undefined) {
      return {
        kind: BOOLEAN_PATTERN.test(text) ? 'boolean' : kind,
        text,
        offset,
      };
    }
  }
  return { kind: 'invalid', text: formula.slice(offset), offset };
}

/** Never fails: the texts of the tokens join to `formula`. */
export function tokenizeFormula(formula: string): Token[] {
  const tokens: Token[] = [];
  let offset = 0;
  while (offset < formula.length) {
    const token = readToken(formula, offset);
    tokens.push(token);
    offset += token.text.length;
  }
  return tokens;
}

export function getColumnLabel({ text }: Token): string {
  return text.startsWith('[')
    ? text.slice(1, -1).replaceAll(']]', ']').trim()
    : text;
}

/** Returns `label` as a formula spells it. */
export function formatColumnReference(label: string): string {
  const { kind, text } = readToken(label, 0);
  const isBare = kind === 'column' && text === label && !label.startsWith('[');
  return isBare ? label : `[${label.replaceAll(']', ']]')}]`;
}

export function renameColumnReferences(
  formula: string,
  previousLabel: string,
  nextLabel: string,
): string {
  return tokenizeFormula(formula)
    .map(token =>
      token.kind === 'column' &&
      foldText(getColumnLabel(token)) === foldText(previousLabel)
        ? formatColumnReference(nextLabel)
        : token.text,
    )
    .join('');
}
