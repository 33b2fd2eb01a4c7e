import type {
  ObjectListCursor,
  ObjectListFilter,
  ObjectListItem,
  ObjectListPage,
} from '../../models/objectList';
import type { DataObject } from '../../models/records';
import { ObjectListRepository } from '../../repositories/ObjectListRepository';
import { ObjectRepository } from '../../repositories/ObjectRepository';
import type { DataStore } from '../objects/DataStore';

const PAGE_SIZE = 50;

export class ObjectListService {
  private readonly dataStore: DataStore;

  constructor(dataStore: DataStore) {
    this.dataStore = dataStore;
  }

  /** Omits missing and deleted objects. The order is unspecified. */
  listItemsByIds(objectIds: readonly string[]): Promise<ObjectListItem[]> {
    return this.dataStore.runRead(sql =>
      new ObjectListRepository(sql).listItemsByIds(objectIds),
    );
  }

  /** Like `listItemsByIds`, with bodies instead of link counts. */
  async listObjectsByIds(objectIds: readonly string[]): Promise<DataObject[]> {
    const objects = await this.dataStore.runRead(sql =>
      new ObjectRepository(sql).findByIds(objectIds),
    );
    return objects.filter(object => object.deletedAt === null);
  }

  /** `cursor` is null for the first page. */
  listPage(
    filter: ObjectListFilter,
    cursor: ObjectListCursor | null,
  ): Promise<ObjectListPage> {
    return this.dataStore.runRead(sql =>
      new ObjectListRepository(sql).listPage(filter, cursor, PAGE_SIZE),
    );
  }
}
