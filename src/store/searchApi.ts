import type { SearchCursor, SearchRequest } from '../models/search';
import { api } from './api';
import { definePagedQuery, defineQuery } from './defineQuery';
import { tags } from './tags';

export const { useCountSearchMatchesQuery, useSearchObjectsInfiniteQuery } =
  api.injectEndpoints({
    endpoints: build => ({
      searchObjects: definePagedQuery(build, {
        read: (
          { searchService },
          request: SearchRequest,
          cursor: SearchCursor | null,
        ) => searchService.searchObjects(request, cursor),
        getTags: () => [tags.recordKind('object')],
      }),
      countSearchMatches: defineQuery(build, {
        read: ({ searchService }, request: Omit<SearchRequest, 'typeId'>) =>
          searchService.countMatches(request),
        getTags: () => [tags.recordKind('object')],
        canPause: true,
      }),
    }),
  });
