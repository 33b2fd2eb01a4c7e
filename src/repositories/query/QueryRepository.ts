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
import {
  listFilterFields,
  TITLE_FIELD,
  type Comparison,
  type Partition,
  type QueryPlan,
  type QueryScope,
  type ResolvedField,
  type ResolvedQuery,
  type SortPosition,
} from './resolvedQuery';
import { SqlParameters } from './SqlParameters';

export interface CandidateProbe {
  scope: QueryScope;
  comparison: Comparison;
  maxCount: number;
}

export interface PlannedQuery {
  query: ResolvedQuery;
  plan: QueryPlan;
}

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

// Bounds SQLite's memory for one statement. It holds about 50 typical queries.
const BATCH_SQL_LENGTH = 50_000;
// SQLite's limit for UNION ALL.
const MAX_COMPOUND_TERMS = 500;

function createContext(
  scope: QueryScope,
  parameters: SqlParameters,
  plan?: QueryPlan,
): SqlContext {
  const rowIdColumn =
    plan?.index === 'sort' ? 'sort.object_row_id' : 'objects.row_id';
  return { parameters, scope, rowIdColumn };
}

/** CROSS JOIN fixes the loop order, and NOT INDEXED leaves only the lookup by row id. */
function compileTables(
  plan: QueryPlan,
  fields: readonly ResolvedField[],
  sortJoin = '',
): string {
  switch (plan.index) {
    case 'sort':
      return 'field_values AS sort INDEXED BY field_values_by_value CROSS JOIN objects NOT INDEXED';
    case 'filter':
      return `objects NOT INDEXED ${sortJoin}`;
    case 'scope':
      return `objects INDEXED BY ${getScopeIndex(fields)} ${sortJoin}`;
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
  /** Counts the index entries of each comparison, up to its `maxCount`. */
  async countCandidates(
    probes: readonly CandidateProbe[],
  ): Promise<Map<Comparison, number>> {
    const counts = await this.countRows(probes, (probe, parameters) => {
      const context = createContext(probe.scope, parameters);
      const limit = createLimitClause(parameters.bindValue(probe.maxCount));
      return `(${compileCandidates(context, [probe.comparison])} ${limit})`;
    });
    return new Map(
      probes.map(({ comparison }, index) => [comparison, counts[index]]),
    );
  }

  /** Each plan must read the filter's or the scope's index. */
  async countMatches(
    plannedQueries: readonly PlannedQuery[],
  ): Promise<Map<ResolvedQuery, number>> {
    const counts = await this.countRows(
      plannedQueries,
      ({ query, plan }, parameters) => {
        const context = createContext(query.scope, parameters);
        const tables = compileTables(plan, listFilterFields(query));
        return `${tables} WHERE ${compileFilter(context, query, plan)}`;
      },
    );
    return new Map(
      plannedQueries.map(({ query }, index) => [query, counts[index]]),
    );
  }

  async listMatches(
    query: ResolvedQuery,
    plan: QueryPlan,
    { partition, position, rowCount }: PartitionRange,
  ): Promise<QueryMatch[]> {
    const { condition, sortField } = query;
    const context = createContext(query.scope, new SqlParameters(), plan);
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

    // The objects without a value sort by title.
    const orderField =
      partition === 'empty' && sortField.source !== 'column'
        ? TITLE_FIELD
        : sortField;
    const fields = [orderField, ...listFilterFields(query)];

    // The parentheses keep the two AND chains from adding up to SQLite's depth limit of 1,000.
    const rows = await this.sql.selectRows<MatchRow>(
      `SELECT ${OBJECT_HEADER_COLUMNS}, ${sortValue} AS sort_value
       FROM ${compileTables(plan, fields, sortJoin)}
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

  /** Runs many counts in one statement. `compileSource` returns an item's SQL after FROM. */
  private async countRows<Item>(
    items: readonly Item[],
    compileSource: (item: Item, parameters: SqlParameters) => string,
  ): Promise<number[]> {
    const counts: number[] = [];
    while (counts.length < items.length) {
      const parameters = new SqlParameters();
      const selects: string[] = [];
      let sqlLength = 0;
      for (const item of items.slice(counts.length)) {
        const source = compileSource(item, parameters);
        selects.push(`SELECT count(*) AS total FROM ${source}`);
        sqlLength += source.length;
        if (
          sqlLength > BATCH_SQL_LENGTH ||
          selects.length === MAX_COMPOUND_TERMS
        ) {
          break;
        }
      }
      const rows = await this.sql.selectRows<{ total: number }>(
        selects.join(' UNION ALL '),
        parameters.listValues(),
      );
      counts.push(...rows.map(row => row.total));
    }
    return counts;
  }
}
