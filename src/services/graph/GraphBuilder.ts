import type {
  GraphEdge,
  GraphNode,
  LinkGraph,
  RelationCounts,
} from '../../models/graph';
import type { RelatedObject, Relation } from '../../models/links';
import type { SubjectRelation } from '../../repositories/RelationRepository';

/** Takes one relation from each object and direction in turn, so that a hub does not use up the limit. */
function interleaveRelations(relations: SubjectRelation[]): SubjectRelation[] {
  const countsByGroup = new Map<string, number>();
  return relations
    .map((relation, index) => {
      const group = `${relation.subjectId}/${relation.direction}`;
      const rank = countsByGroup.get(group) ?? 0;
      countsByGroup.set(group, rank + 1);
      return { relation, rank, index };
    })
    .sort((a, b) => a.rank - b.rank || a.index - b.index)
    .map(({ relation }) => relation);
}

/** Collects a graph one step at a time. */
export class GraphBuilder {
  private readonly center: RelatedObject;
  private readonly nodes = new Map<
    string,
    Omit<GraphNode, 'relationCounts' | 'hiddenCount'>
  >();
  private readonly edges = new Map<string, GraphEdge>();
  private readonly expandedIds = new Set<string>();

  constructor(center: RelatedObject) {
    this.center = center;
    this.addNode({ object: center, universeName: null }, null);
  }

  listNodeIds(): string[] {
    return [...this.nodes.keys()];
  }

  /** The nodes whose relations have not been added yet. */
  listFrontierIds(): string[] {
    return this.listNodeIds().filter(id => !this.expandedIds.has(id));
  }

  /** Adds the frontier's `relations`, except those that need more than `maxNewNodeCount` new nodes. */
  expandFrontier(relations: SubjectRelation[], maxNewNodeCount: number): void {
    this.listFrontierIds().forEach(id => this.expandedIds.add(id));
    const maxNodeCount = this.nodes.size + maxNewNodeCount;
    for (const relation of interleaveRelations(relations)) {
      if (
        !this.nodes.has(relation.object.id) &&
        this.nodes.size < maxNodeCount
      ) {
        this.addNode(relation, relation.subjectId);
      }
      if (this.nodes.has(relation.object.id)) {
        this.addEdge(relation);
      }
    }
  }

  buildGraph(countsById: ReadonlyMap<string, RelationCounts>): LinkGraph {
    const edges = [...this.edges.values()];
    const nodes = [...this.nodes.values()].map(node => {
      const relationCounts = countsById.get(node.id) ?? {
        outgoing: 0,
        incoming: 0,
      };
      // A container does not count its members as links.
      const shownCount =
        edges.filter(edge => edge.toId === node.id).length +
        edges.filter(
          edge => edge.fromId === node.id && edge.origin !== 'container',
        ).length;
      const hiddenCount = this.expandedIds.has(node.id)
        ? relationCounts.outgoing + relationCounts.incoming - shownCount
        : 0;
      return { ...node, relationCounts, hiddenCount };
    });
    return { nodes, edges: edges.filter(edge => edge.fromId !== edge.toId) };
  }

  private addNode(
    { object, universeName }: Pick<Relation, 'object' | 'universeName'>,
    parentId: string | null,
  ): void {
    const isForeign = object.universeId !== this.center.universeId;
    this.nodes.set(object.id, {
      id: object.id,
      object,
      universeName: isForeign ? universeName : null,
      parentId,
    });
  }

  private addEdge({
    subjectId,
    object,
    direction,
    origin,
    name,
  }: SubjectRelation): void {
    const [fromId, toId] =
      direction === 'outgoing'
        ? [subjectId, object.id]
        : [object.id, subjectId];
    const edge = { fromId, toId, origin, name };
    this.edges.set(JSON.stringify(edge), edge);
  }
}
