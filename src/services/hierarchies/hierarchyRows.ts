import {
  buildLiveOutline,
  type HierarchyBody,
  type LiveOutlineNode,
} from '../../models/outline';

export interface HierarchyRow extends LiveOutlineNode {
  /** The depths of the ancestors whose connector line continues below this row. */
  lineDepths: readonly number[];
}

/** Returns the rows on screen: the live outline without the descendants of collapsed nodes. */
export function listHierarchyRows(
  body: HierarchyBody,
  liveMembersById: ReadonlyMap<string, unknown>,
): HierarchyRow[] {
  const nodes = buildLiveOutline(body, liveMembersById);
  const lastChildIds = new Map(nodes.map(node => [node.parentId, node.id]));
  const rowsById = new Map<string, HierarchyRow>();

  for (const node of nodes) {
    if (node.parentId === null) {
      rowsById.set(node.id, { ...node, lineDepths: [] });
      continue;
    }
    const parent = rowsById.get(node.parentId);
    if (parent !== undefined && !parent.isCollapsed) {
      const lineDepths =
        lastChildIds.get(parent.id) === node.id
          ? parent.lineDepths
          : [...parent.lineDepths, parent.depth];
      rowsById.set(node.id, { ...node, lineDepths });
    }
  }
  return [...rowsById.values()];
}
