import { api } from './api';
import { defineQuery } from './defineQuery';
import { tags } from './tags';

export const {
  useIsRecordUnsupportedQuery,
  useListConflictsQuery,
  useListRejectionsQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    isRecordUnsupported: defineQuery(build, {
      read: ({ syncService }, recordId: string) =>
        syncService.isRecordUnsupported(recordId),
      getTags: recordId => [
        tags.syncList('unsupported'),
        tags.object(recordId),
      ],
    }),
    listConflicts: defineQuery(build, {
      read: ({ conflictService }) => conflictService.listConflicts(),
      getTags: (_argument: void, conflicts = []) => [
        tags.syncList('conflicts'),
        ...conflicts.map(conflict => tags.object(conflict.sourceRecordId)),
      ],
    }),
    listRejections: defineQuery(build, {
      read: ({ syncService }) => syncService.listRejections(),
      getTags: (_argument: void, rejections = []) => [
        tags.syncList('rejections'),
        ...rejections.map(rejection => tags.object(rejection.id)),
      ],
    }),
  }),
});
