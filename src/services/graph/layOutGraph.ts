import { groupByKey, indexById } from '../../models/arrays';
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
const GROWTH_FACTOR = 1.04;
const MAX_GROWTH_COUNT = 60;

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
  const edgesByPair = groupByKey(edges, edge =>
    [edge.fromId, edge.toId].sort().join(),
  );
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

/** Of two overlapping nodes, lists the later one. */
function listOverlappingNodes(nodes: PlacedNode[]): PlacedNode[] {
  const obstacles: Frame[] = [];
  return nodes.filter(node => {
    const frames = listFrames(node);
    const isFree = frames.every(frame => isFrameFree(frame, obstacles));
    obstacles.push(...frames);
    return !isFree;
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

function moveOutwards(node: PlacedNode): PlacedNode {
  const { x, y } = node.center;
  return placeNode(node, { x: x * GROWTH_FACTOR, y: y * GROWTH_FACTOR });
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

  function listCollidingNodes(candidates: PlacedNode[]): PlacedNode[] {
    const unlabeledChildren = placeLines(branches, candidates)
      .filter(line => line.isLabelCovered)
      .map(({ from, to }) => (to.parentId === from.id ? to : from));
    return [...listOverlappingNodes(candidates), ...unlabeledChildren];
  }

  let nodes = titledNodes.map(node => placeNode(node, positions[node.id]));
  for (let count = 0; count < MAX_GROWTH_COUNT; count += 1) {
    const collidingNodes = listCollidingNodes(nodes);
    if (collidingNodes.length === 0) {
      break;
    }
    nodes = nodes.map(node =>
      collidingNodes.includes(node) ? moveOutwards(node) : node,
    );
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
