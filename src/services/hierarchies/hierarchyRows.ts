import { clampNumber } from '../../models/geometry';
import {
  buildLiveOutline,
  type HierarchyBody,
  type LiveOutlineNode,
} from '../../models/outline';
import type { NodePosition } from './hierarchyNodes';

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

/**
 * A dropped row keeps its depth where its new neighbours allow it, and otherwise takes the
 * nearest depth that they do. Returns null for a drop among its own descendants.
 */
export function findDropPosition(
  rows: readonly HierarchyRow[],
  fromIndex: number,
  toIndex: number,
): NodePosition | null {
  const row = rows[fromIndex];
  const otherRows = rows.filter(other => other !== row);
  const isAmongDescendants =
    toIndex >= fromIndex &&
    otherRows.slice(fromIndex, toIndex).every(other => other.depth > row.depth);
  if (isAmongDescendants) {
    return null;
  }

  const precedingRows = otherRows.slice(0, toIndex);
  const previousRow = precedingRows.at(-1);
  const minDepth = otherRows.at(toIndex)?.depth ?? 0;
  const maxDepth = Math.max(minDepth, previousRow?.depth ?? 0);
  const depth = clampNumber(row.depth, minDepth, maxDepth);
  const parentRow = precedingRows.filter(other => other.depth < depth).at(-1);
  return {
    parentId: parentRow?.id ?? null,
    previousId: previousRow?.id ?? null,
  };
}
