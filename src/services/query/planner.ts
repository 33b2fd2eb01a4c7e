import type { QueryRepository } from '../../repositories/query/QueryRepository';
import {
  hasSingleKey,
  listComparisons,
  type Comparison,
  type Condition,
  type QueryPlan,
  type ResolvedField,
  type ResolvedQuery,
} from '../../repositories/query/resolvedQuery';

/** Comparisons of which every match satisfies at least one. */
interface CandidateSource {
  comparisons: Comparison[];
  candidateCount: number;
}

// A comparison takes up to six SELECTs, and SQLite allows 500 in a compound.
const MAX_COUNTED_COMPARISONS = 80;

// The sort index spans all universes and types, so a small scope is faster to sort whole.
const MAX_SORTED_PAGE_COUNT = 20;

function findSmallestSource(
  condition: Condition,
  counts: ReadonlyMap<Comparison, number>,
): CandidateSource {
  if (condition.kind === 'comparison') {
    return {
      comparisons: [condition],
      candidateCount: counts.get(condition) ?? Infinity,
    };
  }
  const sources = condition.operands.map(operand =>
    findSmallestSource(operand, counts),
  );
  if (condition.kind === 'AND') {
    return sources.reduce((smallest, source) =>
      source.candidateCount < smallest.candidateCount ? source : smallest,
    );
  }
  return {
    comparisons: sources.flatMap(source => source.comparisons),
    candidateCount: sources.reduce(
      (sum, source) => sum + source.candidateCount,
      0,
    ),
  };
}

function hasSortIndex(field: ResolvedField): boolean {
  return (
    field.source === 'user' &&
    hasSingleKey(field) &&
    !field.kinds.includes('link')
  );
}

/** The scope's index then filters and sorts in one pass, which counting would repeat. */
function isSortColumnFilter(
  condition: Condition,
  sortField: ResolvedField,
): boolean {
  return (
    condition.kind === 'comparison' &&
    condition.field === sortField &&
    sortField.source === 'column' &&
    condition.tests.length === 1
  );
}

/**
 * With m matches among n objects, the filter's index visits m rows. An index in
 * sort order visits about pageSize * n / m, each at about a quarter of the cost.
 */
function getBreakEvenCount(pageSize: number, objectCount: number): number {
  return Math.ceil(Math.sqrt((pageSize * objectCount) / 4));
}

/** Chooses the index that finds the first `pageSize` matches soonest. */
export async function choosePlan(
  repository: QueryRepository,
  { scope, condition, sortField }: ResolvedQuery,
  pageSize: number,
): Promise<QueryPlan> {
  if (condition !== null && !isSortColumnFilter(condition, sortField)) {
    const maxCount = getBreakEvenCount(pageSize, scope.objectCount);
    // An index lists the objects that have a value, not those that lack it.
    const indexedComparisons = listComparisons(condition)
      .filter(comparison => !comparison.isNegated)
      .slice(0, MAX_COUNTED_COMPARISONS);
    const counts = await repository.countCandidates(
      scope,
      indexedComparisons,
      maxCount,
    );
    const source = findSmallestSource(condition, counts);
    if (source.candidateCount < maxCount) {
      return { index: 'filter', comparisons: source.comparisons };
    }
  }
  const isLargeScope = scope.objectCount > pageSize * MAX_SORTED_PAGE_COUNT;
  return { index: isLargeScope && hasSortIndex(sortField) ? 'sort' : 'scope' };
}
