import { z } from 'zod';
import { groupByKey, indexById } from './arrays';

export const DEFAULT_EDGE_KIND = 'child';

export const hierarchyBodySchema = z.object({
  /** A node's id is its object's id. Siblings are in the order of this array. */
  nodes: z.array(z.object({ id: z.string(), isCollapsed: z.boolean() })),
  /** `toId` is nested under `fromId`. `kind` is a link kind, read in the same direction. */
  edges: z.array(
    z.object({ fromId: z.string(), toId: z.string(), kind: z.string().min(1) }),
  ),
});

export type HierarchyBody = z.infer<typeof hierarchyBodySchema>;

/** A node together with the edge that leads to it. */
export interface TreeNode {
  id: string;
  isCollapsed: boolean;
  parentId: string | null;
  kind: string;
}

export interface OutlineNode extends TreeNode {
  depth: number;
}

function listTreeNodes({ nodes, edges }: HierarchyBody): TreeNode[] {
  const nodesById = indexById(nodes);
  const edgesByTargetId = new Map(
    edges
      .filter(edge => nodesById.has(edge.fromId))
      .map(edge => [edge.toId, edge]),
  );
  return nodes.map(node => {
    const edge = edgesByTargetId.get(node.id);
    return {
      ...node,
      parentId: edge?.fromId ?? null,
      kind: edge?.kind ?? DEFAULT_EDGE_KIND,
    };
  });
}

/**
 * Returns every node once, in pre-order. A merge can produce edges that are not a forest:
 * an edge from a missing node, a second parent, or a cycle. Those edges are ignored.
 */
export function buildOutline(body: HierarchyBody): OutlineNode[] {
  const nodes = listTreeNodes(body);
  const childrenByParentId = groupByKey(nodes, node => node.parentId);

  const outline = new Map<string, OutlineNode>();
  // No root reaches a cycle, so each node that is left afterwards becomes a root.
  for (const root of [...(childrenByParentId.get(null) ?? []), ...nodes]) {
    const stack: OutlineNode[] = [
      { ...root, parentId: null, kind: DEFAULT_EDGE_KIND, depth: 0 },
    ];
    for (let node = stack.pop(); node !== undefined; node = stack.pop()) {
      if (!outline.has(node.id)) {
        outline.set(node.id, node);
        const children = childrenByParentId.get(node.id) ?? [];
        for (const child of [...children].reverse()) {
          stack.push({ ...child, depth: node.depth + 1 });
        }
      }
    }
  }
  return [...outline.values()];
}

export function buildHierarchyBody(nodes: readonly TreeNode[]): HierarchyBody {
  return {
    nodes: nodes.map(({ id, isCollapsed }) => ({ id, isCollapsed })),
    edges: nodes.flatMap(({ id, parentId, kind }) =>
      parentId === null ? [] : { fromId: parentId, toId: id, kind },
    ),
  };
}

export interface LiveOutlineNode extends OutlineNode {
  /** Counts live objects only. */
  descendantCount: number;
}

/** Omits a deleted member, unless it has live descendants, which it keeps in position. */
export function buildLiveOutline(
  body: HierarchyBody,
  liveMembersById: ReadonlyMap<string, unknown>,
): LiveOutlineNode[] {
  const nodes = buildOutline(body).map(node => ({
    ...node,
    descendantCount: 0,
  }));
  const nodesById = indexById(nodes);
  for (const { id, parentId, descendantCount } of [...nodes].reverse()) {
    const parent = parentId === null ? undefined : nodesById.get(parentId);
    if (parent !== undefined) {
      parent.descendantCount +=
        descendantCount + Number(liveMembersById.has(id));
    }
  }
  return nodes.filter(
    node => liveMembersById.has(node.id) || node.descendantCount > 0,
  );
}
