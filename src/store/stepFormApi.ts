import { api } from './api';
import { defineQuery } from './defineQuery';
import { tags } from './tags';

interface SuggestedObjectsRequest {
  universeId: string;
  typeIds: readonly string[];
}

const CANDIDATE_COUNT = 30;
const SUGGESTION_COUNT = 4;

export const { useListSuggestedObjectsQuery } = api.injectEndpoints({
  endpoints: build => ({
    listSuggestedObjects: defineQuery(build, {
      read: async (
        { objectService },
        { universeId, typeIds }: SuggestedObjectsRequest,
      ) => {
        const headersByType = await Promise.all(
          typeIds.map(typeId =>
            objectService.listRecentHeaders(CANDIDATE_COUNT, typeId),
          ),
        );
        return headersByType
          .flat()
          .filter(header => header.universeId === universeId)
          .sort((left, right) => right.updatedAt - left.updatedAt)
          .slice(0, SUGGESTION_COUNT);
      },
      getTags: () => [tags.recordKind('object')],
    }),
  }),
});
