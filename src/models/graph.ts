import type { RelatedObject, Relation, RelationDirection } from './links';

export const GRAPH_DEPTHS = [1, 2] as const;

export type GraphDepth = (typeof GRAPH_DEPTHS)[number];
export type RelationCounts = Record<RelationDirection, number>;

export interface GraphNode {
  id: string;
  object: RelatedObject;
  /** Null in the centre's universe. */
  universeName: string | null;
  /** The node through which this one was reached. Null for the centre. */
  parentId: string | null;
  relationCounts: RelationCounts;
  /** The node's relations that are within the graph's depth, but did not fit. */
  hiddenCount: number;
}

export interface GraphEdge extends Pick<Relation, 'origin' | 'name'> {
  fromId: string;
  toId: string;
}

export interface LinkGraph {
  /** The centre is first, and each node follows its parent. */
  nodes: GraphNode[];
  edges: GraphEdge[];
}
