import type {
  ObjectListCursor,
  ObjectListFilter,
  ObjectListPage,
} from '../../models/objectList';
import { ObjectListRepository } from '../../repositories/ObjectListRepository';
import type { DataStore } from '../objects/DataStore';

const PAGE_SIZE = 50;

export class ObjectListService {
  private readonly dataStore: DataStore;

  constructor(dataStore: DataStore) {
    this.dataStore = dataStore;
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
