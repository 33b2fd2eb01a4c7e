import type { VersionKey } from '../models/versions';
import { api } from './api';
import { defineQuery } from './defineQuery';
import { tags } from './tags';

export const {
  useGetHistoryQuery,
  useCompareVersionQuery,
  useGetCurrentExcerptQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    getHistory: defineQuery(build, {
      read: (
        { historyService },
        { objectId, limit }: { objectId: string; limit: number },
      ) => historyService.getHistory(objectId, limit),
      getTags: ({ objectId }) => [tags.object(objectId)],
    }),
    getCurrentExcerpt: defineQuery(build, {
      read: ({ historyService }, objectId: string) =>
        historyService.getCurrentExcerpt(objectId),
      getTags: objectId => [tags.object(objectId)],
    }),
    compareVersion: defineQuery(build, {
      read: ({ historyService }, key: VersionKey) =>
        historyService.compareWithCurrent(key),
      getTags: ({ objectId }) => [tags.object(objectId)],
    }),
  }),
});
