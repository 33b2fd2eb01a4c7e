import { getFieldValue } from '../../models/fields';
import {
  TITLE_COLUMN_ID,
  type ColumnDefinition,
  type RowContent,
} from '../../models/objectTypes/table';
import { foldText } from '../../models/text';
import { evaluateFormula } from '../formulas/evaluateFormula';
import { InvalidFormulaError } from '../formulas/formulaErrors';
import {
  parseFormula,
  type FormulaNode,
  type ParsedFormula,
} from '../formulas/parser';
import type { CellValue, ErrorCode } from '../formulas/values';

type FormulasByColumnId = Map<string, ParsedFormula | InvalidFormulaError>;

export function parseColumnFormulas(
  columns: readonly ColumnDefinition[],
): FormulasByColumnId {
  const idsByLabel = new Map(
    columns.map(({ id, label }) => [foldText(label), id]),
  );
  return new Map(
    columns
      .filter(column => column.kind === 'formula')
      .map(({ id, formula }) => [
        id,
        parseFormula(formula, label => idsByLabel.get(foldText(label))),
      ]),
  );
}

function createErrorNode(error: ErrorCode): FormulaNode {
  return { kind: 'constant', value: { error } };
}

/** Orders the formulas so that each follows those that it reads. One that reaches a cycle becomes an error. */
function orderFormulas(formulas: FormulasByColumnId): Map<string, FormulaNode> {
  const cycleNode = createErrorNode('cycle');
  const orderedNodes = new Map<string, FormulaNode>();
  const visitedIds = new Set<string>();

  function reachesCycle(columnId: string): boolean {
    const formula = formulas.get(columnId);
    if (formula === undefined) {
      return false;
    }
    if (formula instanceof InvalidFormulaError) {
      orderedNodes.set(columnId, createErrorNode(formula.code));
    } else if (!visitedIds.has(columnId)) {
      visitedIds.add(columnId);
      const isCyclic = [...formula.columnIds].some(reachesCycle);
      orderedNodes.set(columnId, isCyclic ? cycleNode : formula.root);
    }
    // A visited column without a node is still on the call stack.
    return (orderedNodes.get(columnId) ?? cycleNode) === cycleNode;
  }

  [...formulas.keys()].forEach(reachesCycle);
  return orderedNodes;
}

/**
 * Reads the stored and computed cells of a table's rows on one day. Results are
 * never written to a row, so a new day or a changed formula causes no sync conflict.
 */
export class CellReader {
  private readonly formulaNodes: Map<string, FormulaNode>;
  private readonly today: string;
  private readonly resultsByRow = new WeakMap<
    RowContent,
    Map<string, CellValue>
  >();

  constructor(columns: readonly ColumnDefinition[], today: string) {
    this.formulaNodes = orderFormulas(parseColumnFormulas(columns));
    this.today = today;
  }

  readCell(row: RowContent, columnId: string): CellValue {
    if (columnId === TITLE_COLUMN_ID) {
      return row.title === '' ? null : row.title;
    }
    return this.formulaNodes.has(columnId)
      ? this.computeResults(row).get(columnId) ?? null
      : getFieldValue(row.fields, columnId);
  }

  private computeResults(row: RowContent): Map<string, CellValue> {
    let results = this.resultsByRow.get(row);
    if (results === undefined) {
      results = new Map();
      this.resultsByRow.set(row, results);
      for (const [columnId, node] of this.formulaNodes) {
        results.set(
          columnId,
          evaluateFormula(node, id => this.readCell(row, id), this.today),
        );
      }
    }
    return results;
  }
}
