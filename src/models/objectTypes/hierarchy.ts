import { DEPENDENCY_KIND, isBuiltInLinkKind } from '../links';
import {
  buildHierarchyBody,
  buildLiveOutline,
  buildOutline,
  DEFAULT_EDGE_KIND,
  hierarchyBodySchema,
  type HierarchyBody,
} from '../outline';
import type { ObjectTypeDefinition, TitlesById } from './ObjectTypeDefinition';

export function listNodeIds(body: HierarchyBody): string[] {
  return body.nodes.map(node => node.id);
}

function convertToMarkdown(
  body: HierarchyBody,
  titlesById: TitlesById = new Map(),
): string {
  return buildLiveOutline(body, titlesById)
    .map(({ id, depth, kind }) => {
      const suffix = kind === DEFAULT_EDGE_KIND ? '' : ` (${kind})`;
      return `${'  '.repeat(depth)}- ${titlesById.get(id) ?? '…'}${suffix}`;
    })
    .join('\n');
}

export const hierarchyType: ObjectTypeDefinition<HierarchyBody> = {
  group: 'data',
  icon: 'file-tree-outline',
  fields: [],
  isContainer: true,
  bodySchema: hierarchyBodySchema,
  createBody: () => ({ nodes: [], edges: [] }),
  getSearchText: body =>
    [...new Set(body.edges.map(edge => edge.kind))]
      .filter(kind => !isBuiltInLinkKind(kind))
      .join('\n'),
  getSummary: () => ({}),
  convertToMarkdown,
  getReferencedIds: listNodeIds,
  remapIds: (body, mapId) => ({
    nodes: body.nodes.map(node => ({ ...node, id: mapId(node.id) })),
    edges: body.edges.map(edge => ({
      ...edge,
      fromId: mapId(edge.fromId),
      toId: mapId(edge.toId),
    })),
  }),
  getDependencies: body =>
    buildHierarchyBody(buildOutline(body)).edges.filter(
      edge => edge.kind === DEPENDENCY_KIND,
    ),
  removeDependency: (body, { fromId, toId }) => ({
    ...body,
    edges: body.edges.map(edge =>
      edge.fromId === fromId && edge.toId === toId
        ? { ...edge, kind: DEFAULT_EDGE_KIND }
        : edge,
    ),
  }),
};
