import {
  MAX_EXPRESSION_DEPTH,
  MAX_EXPRESSION_LENGTH,
} from '../../models/limits';
import { countCharacters, createExcerpt } from '../../models/text';
import { InvalidFormulaError } from './formulaErrors';
import { acceptsArgumentCount, type FunctionDefinition } from './functionCalls';
import { FUNCTIONS } from './functions';
import { OPERATOR_LEVELS, type Operator } from './operators';
import { getColumnLabel, tokenizeFormula, type Token } from './tokenizer';
import { createNumberValue, type FormulaValue } from './values';

interface OperationStep {
  operator: Operator;
  operand: FormulaNode;
}

/** A run of operators of one precedence is a flat list, so only parentheses deepen the tree. */
export type FormulaNode =
  | { kind: 'constant'; value: FormulaValue }
  | { kind: 'column'; columnId: string }
  | { kind: 'call'; definition: FunctionDefinition; operands: FormulaNode[] }
  | { kind: 'operation'; first: FormulaNode; steps: OperationStep[] };

export interface ParsedFormula {
  root: FormulaNode;
  columnIds: Set<string>;
  usesToday: boolean;
}

type ColumnResolver = (label: string) => string | undefined;

class FormulaParser {
  private readonly tokens: Token[];
  private readonly findColumnId: ColumnResolver;
  private readonly columnIds = new Set<string>();
  private usesToday = false;
  private index = 0;
  private depth = 0;

  constructor(formula: string, findColumnId: ColumnResolver) {
    this.tokens = tokenizeFormula(formula).filter(
      ({ kind }) => kind !== 'space',
    );
    this.findColumnId = findColumnId;
  }

  parseFormula(): ParsedFormula {
    this.acceptSymbol('=');
    const root = this.parseOperation();
    if (this.index < this.tokens.length) {
      throw createTokenError(this.tokens[this.index]);
    }
    return { root, columnIds: this.columnIds, usesToday: this.usesToday };
  }

  private parseOperation(level = 0): FormulaNode {
    if (level === OPERATOR_LEVELS.length) {
      return this.parseScaledOperand();
    }
    const operators: readonly Operator[] = OPERATOR_LEVELS[level];
    const first = this.parseOperation(level + 1);
    const steps: OperationStep[] = [];
    let operator = this.acceptSymbol(...operators);
    while (operator !== undefined) {
      steps.push({ operator, operand: this.parseOperation(level + 1) });
      operator = this.acceptSymbol(...operators);
    }
    return steps.length === 0 ? first : { kind: 'operation', first, steps };
  }

  /** Leading signs and a trailing percent sign become one multiplication. */
  private parseScaledOperand(): FormulaNode {
    let factor = 1;
    let sign = this.acceptSymbol('+', '-');
    while (sign !== undefined) {
      factor *= sign === '-' ? -1 : 1;
      sign = this.acceptSymbol('+', '-');
    }
    const first = this.parseOperand();
    if (this.acceptSymbol('%')) {
      factor /= 100;
    }
    const operand: FormulaNode = { kind: 'constant', value: factor };
    return factor === 1
      ? first
      : { kind: 'operation', first, steps: [{ operator: '*', operand }] };
  }

  private parseOperand(): FormulaNode {
    const token = this.tokens.at(this.index);
    if (token?.text === '(') {
      return this.parseParentheses(() => this.parseOperation());
    }
    this.index += 1;
    switch (token?.kind) {
      case 'number':
        return {
          kind: 'constant',
          value: createNumberValue(Number(token.text)),
        };
      case 'text':
        return {
          kind: 'constant',
          value: token.text.slice(1, -1).replace(/["“”]{2}/g, '"'),
        };
      case 'boolean':
        return { kind: 'constant', value: token.text.toUpperCase() === 'TRUE' };
      case 'column':
        return this.resolveColumn(getColumnLabel(token));
      case 'function':
        return this.parseCall(token.text.toUpperCase());
      default:
        throw createTokenError(token);
    }
  }

  private resolveColumn(label: string): FormulaNode {
    const columnId = this.findColumnId(label);
    if (columnId === undefined) {
      throw new InvalidFormulaError('unknownColumn', {
        name: createExcerpt(label),
      });
    }
    this.columnIds.add(columnId);
    return { kind: 'column', columnId };
  }

  private parseCall(name: string): FormulaNode {
    if (!Object.hasOwn(FUNCTIONS, name)) {
      throw new InvalidFormulaError('unknownFunction', {
        name: createExcerpt(name),
      });
    }
    const definition = FUNCTIONS[name];
    const operands = this.parseParentheses(() => this.parseArguments());
    if (!acceptsArgumentCount(definition, operands.length)) {
      throw new InvalidFormulaError('argumentCount', { name });
    }
    this.usesToday ||= definition.readsToday === true;
    return { kind: 'call', definition, operands };
  }

  private parseArguments(): FormulaNode[] {
    const operands: FormulaNode[] = [];
    if (this.tokens.at(this.index)?.text !== ')') {
      do {
        operands.push(this.parseOperation());
      } while (this.acceptSymbol(',', ';'));
    }
    return operands;
  }

  private parseParentheses<Content>(parseContent: () => Content): Content {
    if (this.depth === MAX_EXPRESSION_DEPTH) {
      throw new InvalidFormulaError('tooDeep', { limit: MAX_EXPRESSION_DEPTH });
    }
    this.acceptSymbol('(');
    this.depth += 1;
    const content = parseContent();
    this.depth -= 1;
    if (!this.acceptSymbol(')')) {
      throw createTokenError(this.tokens.at(this.index));
    }
    return content;
  }

  private acceptSymbol<Text extends string>(
    ...symbols: Text[]
  ): Text | undefined {
    const symbol = symbols.find(
      text => text === this.tokens.at(this.index)?.text,
    );
    if (symbol !== undefined) {
      this.index += 1;
    }
    return symbol;
  }
}

function createTokenError(token: Token | undefined): InvalidFormulaError {
  return token === undefined
    ? new InvalidFormulaError('incomplete')
    : new InvalidFormulaError('unexpected', {
        text: createExcerpt(token.text),
        position: token.offset + 1,
      });
}

/** Returns the error instead of throwing it, because an invalid formula can be stored. */
export function parseFormula(
  formula: string,
  findColumnId: ColumnResolver,
): ParsedFormula | InvalidFormulaError {
  if (countCharacters(formula) > MAX_EXPRESSION_LENGTH) {
    return new InvalidFormulaError('tooLong', { limit: MAX_EXPRESSION_LENGTH });
  }
  try {
    return new FormulaParser(formula, findColumnId).parseFormula();
  } catch (error) {
    if (error instanceof InvalidFormulaError) {
      return error;
    }
    throw error;
  }
}
