import type { SavedQuery } from '../models/records';
import type { QueryCursor } from '../services/query/execution';
import type { QueryRequest } from '../services/query/resolver';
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
    listSavedQueries: defineQuery<SavedQuery[]>(build, {
      read: ({ savedQueryService }) => savedQueryService.listSavedQueries(),
      getTags: () => [tags.recordKind('savedQuery')],
    }),
  }),
});
