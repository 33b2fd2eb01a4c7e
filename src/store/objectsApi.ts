import type { CustomType } from '../models/records';
import { api } from './api';
import { defineQuery } from './defineQuery';
import { tags } from './tags';

export const {
  useGetObjectQuery,
  useListCustomTypesQuery,
  useListLiveHeadersQuery,
  useListRecentHeadersQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    getObject: defineQuery(build, {
      read: ({ objectService }, objectId: string) =>
        objectService.findObject(objectId),
      getTags: objectId => [tags.object(objectId)],
    }),
    listLiveHeaders: defineQuery(build, {
      read: ({ objectService }, objectIds: readonly string[]) =>
        objectService.listLiveHeaders(objectIds),
      getTags: objectIds => objectIds.map(tags.object),
    }),
    listRecentHeaders: defineQuery(build, {
      read: ({ objectService }, filter: { limit: number; typeId?: string }) =>
        objectService.listRecentHeaders(filter.limit, filter.typeId),
      getTags: () => [tags.recordKind('object')],
    }),
    listCustomTypes: defineQuery<CustomType[]>(build, {
      read: ({ customTypeService }) => customTypeService.listAllTypes(),
      getTags: () => [tags.recordKind('objectType')],
    }),
  }),
});
