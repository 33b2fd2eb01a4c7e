import type { GraphDepth } from '../models/graph';
import { api } from './api';
import { defineQuery } from './defineQuery';
import { tags } from './tags';

interface GraphFilter {
  objectId: string;
  depth: GraphDepth;
}

export const { useGetLinkGraphQuery } = api.injectEndpoints({
  endpoints: build => ({
    getLinkGraph: defineQuery(build, {
      read: ({ graphService }, { objectId, depth }: GraphFilter) =>
        graphService.readGraph(objectId, depth),
      getTags: () => [
        tags.recordKind('link'),
        tags.recordKind('object'),
        tags.recordKind('universe'),
      ],
      canPause: true,
    }),
  }),
});
