import { addToGroup } from '../../models/arrays';

interface Edge {
  fromId: string;
  toId: string;
}

type AdjacencyMap = Map<string, string[]>;

function buildAdjacencyMap(
  edges: readonly Edge[],
  nodeKey: keyof Edge,
  neighborKey: keyof Edge,
): AdjacencyMap {
  const adjacencyMap: AdjacencyMap = new Map();
  for (const edge of edges) {
    addToGroup(adjacencyMap, edge[nodeKey], edge[neighborKey]);
  }
  return adjacencyMap;
}

/**
 * Returns the unvisited nodes that `startId` reaches, in post-order, and adds them
 * to `visitedIds`. It is iterative because a long chain would overflow the call stack.
 */
function traverseDepthFirst(
  startId: string,
  adjacencyMap: AdjacencyMap,
  visitedIds: Set<string>,
): string[] {
  const postOrderIds: string[] = [];
  const stack = [{ id: startId, isExpanded: false }];
  for (let frame = stack.pop(); frame !== undefined; frame = stack.pop()) {
    const { id, isExpanded } = frame;
    if (isExpanded) {
      postOrderIds.push(id);
    } else if (!visitedIds.has(id)) {
      visitedIds.add(id);
      stack.push({ id, isExpanded: true });
      for (const neighborId of adjacencyMap.get(id) ?? []) {
        stack.push({ id: neighborId, isExpanded: false });
      }
    }
  }
  return postOrderIds;
}

/**
 * Returns the edges that lie on a cycle, in their given order: those with both
 * ends in one strongly connected component (Kosaraju's algorithm, linear time).
 */
export function findCyclicEdges<Item extends Edge>(
  edges: readonly Item[],
): Item[] {
  const successors = buildAdjacencyMap(edges, 'fromId', 'toId');
  const visitedIds = new Set<string>();
  const postOrderIds = edges.flatMap(edge =>
    traverseDepthFirst(edge.fromId, successors, visitedIds),
  );

  const predecessors = buildAdjacencyMap(edges, 'toId', 'fromId');
  const assignedIds = new Set<string>();
  const rootIdsById = new Map<string, string>();
  for (const rootId of postOrderIds.reverse()) {
    for (const id of traverseDepthFirst(rootId, predecessors, assignedIds)) {
      rootIdsById.set(id, rootId);
    }
  }
  return edges.filter(
    edge => rootIdsById.get(edge.fromId) === rootIdsById.get(edge.toId),
  );
}
