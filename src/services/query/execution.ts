import type { SqlExecutor } from '../../database/SqlExecutor';
import { convertToLocalDate } from '../../models/dates';
import type { ObjectHeader } from '../../models/records';
import {
  QueryRepository,
  type QueryMatch,
} from '../../repositories/query/QueryRepository';
import type {
  Partition,
  QueryPlan,
  ResolvedQuery,
  SortPosition,
} from '../../repositories/query/resolvedQuery';
import { CatalogReader } from './CatalogReader';
import { planQueries } from './planner';
import { resolveQuery, type QueryRequest } from './resolver';

export interface QueryCursor {
  /** The last returned row of each partition. */
  positions: Partial<Record<Partition, SortPosition>>;
  returnedCount: number;
}

interface HeaderPage {
  headers: ObjectHeader[];
  nextCursor: QueryCursor | null;
}

const START_CURSOR: QueryCursor = { positions: {}, returnedCount: 0 };

// Results are read one section after another. Days and instants share a section,
// because their order depends on the time zone and so cannot be indexed.
const VALUE_SECTIONS: Partition[][] = [
  ['number'],
  ['day', 'instant'],
  ['text'],
  ['image'],
];

function listRemainingSections(
  { sortField, isDescending }: ResolvedQuery,
  { positions }: QueryCursor,
): Partition[][] {
  const usedPartitions: Partition[] = sortField.kinds.map(kind =>
    kind === 'link' ? 'text' : kind,
  );
  const sections = isDescending
    ? [...VALUE_SECTIONS].reverse()
    : [...VALUE_SECTIONS];
  sections.push(['empty']);
  const currentIndex = sections
    .map(section => section.some(partition => partition in positions))
    .lastIndexOf(true);
  return sections
    .slice(Math.max(currentIndex, 0))
    .map(section =>
      section.filter(
        partition =>
          partition === 'empty' || usedPartitions.includes(partition),
      ),
    );
}

/** A day sorts just before the first instant of that local day. */
function getSortTime({ partition, position }: QueryMatch): number {
  const time = convertToLocalDate(String(position.sortValue)).getTime();
  return partition === 'day' ? time - 0.5 : time;
}

function mergeDateMatches(
  matches: QueryMatch[],
  isDescending: boolean,
): QueryMatch[] {
  const sign = isDescending ? -1 : 1;
  return matches
    .map(match => ({ match, time: getSortTime(match) }))
    .sort((left, right) => sign * (left.time - right.time))
    .map(({ match }) => match);
}

/** The sort index has no entry for an object without a value, whereas a column's index has them in one range. */
function getEmptyPartitionPlan(
  { sortField }: ResolvedQuery,
  plan: QueryPlan,
): QueryPlan {
  const hasColumnIndex =
    sortField.source === 'column' && sortField.label !== 'type';
  return plan.index === 'sort' || hasColumnIndex ? { index: 'scope' } : plan;
}

/** Returns the next `rowCount` matches after `cursor`. */
async function readMatches(
  repository: QueryRepository,
  query: ResolvedQuery,
  plan: QueryPlan,
  cursor: QueryCursor,
  rowCount: number,
): Promise<QueryMatch[]> {
  let matches: QueryMatch[] = [];
  for (const section of listRemainingSections(query, cursor)) {
    let sectionMatches: QueryMatch[] = [];
    for (const partition of section) {
      const partitionPlan =
        partition === 'empty' ? getEmptyPartitionPlan(query, plan) : plan;
      sectionMatches = sectionMatches.concat(
        await repository.listMatches(query, partitionPlan, {
          partition,
          position: cursor.positions[partition],
          rowCount: rowCount - matches.length,
        }),
      );
    }
    matches = matches.concat(
      section.length > 1
        ? mergeDateMatches(sectionMatches, query.isDescending)
        : sectionMatches,
    );
    if (matches.length >= rowCount) {
      break;
    }
  }
  return matches.slice(0, rowCount);
}

function advanceCursor(
  cursor: QueryCursor,
  matches: readonly QueryMatch[],
): QueryCursor {
  const positions = { ...cursor.positions };
  for (const { partition, position } of matches) {
    positions[partition] = position;
  }
  return { positions, returnedCount: cursor.returnedCount + matches.length };
}

export async function readPage(
  sql: SqlExecutor,
  query: ResolvedQuery,
  previousCursor: QueryCursor | null,
  pageSize: number,
): Promise<HeaderPage> {
  if (query.scope.objectCount === 0) {
    return { headers: [], nextCursor: null };
  }
  const cursor = previousCursor ?? START_CURSOR;
  const repository = new QueryRepository(sql);
  const [{ plan }] = await planQueries(repository, [{ query, pageSize }]);
  // One row more than the page shows whether another page follows.
  const rowCount = Math.min(pageSize + 1, query.limit - cursor.returnedCount);
  const matches = await readMatches(repository, query, plan, cursor, rowCount);
  const pageMatches = matches.slice(0, pageSize);
  return {
    headers: pageMatches.map(match => match.header),
    nextCursor:
      matches.length > pageSize ? advanceCursor(cursor, pageMatches) : null,
  };
}

/** The queries share the statement that plans them, and the one that counts. */
export async function countMatches(
  sql: SqlExecutor,
  queries: readonly ResolvedQuery[],
): Promise<number[]> {
  const repository = new QueryRepository(sql);
  const requests = queries
    .filter(query => query.condition !== null && query.scope.objectCount > 0)
    .map(query => ({ query, pageSize: query.scope.objectCount }));
  const counts = await repository.countMatches(
    await planQueries(repository, requests),
  );
  return queries.map(query =>
    Math.min(counts.get(query) ?? query.scope.objectCount, query.limit),
  );
}

/** Returns every match in order, inside the caller's read or transaction. Throws `InvalidQueryError`. */
export async function listQueryMatches(
  sql: SqlExecutor,
  request: QueryRequest,
  currentTime: number,
): Promise<ObjectHeader[]> {
  const query = await resolveQuery(
    new CatalogReader(sql),
    request,
    currentTime,
  );
  const pageSize = Math.min(query.scope.objectCount, query.limit);
  const page = await readPage(sql, query, null, pageSize);
  return page.headers;
}
