import { api } from './api';
import { defineQuery } from './defineQuery';

export const { useGetInstallationIdQuery } = api.injectEndpoints({
  endpoints: build => ({
    getInstallationId: defineQuery<string>(build, {
      read: ({ scheduleService }) => scheduleService.getInstallationId(),
      getTags: () => [],
    }),
  }),
});
