import type { RowDefinition } from './RowDefinition';

type CountKey =
  | 'board.cardCount'
  | 'diagram.shapeCount'
  | 'drawing.strokeCount'
  | 'hierarchy.nodeCount'
  | 'keyValue.pairCount'
  | 'list.itemCount'
  | 'score.barCount'
  | 'table.columnCount';

/** A row whose summary is the object's `itemCount`, such as "9 cards". */
export function createCountRow(countKey: CountKey): RowDefinition {
  return {
    formatSummary: ({ summary }, { t }) =>
      t(countKey, { count: summary.itemCount ?? 0 }),
  };
}
