import type { SavedQuery } from '../models/records';
import type { QueryCursor } from '../services/query/execution';
import type { QueryCount } from '../services/query/QueryService';
import type { QueryRequest } from '../services/query/resolver';
import { createQueryRequest } from '../services/query/SavedQueryService';
import type { SuggestionRequest } from '../services/query/suggestions';
import { api } from './api';
import { definePagedQuery, defineQuery } from './defineQuery';
import { tags, type Tag } from './tags';

/** Links cross universes, so a write in any universe can change a query's results. */
function getQueryTags(): Tag[] {
  return [
    tags.recordKind('object'),
    tags.recordKind('objectType'),
    tags.recordKind('link'),
  ];
}

export const {
  useCountQueryResultsQuery,
  useCountSavedQueryResultsQuery,
  useListExampleQueriesQuery,
  useListQueryResultsInfiniteQuery,
  useListQuerySuggestionsQuery,
  useListSavedQueriesQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    listQueryResults: definePagedQuery(build, {
      read: (
        { queryService },
        request: QueryRequest,
        cursor: QueryCursor | null,
      ) => queryService.runQuery(request, cursor),
      getTags: getQueryTags,
    }),
    countQueryResults: defineQuery(build, {
      read: ({ queryService }, request: QueryRequest) =>
        queryService.countResults(request),
      getTags: getQueryTags,
      canPause: true,
    }),
    listQuerySuggestions: defineQuery(build, {
      read: ({ queryService }, request: SuggestionRequest) =>
        queryService.listSuggestions(request),
      getTags: getQueryTags,
      canPause: true,
    }),
    listExampleQueries: defineQuery(build, {
      read: ({ queryService }, universeId: string | null) =>
        queryService.listExampleQueries(universeId),
      getTags: getQueryTags,
      canPause: true,
    }),
    countSavedQueryResults: defineQuery<
      Partial<Record<SavedQuery['id'], QueryCount>>
    >(build, {
      async read({ queryService, savedQueryService }) {
        const savedQueries = await savedQueryService.listSavedQueries();
        const counts = await queryService.listResultCounts(
          savedQueries.map(createQueryRequest),
        );
        return Object.fromEntries(
          savedQueries.map(({ id }, index) => [id, counts[index]]),
        );
      },
      getTags: () => [...getQueryTags(), tags.recordKind('savedQuery')],
      canPause: true,
    }),
    listSavedQueries: defineQuery<SavedQuery[]>(build, {
      read: ({ savedQueryService }) => savedQueryService.listSavedQueries(),
      getTags: () => [tags.recordKind('savedQuery')],
    }),
  }),
});
