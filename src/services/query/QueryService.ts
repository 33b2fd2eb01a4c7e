import type { SqlExecutor } from '../../database/SqlExecutor';
import type { ObjectHeader } from '../../models/records';
import type { Clock } from '../../platform/Clock';
import type { ResolvedQuery } from '../../repositories/query/resolvedQuery';
import type { DataStore } from '../objects/DataStore';
import { addIndexedCells } from '../tables/cellIndex';
import { listExampleQueries, type ExampleQuery } from './exampleQueries';
import { countMatches, readPage, type QueryCursor } from './execution';
import { InvalidQueryError, type QueryError } from './queryErrors';
import { resolveQuery, type QueryRequest } from './resolver';
import {
  listMentionedFields,
  readResultField,
  type ResultField,
} from './resultFields';
import {
  listSuggestions,
  type QuerySuggestion,
  type SuggestionRequest,
} from './suggestions';

export interface QueryRow {
  header: ObjectHeader;
  fields: ResultField[];
}

/** An invalid query has an `error` and no rows. */
export interface QueryPage {
  rows: QueryRow[];
  nextCursor: QueryCursor | null;
  error: QueryError | null;
}

export interface QueryCount {
  count: number;
  /** The selected type. Null for `*` and for an invalid query. */
  typeId: string | null;
  error: QueryError | null;
}

const DEFAULT_PAGE_SIZE = 50;

export class QueryService {
  private readonly dataStore: DataStore;
  private readonly clock: Clock;

  constructor(dataStore: DataStore, clock: Clock) {
    this.dataStore = dataStore;
    this.clock = clock;
  }

  runQuery(
    request: QueryRequest,
    cursor: QueryCursor | null = null,
    pageSize = DEFAULT_PAGE_SIZE,
  ): Promise<QueryPage> {
    return this.readQuery<QueryPage>(
      request,
      async (sql, query) => {
        const { headers, nextCursor } = await readPage(
          sql,
          query,
          cursor,
          pageSize,
        );
        const fields = listMentionedFields(query);
        const sources = await addIndexedCells(sql, headers);
        const rows = headers.map((header, index) => ({
          header,
          fields: fields.flatMap(
            field => readResultField(sources[index], field) ?? [],
          ),
        }));
        return { rows, nextCursor, error: null };
      },
      error => ({ rows: [], nextCursor: null, error }),
    );
  }

  /** Visits every match, so it is slower than a page. */
  countResults(request: QueryRequest): Promise<QueryCount> {
    return this.readQuery<QueryCount>(
      request,
      async (sql, query) => ({
        count: await countMatches(sql, query),
        typeId: query.typeId,
        error: null,
      }),
      error => ({ count: 0, typeId: null, error }),
    );
  }

  listSuggestions(request: SuggestionRequest): Promise<QuerySuggestion[]> {
    return this.dataStore.runRead(sql => listSuggestions(sql, request));
  }

  listExampleQueries(universeId: string | null): Promise<ExampleQuery[]> {
    return this.dataStore.runRead(sql =>
      listExampleQueries(sql, universeId, this.clock.getTime()),
    );
  }

  private async readQuery<Result>(
    request: QueryRequest,
    readResult: (sql: SqlExecutor, query: ResolvedQuery) => Promise<Result>,
    createErrorResult: (error: QueryError) => Result,
  ): Promise<Result> {
    try {
      return await this.dataStore.runRead(async sql =>
        readResult(sql, await resolveQuery(sql, request, this.clock.getTime())),
      );
    } catch (error) {
      if (error instanceof InvalidQueryError) {
        return createErrorResult(error.queryError);
      }
      throw error;
    }
  }
}
