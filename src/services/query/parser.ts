import type { ParseKeys } from 'i18next';
import {
  MAX_EXPRESSION_DEPTH,
  MAX_EXPRESSION_LENGTH,
} from '../../models/limits';
import { findNearestMatch, InvalidQueryError } from './queryErrors';
import {
  findOperator,
  isQuotedName,
  isSymbol,
  quoteName,
  quoteString,
  tokenizeQuery,
  type Operator,
  type Token,
  type TokenKind,
} from './tokenizer';

export interface ComparisonNode {
  kind: 'comparison';
  field: Token;
  operator: Operator;
  value: Token;
}

export type ConditionNode =
  | ComparisonNode
  | { kind: 'AND' | 'OR'; operands: ConditionNode[] };

export interface QueryNode {
  /** Null for `*`. */
  type: Token | null;
  condition: ConditionNode | null;
  order: { field: Token; isDescending: boolean } | null;
  limit: number | null;
}

const MAX_KEYWORD_DISTANCE = 2;
const VALUE_KINDS: TokenKind[] = ['string', 'number', 'constant'];

// Where only a field can stand, a column named "Order" or "2027" needs no quotes.
const FIELD_KINDS: TokenKind[] = ['field', 'keyword', 'constant', 'number'];

const OPERATOR_CORRECTIONS = new Map([
  ['==', '='],
  ['<>', '!='],
  ['!', '!='],
  ['=<', '<='],
  ['=>', '>='],
  ['IS', '='],
  ['LIKE', 'CONTAINS'],
]);

class Parser {
  private readonly text: string;
  private readonly tokens: Token[];
  private index = 0;
  /** The symbols that were tried at the current token. A misspelling is corrected to one of them. */
  private expectedSymbols: string[] = [];

  constructor(text: string) {
    this.text = text;
    this.tokens = tokenizeQuery(text);
  }

  parseQuery(): QueryNode {
    this.expectSymbol('SELECT', 'query.hints.select');
    const type = this.acceptSymbol('*')
      ? null
      : this.expectToken(['type'], 'query.hints.type');
    const condition = this.acceptSymbol('WHERE')
      ? this.parseCondition(0)
      : null;
    const order = this.acceptSymbol('ORDER') ? this.parseOrder() : null;
    const limit = this.acceptSymbol('LIMIT') ? this.parseLimit() : null;
    const query = { type, condition, order, limit };
    if (this.peekToken() !== undefined) {
      throw this.createError(getContinuationHint(query));
    }
    return query;
  }

  private parseCondition(depth: number): ConditionNode {
    return this.parseGroup('OR', () =>
      this.parseGroup('AND', () => this.parseOperand(depth)),
    );
  }

  private parseGroup(
    kind: 'AND' | 'OR',
    parseOperand: () => ConditionNode,
  ): ConditionNode {
    const operands = [parseOperand()];
    while (this.acceptSymbol(kind)) {
      operands.push(parseOperand());
    }
    return operands.length === 1 ? operands[0] : { kind, operands };
  }

  private parseOperand(depth: number): ConditionNode {
    if (!this.acceptSymbol('(')) {
      return this.parseComparison();
    }
    if (depth === MAX_EXPRESSION_DEPTH) {
      throw new InvalidQueryError(this.text, this.tokens[this.index - 1], {
        messageKey: 'query.errors.tooDeep',
        hintKey: 'query.hints.depth',
        messageValues: { limit: MAX_EXPRESSION_DEPTH },
      });
    }
    const condition = this.parseCondition(depth + 1);
    this.expectSymbol(')', 'query.hints.closingBracket');
    return condition;
  }

  private parseComparison(): ComparisonNode {
    const operator = findOperator(this.tokens.at(this.index + 1));
    const field = this.expectToken(
      operator ? FIELD_KINDS : ['field'],
      'query.hints.field',
    );
    if (operator === undefined) {
      const typedText = this.peekToken()?.text.toUpperCase() ?? '';
      this.expectedSymbols = ['CONTAINS'];
      throw this.createError(
        'query.hints.operator',
        OPERATOR_CORRECTIONS.get(typedText),
      );
    }
    this.skipToken();
    return { kind: 'comparison', field, operator, value: this.parseValue() };
  }

  private parseValue(): Token {
    const token = this.peekToken();
    if (token?.kind === 'field') {
      throw this.createError('query.hints.quotes', quoteString(token.value));
    }
    return this.expectToken(VALUE_KINDS, 'query.hints.value');
  }

  private parseOrder(): QueryNode['order'] {
    this.expectSymbol('BY', 'query.hints.by');
    const field = this.expectToken(FIELD_KINDS, 'query.hints.field');
    const isDescending = !this.acceptSymbol('ASC') && this.acceptSymbol('DESC');
    return { field, isDescending };
  }

  private parseLimit(): number {
    const digits = this.peekToken()?.text ?? '';
    if (!/^\d+$/.test(digits)) {
      throw this.createError('query.hints.limit');
    }
    this.skipToken();
    return Number(digits);
  }

  private peekToken(): Token | undefined {
    return this.tokens.at(this.index);
  }

  private skipToken(): void {
    this.index += 1;
    this.expectedSymbols = [];
  }

  private acceptSymbol(symbol: string): boolean {
    if (!isSymbol(this.peekToken(), symbol)) {
      this.expectedSymbols.push(symbol);
      return false;
    }
    this.skipToken();
    return true;
  }

  private expectSymbol(symbol: string, hintKey: ParseKeys): void {
    if (!this.acceptSymbol(symbol)) {
      throw this.createError(hintKey);
    }
  }

  private expectToken(kinds: readonly TokenKind[], hintKey: ParseKeys): Token {
    const token = this.peekToken();
    if (token === undefined || !kinds.includes(token.kind)) {
      throw this.createError(hintKey);
    }
    if (token.isUnclosed) {
      const addQuotes = token.kind === 'string' ? quoteString : quoteName;
      throw new InvalidQueryError(this.text, token, {
        messageKey: 'query.errors.unclosedQuote',
        hintKey: 'query.hints.closingQuote',
        replacement: addQuotes(token.value),
      });
    }
    this.skipToken();
    return token;
  }

  private createError(
    hintKey: ParseKeys,
    replacement?: string,
  ): InvalidQueryError {
    const token = this.peekToken();
    if (token === undefined) {
      const span = { start: this.text.length, end: this.text.length };
      return new InvalidQueryError(this.text, span, {
        messageKey: 'query.errors.incomplete',
        hintKey,
      });
    }
    const isWord = token.kind === 'field' && !isQuotedName(token);
    return new InvalidQueryError(this.text, token, {
      messageKey: isWord
        ? 'query.errors.unknownWord'
        : 'query.errors.unexpected',
      hintKey,
      replacement: replacement ?? this.findIntendedKeyword(token),
    });
  }

  private findIntendedKeyword({ text }: Token): string | undefined {
    // Any two-letter word is two edits from OR.
    const maxDistance = Math.min(MAX_KEYWORD_DISTANCE, text.length - 1);
    return findNearestMatch(text, this.expectedSymbols, maxDistance);
  }
}

function getContinuationHint(query: QueryNode): ParseKeys {
  if (query.limit !== null) {
    return 'query.hints.afterLimit';
  }
  if (query.order !== null) {
    return 'query.hints.afterOrder';
  }
  return query.condition === null
    ? 'query.hints.afterType'
    : 'query.hints.afterCondition';
}

function assertQueryLength(text: string): void {
  // A character has at most two code units.
  const allowedText = Array.from(text.slice(0, MAX_EXPRESSION_LENGTH * 2))
    .slice(0, MAX_EXPRESSION_LENGTH)
    .join('');
  if (allowedText.length < text.length) {
    const span = { start: allowedText.length, end: text.length };
    throw new InvalidQueryError(text, span, {
      messageKey: 'query.errors.tooLong',
      hintKey: 'query.hints.length',
      messageValues: { limit: MAX_EXPRESSION_LENGTH },
    });
  }
}

/** Checks the syntax only, not the names. Throws `InvalidQueryError`. */
export function parseQuery(text: string): QueryNode {
  assertQueryLength(text);
  return new Parser(text).parseQuery();
}
