import { findOperator, isSymbol, OPERATORS, type Token } from './tokenizer';

/** What the grammar allows after the first tokens of a query. */
export type Expectation =
  | { kind: 'symbol'; symbols: readonly string[] }
  | { kind: 'type' | 'field' }
  | { kind: 'value'; field: Token };

function expectSymbols(...symbols: string[]): Expectation {
  return { kind: 'symbol', symbols };
}

function countSymbols(tokens: readonly Token[], symbol: string): number {
  return tokens.filter(token => isSymbol(token, symbol)).length;
}

/** Looks only at the last tokens, so a mistake earlier in the query does not stop suggestions. */
export function getExpectation(tokens: readonly Token[]): Expectation {
  const lastToken = tokens.at(-1);
  const previousToken = tokens.at(-2);
  if (lastToken === undefined) {
    return expectSymbols('SELECT');
  }
  if (isSymbol(previousToken, 'SELECT')) {
    return expectSymbols('WHERE', 'ORDER BY', 'LIMIT');
  }
  if (isSymbol(previousToken, 'BY')) {
    return expectSymbols('ASC', 'DESC', 'LIMIT');
  }
  if (previousToken && findOperator(lastToken)) {
    return { kind: 'value', field: previousToken };
  }
  if (findOperator(previousToken) || isSymbol(lastToken, ')')) {
    return countSymbols(tokens, '(') > countSymbols(tokens, ')')
      ? expectSymbols('AND', 'OR', ')')
      : expectSymbols('AND', 'OR', 'ORDER BY', 'LIMIT');
  }
  switch (lastToken.text.toUpperCase()) {
    case 'SELECT':
      return { kind: 'type' };
    case 'WHERE':
    case 'AND':
    case 'OR':
    case 'BY':
    case '(':
      return { kind: 'field' };
    case 'ORDER':
      return expectSymbols('BY');
    case 'ASC':
    case 'DESC':
      return expectSymbols('LIMIT');
    case 'LIMIT':
      return expectSymbols('5', '10', '50');
    default:
      return ['WHERE', 'AND', 'OR', '('].some(symbol =>
        isSymbol(previousToken, symbol),
      )
        ? expectSymbols(...OPERATORS)
        : expectSymbols();
  }
}
