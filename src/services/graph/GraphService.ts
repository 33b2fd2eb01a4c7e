import type { GraphDepth, LinkGraph } from '../../models/graph';
import { ObjectRepository } from '../../repositories/ObjectRepository';
import { RelationRepository } from '../../repositories/RelationRepository';
import type { DataStore } from '../objects/DataStore';
import { GraphBuilder } from './GraphBuilder';

/** The number of nodes that the first and the second step may add. */
const MAX_NODE_COUNTS = [16, 24];

export class GraphService {
  private readonly dataStore: DataStore;

  constructor(dataStore: DataStore) {
    this.dataStore = dataStore;
  }

  /** Runs one statement per step, plus two. Returns null if the object is missing or deleted. */
  readGraph(objectId: string, depth: GraphDepth): Promise<LinkGraph | null> {
    return this.dataStore.runRead(async sql => {
      const [center] = await new ObjectRepository(sql).findHeadersByIds([
        objectId,
      ]);
      if (center?.deletedAt !== null) {
        return null;
      }
      const repository = new RelationRepository(sql);
      const builder = new GraphBuilder(center);
      for (const maxNodeCount of MAX_NODE_COUNTS.slice(0, depth)) {
        const relations = await repository.listFirstRelations(
          builder.listFrontierIds(),
          maxNodeCount,
        );
        builder.expandFrontier(relations, maxNodeCount);
      }
      return builder.buildGraph(
        await repository.countRelationsByObject(builder.listNodeIds()),
      );
    });
  }
}
