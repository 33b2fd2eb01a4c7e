import { api } from './api';
import { defineQuery } from './defineQuery';
import { tags } from './tags';

export const { useListRunningTimelogsQuery } = api.injectEndpoints({
  endpoints: build => ({
    listRunningTimelogs: defineQuery(build, {
      read: ({ timelogService }, universeId: string) =>
        timelogService.listRunningTimelogs(universeId),
      getTags: () => [tags.objectsOfType('timelog')],
      canPause: true,
    }),
  }),
});
