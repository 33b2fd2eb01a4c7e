import type {
  CandidateProbe,
  PlannedQuery,
  QueryRepository,
} from '../../repositories/query/QueryRepository';
import {
  hasSingleKey,
  listComparisons,
  type Comparison,
  type Condition,
  type QueryPlan,
  type ResolvedField,
  type ResolvedQuery,
} from '../../repositories/query/resolvedQuery';

interface PlanRequest {
  query: ResolvedQuery;
  pageSize: number;
}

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

function listProbes({ query, pageSize }: PlanRequest): CandidateProbe[] {
  const { scope, condition, sortField } = query;
  if (condition === null || isSortColumnFilter(condition, sortField)) {
    return [];
  }
  const maxCount = getBreakEvenCount(pageSize, scope.objectCount);
  // An index lists the objects that have a value, not those that lack it.
  return listComparisons(condition)
    .filter(comparison => !comparison.isNegated)
    .slice(0, MAX_COUNTED_COMPARISONS)
    .map(comparison => ({ scope, comparison, maxCount }));
}

function choosePlan(
  { query, pageSize }: PlanRequest,
  counts: ReadonlyMap<Comparison, number>,
): QueryPlan {
  const { scope, condition, sortField } = query;
  if (condition !== null) {
    const source = findSmallestSource(condition, counts);
    if (
      source.candidateCount < getBreakEvenCount(pageSize, scope.objectCount)
    ) {
      return { index: 'filter', comparisons: source.comparisons };
    }
  }
  const isLargeScope = scope.objectCount > pageSize * MAX_SORTED_PAGE_COUNT;
  return { index: isLargeScope && hasSortIndex(sortField) ? 'sort' : 'scope' };
}

/** Chooses for each query the index that finds its first `pageSize` matches soonest. */
export async function planQueries(
  repository: QueryRepository,
  requests: readonly PlanRequest[],
): Promise<PlannedQuery[]> {
  const counts = await repository.countCandidates(requests.flatMap(listProbes));
  return requests.map(request => ({
    query: request.query,
    plan: choosePlan(request, counts),
  }));
}
