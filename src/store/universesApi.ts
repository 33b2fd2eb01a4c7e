import type { UniverseSummary } from '../models/universes';
import { api } from './api';
import { defineQuery } from './defineQuery';
import { tags } from './tags';

export const { useGetUniverseOverviewQuery, useListUniversesQuery } =
  api.injectEndpoints({
    endpoints: build => ({
      listUniverses: defineQuery<UniverseSummary[]>(build, {
        read: ({ universeService }) => universeService.listUniverses(),
        getTags: () => [tags.recordKind('universe'), tags.recordKind('object')],
      }),
      getUniverseOverview: defineQuery(build, {
        read: ({ universeService }, universeId: string) =>
          universeService.findOverview(universeId),
        getTags: universeId => [tags.universe(universeId)],
        canPause: true,
      }),
    }),
  });
