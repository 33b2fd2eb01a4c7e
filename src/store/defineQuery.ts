import type {
  EndpointBuilder,
  fakeBaseQuery,
  InfiniteQueryDefinition,
  QueryDefinition,
} from '@reduxjs/toolkit/query/react';
import type { Services } from '../services/createServices';
import { describeError, type ErrorDescription } from './describeError';
import type { Tag, TagType } from './tags';

type BaseQuery = ReturnType<typeof fakeBaseQuery<ErrorDescription>>;
type Builder = EndpointBuilder<BaseQuery, TagType, 'api'>;

/** RTK Query reserves `undefined` for "not loaded", so absence is `null`. */
type DefinedValue = NonNullable<unknown> | null;

interface QueryOptions<Result, Argument> {
  read: (services: Services, argument: Argument) => Promise<Result>;
  /** `result` is undefined after a failed read. */
  getTags: (argument: Argument, result: Result | undefined) => Tag[];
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
  read: () => Promise<Result>,
): Promise<{ data: Result } | { error: ErrorDescription }> {
  try {
    return { data: await read() };
  } catch (error) {
    return { error: describeError(error) };
  }
}

/** Defines a cached read that runs again when a commit changes one of its tags. */
export function defineQuery<Result extends DefinedValue, Argument = void>(
  build: Builder,
  { read, getTags }: QueryOptions<Result, Argument>,
): QueryDefinition<Argument, BaseQuery, TagType, Result, 'api'> {
  return build.query<Result, Argument>({
    queryFn: (argument, { extra }) =>
      runRead(() => read(extra as Services, argument)),
    providesTags: (result, _error, argument) => getTags(argument, result),
  });
}

/** Defines a cached read of keyset pages. The last page has a null `nextCursor`. */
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
    queryFn: ({ queryArg, pageParam }, { extra }) =>
      runRead(() => read(extra as Services, queryArg, pageParam)),
    providesTags: (result, _error, argument) =>
      getTags(argument, result?.pages ?? []),
  });
}
