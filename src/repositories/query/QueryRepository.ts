import { createLimitClause } from '../../database/SqlExecutor';
import type { ObjectHeader } from '../../models/records';
import {
  OBJECT_HEADER_COLUMNS,
  parseObjectHeaderRow,
  type ObjectHeaderRow,
} from '../objectRows';
import { Repository } from '../Repository';
import { compileCandidates } from './candidateSql';
import { compileCondition } from './conditionSql';
import {
  compileScope,
  getScopeIndex,
  joinWithAnd,
  type SqlContext,
} from './fieldSql';
import { compilePartition, compileSortBounds } from './partitionSql';
import type {
  Comparison,
  Partition,
  QueryPlan,
  QueryScope,
  ResolvedQuery,
  SortPosition,
} from './resolvedQuery';
import { SqlParameters } from './SqlParameters';

export interface PartitionRange {
  partition: Partition;
  /** The last row that was already read. */
  position: SortPosition | undefined;
  rowCount: number;
}

export interface QueryMatch {
  header: ObjectHeader;
  partition: Partition;
  position: SortPosition;
}

type MatchRow = ObjectHeaderRow & { sort_value: string | number };

function createContext(scope: QueryScope, plan?: QueryPlan): SqlContext {
  const rowIdColumn =
    plan?.index === 'sort' ? 'sort.object_row_id' : 'objects.row_id';
  return { parameters: new SqlParameters(), scope, rowIdColumn };
}

/** CROSS JOIN fixes the loop order, and NOT INDEXED leaves only the lookup by row id. */
function compileTables(
  query: ResolvedQuery,
  plan: QueryPlan,
  sortJoin = '',
): string {
  switch (plan.index) {
    case 'sort':
      return 'field_values AS sort INDEXED BY field_values_by_value CROSS JOIN objects NOT INDEXED';
    case 'filter':
      return `objects NOT INDEXED ${sortJoin}`;
    case 'scope':
      return `objects INDEXED BY ${getScopeIndex(query.sortField)} ${sortJoin}`;
  }
}

function compileFilter(
  context: SqlContext,
  { condition }: ResolvedQuery,
  plan: QueryPlan,
): string {
  const terms =
    condition === null ? [] : [compileCondition(context, condition)];
  if (plan.index === 'filter') {
    const candidates = compileCandidates(context, plan.comparisons);
    terms.push(`objects.row_id IN (${candidates})`);
  }
  return joinWithAnd([...terms, compileScope(context)]);
}

/** Runs queries whose scope has at least one object. */
export class QueryRepository extends Repository {
  /** Counts the index entries of each comparison, up to `maxCount`, in one statement. */
  async countCandidates(
    scope: QueryScope,
    comparisons: readonly Comparison[],
    maxCount: number,
  ): Promise<Map<Comparison, number>> {
    if (comparisons.length === 0) {
      return new Map();
    }
    const context = createContext(scope);
    const limit = createLimitClause(context.parameters.bindValue(maxCount));
    const columns = comparisons.map((comparison, index) => {
      const candidates = compileCandidates(context, [comparison]);
      return `(SELECT count(*) FROM (${candidates} ${limit})) AS count_${index}`;
    });
    const [row] = await this.sql.selectRows<Record<string, number>>(
      `SELECT ${columns.join(', ')}`,
      context.parameters.listValues(),
    );
    return new Map(
      comparisons.map((comparison, index) => [
        comparison,
        row[`count_${index}`],
      ]),
    );
  }

  /** `plan` must read the filter's or the scope's index. */
  async countMatches(query: ResolvedQuery, plan: QueryPlan): Promise<number> {
    const context = createContext(query.scope);
    const [row] = await this.sql.selectRows<{ match_count: number }>(
      `SELECT count(*) AS match_count FROM ${compileTables(query, plan)}
       WHERE ${compileFilter(context, query, plan)}`,
      context.parameters.listValues(),
    );
    return row.match_count;
  }

  async listMatches(
    query: ResolvedQuery,
    plan: QueryPlan,
    { partition, position, rowCount }: PartitionRange,
  ): Promise<QueryMatch[]> {
    const { condition, sortField } = query;
    const context = createContext(query.scope, plan);
    const { parameters, rowIdColumn } = context;
    const { membership, sortValue, sortJoin } = compilePartition(
      context,
      sortField,
      partition,
    );
    const isDescending = query.isDescending && partition !== 'empty';
    const [direction, operator] = isDescending ? ['DESC', '<'] : ['ASC', '>'];

    const terms = [membership];
    if (position !== undefined) {
      const value = parameters.bindValue(position.sortValue);
      const rowId = parameters.bindValue(position.rowId);
      terms.push(
        `${sortValue} ${operator}= ${value}`,
        `(${sortValue} ${operator} ${value} OR ${rowIdColumn} ${operator} ${rowId})`,
      );
    }
    if (plan.index === 'sort' && condition !== null) {
      terms.push(
        ...compileSortBounds(context, condition, sortField, partition),
      );
    }

    // The parentheses keep the two AND chains from adding up to SQLite's depth limit of 1,000.
    const rows = await this.sql.selectRows<MatchRow>(
      `SELECT ${OBJECT_HEADER_COLUMNS}, ${sortValue} AS sort_value
       FROM ${compileTables(query, plan, sortJoin)}
       WHERE ${compileFilter(context, query, plan)} AND (${joinWithAnd(terms)})
       ORDER BY sort_value ${direction}, ${rowIdColumn} ${direction}
       ${createLimitClause(parameters.bindValue(rowCount))}`,
      parameters.listValues(),
    );
    return rows.map(row => ({
      header: parseObjectHeaderRow(row),
      partition,
      position: { sortValue: row.sort_value, rowId: row.row_id },
    }));
  }
}
