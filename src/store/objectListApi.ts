import type { ObjectListCursor, ObjectListFilter } from '../models/objectList';
import { api } from './api';
import { definePagedQuery } from './defineQuery';
import { tags } from './tags';

export const { useListObjectsInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    listObjects: definePagedQuery(build, {
      read: (
        { objectListService },
        filter: ObjectListFilter,
        cursor: ObjectListCursor | null,
      ) => objectListService.listPage(filter, cursor),
      // A link count depends on the link's other end, which can be any object.
      getTags: () => [tags.recordKind('object'), tags.recordKind('link')],
    }),
  }),
});
