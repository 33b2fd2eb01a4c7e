import { api } from './api';
import { defineQuery } from './defineQuery';
import { tags } from './tags';

export const { useListMembersQuery, useListMemberObjectsQuery } =
  api.injectEndpoints({
    endpoints: build => ({
      listMembers: defineQuery(build, {
        read: ({ objectListService }, objectIds: readonly string[]) =>
          objectListService.listItemsByIds(objectIds),
        // A link count depends on the link's other end, which can be any object.
        getTags: () => [tags.recordKind('object'), tags.recordKind('link')],
        canPause: true,
      }),
      listMemberObjects: defineQuery(build, {
        read: ({ objectListService }, objectIds: readonly string[]) =>
          objectListService.listObjectsByIds(objectIds),
        getTags: objectIds => objectIds.map(tags.object),
        canPause: true,
      }),
    }),
  });
