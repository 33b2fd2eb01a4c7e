import { api } from './api';
import { defineQuery } from './defineQuery';
import { tags } from './tags';

interface TimelogsRequest {
  universeId: string;
  startTime?: number;
}

export const { useListRunningTimelogsQuery, useListTimelogsQuery } =
  api.injectEndpoints({
    endpoints: build => ({
      listTimelogs: defineQuery(build, {
        read: (
          { timelogService },
          { universeId, startTime }: TimelogsRequest,
        ) => timelogService.listTimelogs(universeId, startTime),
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
