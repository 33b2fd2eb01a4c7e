import type { TrashCursor } from '../models/trash';
import { api } from './api';
import { definePagedQuery, defineQuery } from './defineQuery';
import { tags } from './tags';

const TRASH_TAGS = [tags.recordKind('universe'), tags.recordKind('object')];

export const { useCountTrashEntriesQuery, useListTrashEntriesInfiniteQuery } =
  api.injectEndpoints({
    endpoints: build => ({
      countTrashEntries: defineQuery<number>(build, {
        read: ({ trashService }) => trashService.countEntries(),
        getTags: () => TRASH_TAGS,
        canPause: true,
      }),
      listTrashEntries: definePagedQuery(build, {
        read: ({ trashService }, _argument: void, cursor: TrashCursor | null) =>
          trashService.listPage(cursor),
        getTags: () => TRASH_TAGS,
      }),
    }),
  });
