import type {
  DiagramBody,
  DiagramEdge,
} from '../../models/objectTypes/diagram';

function hasEdge(body: DiagramBody, fromId: string, toId: string): boolean {
  return body.edges.some(edge => edge.fromId === fromId && edge.toId === toId);
}

export function createEdge(
  id: string,
  fromId: string,
  toId: string,
): DiagramEdge {
  return { id, fromId, toId, label: '', line: 'solid', arrowheads: 'end' };
}

/** Two different shapes have at most one edge in each direction. */
export function canConnect(
  body: DiagramBody,
  fromId: string,
  toId: string,
): boolean {
  return fromId !== toId && !hasEdge(body, fromId, toId);
}

/** Returns `body` when `canConnect` is false. */
export function addEdge(body: DiagramBody, edge: DiagramEdge): DiagramBody {
  return canConnect(body, edge.fromId, edge.toId)
    ? { ...body, edges: [...body.edges, edge] }
    : body;
}

export function updateEdge(
  body: DiagramBody,
  edgeId: string,
  changes: Partial<Omit<DiagramEdge, 'id'>>,
): DiagramBody {
  return {
    ...body,
    edges: body.edges.map(edge =>
      edge.id === edgeId ? { ...edge, ...changes } : edge,
    ),
  };
}

/** Returns `body` when the opposite edge exists. */
export function reverseEdge(
  body: DiagramBody,
  { id, fromId, toId }: DiagramEdge,
): DiagramBody {
  return canConnect(body, toId, fromId)
    ? updateEdge(body, id, { fromId: toId, toId: fromId })
    : body;
}

export function removeEdge(body: DiagramBody, edgeId: string): DiagramBody {
  return { ...body, edges: body.edges.filter(({ id }) => id !== edgeId) };
}
