import { api } from './api';
import { defineQuery } from './defineQuery';
import { tags } from './tags';

export const { useListRunningTimelogsQuery, useListTimelogsQuery } =
  api.injectEndpoints({
    endpoints: build => ({
      listTimelogs: defineQuery(build, {
        read: ({ timelogService }, universeId: string) =>
          timelogService.listTimelogs(universeId),
        getTags: () => [tags.objectsOfType('timelog')],
        canPause: true,
      }),
      listRunningTimelogs: defineQuery(build, {
        read: ({ timelogService }, universeId: string) =>
          timelogService.listRunningTimelogs(universeId),
        getTags: () => [tags.objectsOfType('timelog')],
        canPause: true,
      }),
    }),
  });
