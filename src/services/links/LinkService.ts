import type { Relation, RelationDirection } from '../../models/links';
import type { Link } from '../../models/records';
import { RelationRepository } from '../../repositories/RelationRepository';
import type { DataStore } from '../objects/DataStore';
import { changeLinkKind, createLink, deleteLink } from './linkWrites';

const PREVIEW_SIZE = 8;
const PAGE_SIZE = 100;

/** The first relations in one direction. */
export interface RelationPreview {
  relations: Relation[];
  totalCount: number;
}

export type RelationSummary = Record<RelationDirection, RelationPreview>;

export interface RelationPage {
  items: Relation[];
  /** The offset of the next page, or null on the last page. */
  nextCursor: number | null;
}

async function readPreview(
  repository: RelationRepository,
  objectId: string,
  direction: RelationDirection,
): Promise<RelationPreview> {
  const relations = await repository.listRelations(
    objectId,
    direction,
    PREVIEW_SIZE,
    0,
  );
  const totalCount =
    relations.length < PREVIEW_SIZE
      ? relations.length
      : await repository.countRelations(objectId, direction);
  return { relations, totalCount };
}

export class LinkService {
  private readonly dataStore: DataStore;

  constructor(dataStore: DataStore) {
    this.dataStore = dataStore;
  }

  createLink(fromId: string, toId: string, kind: string): Promise<Link> {
    return this.dataStore.runWrite(transaction =>
      createLink(transaction, fromId, toId, kind),
    );
  }

  deleteLink(linkId: string): Promise<Link> {
    return this.dataStore.runWrite(transaction =>
      deleteLink(transaction, linkId),
    );
  }

  /** Undoes `deleteLink`. The rules of `createLink` apply again. */
  restoreLink({ fromId, toId, kind }: Link): Promise<Link> {
    return this.createLink(fromId, toId, kind);
  }

  changeLinkKind(linkId: string, kind: string): Promise<Link> {
    return this.dataStore.runWrite(transaction =>
      changeLinkKind(transaction, linkId, kind),
    );
  }

  getRelationSummary(objectId: string): Promise<RelationSummary> {
    return this.dataStore.runRead(async sql => {
      const repository = new RelationRepository(sql);
      return {
        outgoing: await readPreview(repository, objectId, 'outgoing'),
        incoming: await readPreview(repository, objectId, 'incoming'),
      };
    });
  }

  async listRelationPage(
    objectId: string,
    direction: RelationDirection,
    offset: number,
  ): Promise<RelationPage> {
    const items = await this.dataStore.runRead(sql =>
      new RelationRepository(sql).listRelations(
        objectId,
        direction,
        PAGE_SIZE,
        offset,
      ),
    );
    const isLastPage = items.length < PAGE_SIZE;
    return { items, nextCursor: isLastPage ? null : offset + PAGE_SIZE };
  }
}
