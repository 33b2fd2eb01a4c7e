import { api } from './api';
import { defineQuery } from './defineQuery';
import { tags } from './tags';

interface SuggestedObjectsRequest {
  universeId: string;
  typeIds: readonly string[];
}

const SUGGESTION_COUNT = 4;

export const { useListSuggestedObjectsQuery } = api.injectEndpoints({
  endpoints: build => ({
    listSuggestedObjects: defineQuery(build, {
      read: (
        { objectService },
        { universeId, typeIds }: SuggestedObjectsRequest,
      ) =>
        objectService.listRecentHeadersOfTypes(
          universeId,
          typeIds,
          SUGGESTION_COUNT,
        ),
      getTags: () => [tags.recordKind('object')],
    }),
  }),
});
