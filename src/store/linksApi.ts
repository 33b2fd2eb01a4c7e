import type { RelationDirection } from '../models/links';
import { api } from './api';
import { definePagedQuery, defineQuery } from './defineQuery';
import { tags, type Tag } from './tags';

interface RelationFilter {
  objectId: string;
  direction: RelationDirection;
}

/** Any object's write can matter, because a restored or unlisted other end is not in the result. */
function listRelationTags(objectId: string): Tag[] {
  return [
    tags.relationsOf(objectId),
    tags.recordKind('object'),
    tags.recordKind('universe'),
  ];
}

export const { useGetRelationSummaryQuery, useListRelationsInfiniteQuery } =
  api.injectEndpoints({
    endpoints: build => ({
      getRelationSummary: defineQuery(build, {
        read: ({ linkService }, objectId: string) =>
          linkService.getRelationSummary(objectId),
        getTags: listRelationTags,
        canPause: true,
      }),
      listRelations: definePagedQuery(build, {
        read: (
          { linkService },
          { objectId, direction }: RelationFilter,
          offset: number | null,
        ) => linkService.listRelationPage(objectId, direction, offset ?? 0),
        getTags: ({ objectId }) => listRelationTags(objectId),
      }),
    }),
  });
