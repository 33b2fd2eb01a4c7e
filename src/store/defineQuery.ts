import type {
  BaseQueryApi,
  EndpointBuilder,
  fakeBaseQuery,
  InfiniteQueryDefinition,
  QueryDefinition,
} from '@reduxjs/toolkit/query/react';
import type { Services } from '../services/createServices';
import { describeError, type ErrorDescription } from './describeError';
import type { ReadGate } from './ReadGate';
import type { Tag, TagType } from './tags';

/** The extra argument of the store's thunks. */
export interface ReadDependencies {
  services: Services;
  readGate: ReadGate;
}

type BaseQuery = ReturnType<typeof fakeBaseQuery<ErrorDescription>>;
type Builder = EndpointBuilder<BaseQuery, TagType, 'api'>;

/** RTK Query reserves `undefined` for "not loaded", so absence is `null`. */
type DefinedValue = NonNullable<unknown> | null;

interface QueryOptions<Result, Argument> {
  read: (services: Services, argument: Argument) => Promise<Result>;
  /** `result` is undefined after a failed read. */
  getTags: (argument: Argument, result: Result | undefined) => Tag[];
  /**
   * A refresh waits while only covered screens use the read. A new subscriber
   * then sees the old result first, so omit it for a read that initializes a form.
   */
  canPause?: boolean;
}

interface PagedQueryOptions<Page, Argument, Cursor> {
  /** `cursor` is null for the first page. */
  read: (
    services: Services,
    argument: Argument,
    cursor: Cursor | null,
  ) => Promise<Page>;
  getTags: (argument: Argument, pages: Page[]) => Tag[];
}

async function runRead<Result>(
  { extra, queryCacheKey = '' }: BaseQueryApi,
  canPause: boolean,
  read: (services: Services) => Promise<Result>,
): Promise<{ data: Result } | { error: ErrorDescription }> {
  const { services, readGate } = extra as ReadDependencies;
  if (canPause && readGate.isReadCovered(queryCacheKey)) {
    await readGate.waitUntilUncovered(queryCacheKey);
  }
  try {
    return { data: await read(services) };
  } catch (error) {
    return { error: describeError(error) };
  }
}

/** Defines a cached read that runs again when a commit changes one of its tags. */
export function defineQuery<Result extends DefinedValue, Argument = void>(
  build: Builder,
  { read, getTags, canPause = false }: QueryOptions<Result, Argument>,
): QueryDefinition<Argument, BaseQuery, TagType, Result, 'api'> {
  return build.query<Result, Argument>({
    queryFn: (argument, queryApi) =>
      runRead(queryApi, canPause, services => read(services, argument)),
    providesTags: (result, _error, argument) => getTags(argument, result),
  });
}

/** Defines a cached read of keyset pages, which can pause. The last page has a null `nextCursor`. */
export function definePagedQuery<
  Page extends { nextCursor: Cursor | null },
  Argument,
  Cursor,
>(
  build: Builder,
  { read, getTags }: PagedQueryOptions<Page, Argument, Cursor>,
): InfiniteQueryDefinition<
  Argument,
  Cursor | null,
  BaseQuery,
  TagType,
  Page,
  'api'
> {
  return build.infiniteQuery<Page, Argument, Cursor | null>({
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: lastPage => lastPage.nextCursor,
    },
    queryFn: ({ queryArg, pageParam }, queryApi) =>
      runRead(queryApi, true, services => read(services, queryArg, pageParam)),
    providesTags: (result, _error, argument) =>
      getTags(argument, result?.pages ?? []),
  });
}
