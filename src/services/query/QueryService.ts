import type { ObjectHeader } from '../../models/records';
import type { Clock } from '../../platform/Clock';
import type { ResolvedQuery } from '../../repositories/query/resolvedQuery';
import type { DataStore } from '../objects/DataStore';
import { addIndexedCells } from '../tables/cellIndex';
import { CatalogReader } from './CatalogReader';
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

type Resolution =
  | { query: ResolvedQuery; error: null }
  | { query: null; error: QueryError };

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
    return this.dataStore.runRead(async sql => {
      const { query, error } = await this.resolveRequest(
        new CatalogReader(sql),
        request,
      );
      if (query === null) {
        return { rows: [], nextCursor: null, error };
      }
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
      return { rows, nextCursor, error };
    });
  }

  /** Visits every match, so it is slower than a page. */
  async countResults(request: QueryRequest): Promise<QueryCount> {
    const [count] = await this.listResultCounts([request]);
    return count;
  }

  /** Counts `requests` together, in the statements that one of them would take. */
  listResultCounts(requests: readonly QueryRequest[]): Promise<QueryCount[]> {
    return this.dataStore.runRead(async sql => {
      const reader = new CatalogReader(sql);
      if (requests.length > 1) {
        await reader.preloadFieldCounts();
      }
      const resolutions: Resolution[] = [];
      for (const request of requests) {
        resolutions.push(await this.resolveRequest(reader, request));
      }
      const queries = resolutions.flatMap(({ query }) => query ?? []);
      const counts = await countMatches(sql, queries);
      return resolutions.map(({ query, error }) => ({
        count: query === null ? 0 : counts[queries.indexOf(query)],
        typeId: query?.typeId ?? null,
        error,
      }));
    });
  }

  listSuggestions(request: SuggestionRequest): Promise<QuerySuggestion[]> {
    return this.dataStore.runRead(sql => listSuggestions(sql, request));
  }

  listExampleQueries(universeId: string | null): Promise<ExampleQuery[]> {
    return this.dataStore.runRead(sql =>
      listExampleQueries(sql, universeId, this.clock.getTime()),
    );
  }

  private async resolveRequest(
    reader: CatalogReader,
    request: QueryRequest,
  ): Promise<Resolution> {
    try {
      const query = await resolveQuery(reader, request, this.clock.getTime());
      return { query, error: null };
    } catch (error) {
      if (error instanceof InvalidQueryError) {
        return { query: null, error: error.queryError };
      }
      throw error;
    }
  }
}
