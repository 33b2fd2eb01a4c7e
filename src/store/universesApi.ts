import type { UniverseSummary } from '../models/universes';
import { api } from './api';
import { defineQuery } from './defineQuery';
import { tags } from './tags';

export const { useListUniversesQuery } = api.injectEndpoints({
  endpoints: build => ({
    listUniverses: defineQuery<UniverseSummary[]>(build, {
      read: ({ universeService }) => universeService.listUniverses(),
      getTags: () => [tags.recordKind('universe'), tags.recordKind('object')],
    }),
  }),
});
