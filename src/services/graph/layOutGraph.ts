import { indexById } from '../../models/arrays';
import {
  centerFrame,
  expandFrame,
  getBounds,
  interpolatePoints,
  intersectsFrame,
  type Frame,
  type Point,
} from '../../models/geometry';
import {
  estimateLabelSize,
  findExitPoint,
  placeNode,
  type PlacedNode,
  type TitledNode,
} from './nodeGeometry';
import { positionNodes } from './positionNodes';

/** Positions along a line, in the order that a label tries them. */
const LABEL_FRACTIONS = [0.5, 0.6, 0.4, 0.7, 0.3, 0.8, 0.2];
/** Keeps a label off the arrowheads. */
const NODE_CLEARANCE = 8;
const LABEL_CLEARANCE = 2;
const GROWTH_FACTOR = 1.06;
const MAX_GROWTH_COUNT = 16;

export interface LabeledEdge {
  fromId: string;
  toId: string;
  label: string;
}

/** All edges between two nodes. */
interface Connection extends LabeledEdge {
  isMutual: boolean;
}

export interface GraphLine extends Connection {
  from: PlacedNode;
  to: PlacedNode;
  start: Point;
  end: Point;
  labelFrame: Frame;
  /** The label found no free position. */
  isLabelCovered: boolean;
}

export interface GraphLayout {
  nodes: PlacedNode[];
  lines: GraphLine[];
  bounds: Frame | null;
}

function mergeEdges(edges: LabeledEdge[]): Connection[] {
  const edgesByPair = new Map<string, LabeledEdge[]>();
  for (const edge of edges) {
    const key = [edge.fromId, edge.toId].sort().join();
    edgesByPair.set(key, [...(edgesByPair.get(key) ?? []), edge]);
  }
  return [...edgesByPair.values()].map(pairEdges => ({
    ...pairEdges[0],
    label: [...new Set(pairEdges.map(edge => edge.label))].join(', '),
    isMutual: pairEdges.some(edge => edge.fromId !== pairEdges[0].fromId),
  }));
}

function listFrames(node: PlacedNode): Frame[] {
  return [node.shapeFrame, node.titleFrame];
}

function isFrameFree(frame: Frame, obstacles: Frame[]): boolean {
  return !obstacles.some(obstacle => intersectsFrame(frame, obstacle));
}

function hasOverlap(nodes: PlacedNode[]): boolean {
  return nodes.some((node, index) => {
    const obstacles = nodes.slice(0, index).flatMap(listFrames);
    return !listFrames(node).every(frame => isFrameFree(frame, obstacles));
  });
}

/** Earlier connections have the first choice of label positions. */
function placeLines(
  connections: Connection[],
  nodes: PlacedNode[],
): GraphLine[] {
  const nodesById = Object.fromEntries(indexById(nodes));
  const obstacles = nodes
    .flatMap(listFrames)
    .map(frame => expandFrame(frame, NODE_CLEARANCE));

  return connections.map(connection => {
    const from = nodesById[connection.fromId];
    const to = nodesById[connection.toId];
    const start = findExitPoint(from, to.center);
    const end = findExitPoint(to, from.center);
    const size = estimateLabelSize(connection.label);
    const candidates = LABEL_FRACTIONS.map(fraction =>
      centerFrame(size, interpolatePoints(start, end, fraction)),
    );
    const freeFrame = candidates.find(frame => isFrameFree(frame, obstacles));
    if (freeFrame) {
      obstacles.push(expandFrame(freeFrame, LABEL_CLEARANCE));
    }
    return {
      ...connection,
      from,
      to,
      start,
      end,
      labelFrame: freeFrame ?? candidates[0],
      isLabelCovered: !freeFrame,
    };
  });
}

/** Spreads the nodes until neither they nor the labels between parents and children overlap. */
export function layOutGraph(
  titledNodes: TitledNode[],
  edges: LabeledEdge[],
): GraphLayout {
  const positions = Object.fromEntries(positionNodes(titledNodes));
  const nodesById = indexById(titledNodes);
  const isBranch = ({ fromId, toId }: Connection): boolean =>
    nodesById.get(fromId)?.parentId === toId ||
    nodesById.get(toId)?.parentId === fromId;
  const connections = mergeEdges(edges);
  const branches = connections.filter(isBranch);

  function placeNodes(scale: number): PlacedNode[] {
    return titledNodes.map(node => {
      const { x, y } = positions[node.id];
      return placeNode(node, { x: x * scale, y: y * scale });
    });
  }

  function isCrowded(candidates: PlacedNode[]): boolean {
    return (
      hasOverlap(candidates) ||
      placeLines(branches, candidates).some(line => line.isLabelCovered)
    );
  }

  let nodes = placeNodes(1);
  for (
    let count = 1;
    count <= MAX_GROWTH_COUNT && isCrowded(nodes);
    count += 1
  ) {
    nodes = placeNodes(GROWTH_FACTOR ** count);
  }
  const crossConnections = connections.filter(
    connection => !isBranch(connection),
  );
  return {
    nodes,
    lines: placeLines([...branches, ...crossConnections], nodes),
    bounds: getBounds(nodes.flatMap(listFrames)),
  };
}
