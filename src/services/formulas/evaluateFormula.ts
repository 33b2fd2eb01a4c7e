import { callFunction } from './functionCalls';
import { applyOperator } from './operators';
import type { FormulaNode } from './parser';
import {
  convertToCellValue,
  convertToFormulaValue,
  LIMIT_ERROR,
  MAX_PROCESSED_TEXT_LENGTH,
  type CellValue,
  type FormulaValue,
} from './values';

export function evaluateFormula(
  root: FormulaNode,
  readCell: (columnId: string) => CellValue,
  today: string,
): CellValue {
  let processedTextLength = 0;

  function computeNode(node: FormulaNode): FormulaValue {
    switch (node.kind) {
      case 'constant':
        return node.value;
      case 'column':
        return convertToFormulaValue(readCell(node.columnId));
      case 'call':
        return callFunction(
          node.definition,
          node.operands.map(evaluateNode),
          today,
        );
      case 'operation':
        return node.steps.reduce(
          (left, { operator, operand }) =>
            applyOperator(operator, left, evaluateNode(operand)),
          evaluateNode(node.first),
        );
    }
  }

  function limitText(value: FormulaValue): FormulaValue {
    if (typeof value !== 'string') {
      return value;
    }
    processedTextLength += value.length;
    return processedTextLength > MAX_PROCESSED_TEXT_LENGTH
      ? LIMIT_ERROR
      : value;
  }

  function evaluateNode(node: FormulaNode): FormulaValue {
    return limitText(computeNode(node));
  }

  return convertToCellValue(evaluateNode(root));
}
