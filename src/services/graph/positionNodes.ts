import { forceCollide, forceSimulation, forceX, forceY } from 'd3-force';
import type { Point } from '../../models/geometry';
import type { GraphNode } from '../../models/graph';

type TreeNode = Pick<GraphNode, 'id' | 'parentId'>;

interface Body extends Point {
  id: string;
  target: Point;
}

/** The rings are ellipses that suit a phone held upright. */
const ASPECT_RATIO = 1.5;
const MIN_RING_RADIUS = 122;
const RING_GAP = 96;
/** The radius that a ring needs for each of its slots. */
const RADIUS_PER_SLOT = 13;
/** Below 1, because the outer ring is longer than the inner one. */
const SLOTS_PER_CHILD = 0.6;
/** A ring with few neighbours keeps them above and below the centre card, where their labels need less width. */
const MAX_SPARSE_BRANCH_COUNT = 8;
const SPARSE_RING_EXPONENT = 0.35;
const COLLISION_RADIUS = 52;
const TICK_COUNT = 60;

/** A smaller `exponent` moves points away from the horizontal axis. */
function getRingPoint(
  turnFraction: number,
  radius: number,
  exponent = 1,
): Point {
  const angle = 2 * Math.PI * turnFraction;
  const cosine = Math.cos(angle);
  return {
    x: -Math.sin(angle) * radius,
    y: Math.sign(cosine) * Math.abs(cosine) ** exponent * radius * ASPECT_RATIO,
  };
}

/** Gives each neighbour a sector with space for its children, so that branches do not cross. */
function listTargets([center, ...nodes]: TreeNode[]): Omit<
  Body,
  keyof Point
>[] {
  const listChildren = ({ id }: TreeNode): TreeNode[] =>
    nodes.filter(node => node.parentId === id);
  const branches = listChildren(center).map(node => {
    const children = listChildren(node);
    return {
      id: node.id,
      children,
      slotCount: Math.max(1, children.length * SLOTS_PER_CHILD),
    };
  });
  const totalSlotCount = branches.reduce(
    (total, branch) => total + branch.slotCount,
    0,
  );
  const radius = Math.max(MIN_RING_RADIUS, totalSlotCount * RADIUS_PER_SLOT);

  const exponent =
    branches.length <= MAX_SPARSE_BRANCH_COUNT ? SPARSE_RING_EXPONENT : 1;

  // The first branch points straight down, unless another would then be horizontal.
  let startSlot = branches.length % 4 === 0 ? 0 : -branches[0].slotCount / 2;
  return branches.flatMap(({ id, children, slotCount }) => {
    const firstSlot = startSlot;
    const getTurnFraction = (sectorFraction: number): number =>
      (firstSlot + slotCount * sectorFraction) / totalSlotCount;
    startSlot += slotCount;
    return [
      { id, target: getRingPoint(getTurnFraction(0.5), radius, exponent) },
      ...children.map((child, index) => ({
        id: child.id,
        target: getRingPoint(
          getTurnFraction((index + 0.5) / children.length),
          radius + RING_GAP,
        ),
      })),
    ];
  });
}

/** Puts the first node at the origin. The result is deterministic, because d3-force seeds its own generator. */
export function positionNodes(nodes: TreeNode[]): Map<string, Point> {
  const origin = { x: 0, y: 0 };
  const bodies = [
    { id: nodes[0].id, target: origin, ...origin, fx: 0, fy: 0 },
    ...listTargets(nodes).map(body => ({ ...body, ...body.target })),
  ];
  forceSimulation<Body>(bodies)
    .force(
      'x',
      forceX<Body>(({ target }) => target.x),
    )
    .force(
      'y',
      forceY<Body>(({ target }) => target.y),
    )
    .force('collision', forceCollide(COLLISION_RADIUS))
    .stop()
    .tick(TICK_COUNT);
  return new Map(bodies.map(({ id, x, y }) => [id, { x, y }]));
}
