import { RecordNotFoundError } from '../../models/errors';
import { moveItem } from '../../models/moveItem';
import {
  buildHierarchyBody,
  buildOutline,
  DEFAULT_EDGE_KIND,
  type HierarchyBody,
  type TreeNode,
} from '../../models/outline';
import { validateLinkKind } from '../links/linkWrites';

// The write path, not these functions, rejects a body whose edges close a dependency cycle.

function getNodeIndex(nodes: readonly TreeNode[], nodeId: string): number {
  const index = nodes.findIndex(node => node.id === nodeId);
  if (index === -1) {
    throw new RecordNotFoundError('node', nodeId);
  }
  return index;
}

/** Skips the objects that `nodes` already holds. */
function createNodes(
  nodes: readonly TreeNode[],
  objectIds: readonly string[],
  parentId: string | null,
): TreeNode[] {
  const presentIds = new Set(nodes.map(node => node.id));
  return [...new Set(objectIds)]
    .filter(id => !presentIds.has(id))
    .map(id => ({ id, isCollapsed: false, parentId, kind: DEFAULT_EDGE_KIND }));
}

export function setCollapsed(
  body: HierarchyBody,
  nodeId: string | null,
  isCollapsed: boolean,
): HierarchyBody {
  return {
    ...body,
    nodes: body.nodes.map(node =>
      node.id === nodeId ? { ...node, isCollapsed } : node,
    ),
  };
}

export function setAllCollapsed(
  body: HierarchyBody,
  isCollapsed: boolean,
): HierarchyBody {
  return { ...body, nodes: body.nodes.map(node => ({ ...node, isCollapsed })) };
}

/** Appends the objects under `parentId`, which it expands, or at the top level when that is null. */
export function addChildren(
  body: HierarchyBody,
  parentId: string | null,
  objectIds: readonly string[],
): HierarchyBody {
  const nodes = buildOutline(body);
  const children = createNodes(nodes, objectIds, parentId);
  return setCollapsed(
    buildHierarchyBody([...nodes, ...children]),
    parentId,
    false,
  );
}

/** Inserts the objects after `nodeId`, at its level. */
export function addSiblings(
  body: HierarchyBody,
  nodeId: string,
  objectIds: readonly string[],
): HierarchyBody {
  const nodes: TreeNode[] = buildOutline(body);
  const index = getNodeIndex(nodes, nodeId);
  const siblings = createNodes(nodes, objectIds, nodes[index].parentId);
  nodes.splice(index + 1, 0, ...siblings);
  return buildHierarchyBody(nodes);
}

/** Sets the kind of the edge that leads to the node. A top-level node has none. */
export function setEdgeKind(
  body: HierarchyBody,
  nodeId: string,
  kindInput: string,
): HierarchyBody {
  const nodes = buildOutline(body);
  nodes[getNodeIndex(nodes, nodeId)].kind = validateLinkKind(kindInput);
  return buildHierarchyBody(nodes);
}

/** Makes the node the last child of `siblingId`. The caller names it, because the adjacent sibling may be hidden. */
export function indentNode(
  body: HierarchyBody,
  nodeId: string,
  siblingId: string,
): HierarchyBody {
  const nodes = buildOutline(body);
  const [node] = nodes.splice(getNodeIndex(nodes, nodeId), 1);
  nodes.push({ ...node, parentId: siblingId });
  return setCollapsed(buildHierarchyBody(nodes), siblingId, false);
}

/** Makes the node the next sibling of its parent. */
export function outdentNode(
  body: HierarchyBody,
  nodeId: string,
): HierarchyBody {
  const nodes = buildOutline(body);
  const [node] = nodes.splice(getNodeIndex(nodes, nodeId), 1);
  if (node.parentId === null) {
    return body;
  }
  const parentIndex = getNodeIndex(nodes, node.parentId);
  const { parentId } = nodes[parentIndex];
  nodes.splice(parentIndex + 1, 0, { ...node, parentId });
  return buildHierarchyBody(nodes);
}

/** Moves the node, with its descendants, to the position of `siblingId`. */
export function reorderNode(
  body: HierarchyBody,
  nodeId: string,
  siblingId: string,
): HierarchyBody {
  const nodes = buildOutline(body);
  return buildHierarchyBody(
    moveItem(
      nodes,
      getNodeIndex(nodes, nodeId),
      getNodeIndex(nodes, siblingId),
    ),
  );
}

export interface NodePosition {
  parentId: string | null;
  /** The node before it in the outline, at any depth. Null is the outline's start. */
  previousId: string | null;
}

/** Moves the node with its descendants. `position` must be outside them. */
export function moveNode(
  body: HierarchyBody,
  nodeId: string,
  { parentId, previousId }: NodePosition,
): HierarchyBody {
  const nodes = buildOutline(body);
  const [node] = nodes.splice(getNodeIndex(nodes, nodeId), 1);
  const index = previousId === null ? 0 : getNodeIndex(nodes, previousId) + 1;
  nodes.splice(index, 0, { ...node, parentId });
  return buildHierarchyBody(nodes);
}

/** The node's children take its position. Their relations were with it, so they become plain children. */
export function removeNode(body: HierarchyBody, nodeId: string): HierarchyBody {
  const nodes = buildOutline(body);
  const [{ parentId }] = nodes.splice(getNodeIndex(nodes, nodeId), 1);
  return buildHierarchyBody(
    nodes.map(node =>
      node.parentId === nodeId
        ? { ...node, parentId, kind: DEFAULT_EDGE_KIND }
        : node,
    ),
  );
}
