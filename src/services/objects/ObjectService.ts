import type { DataObject, ObjectHeader } from '../../models/records';
import { ObjectRepository } from '../../repositories/ObjectRepository';
import { RecentObjectRepository } from '../../repositories/RecentObjectRepository';
import type { DataStore } from './DataStore';
import { assertObjectCapacity } from './freeLimits';
import { buildObject, type NewObjectInput } from './recordFactory';

export class ObjectService {
  private readonly dataStore: DataStore;

  constructor(dataStore: DataStore) {
    this.dataStore = dataStore;
  }

  /** Includes an object that is in Trash. */
  findObject(objectId: string): Promise<DataObject | null> {
    return this.dataStore.runRead(sql =>
      new ObjectRepository(sql).findById(objectId),
    );
  }

  /** Omits missing and deleted objects. The order is unspecified. */
  async listLiveHeaders(objectIds: readonly string[]): Promise<ObjectHeader[]> {
    const headersById = await this.dataStore.runRead(sql =>
      new ObjectRepository(sql).readLiveHeadersById(objectIds),
    );
    return [...headersById.values()];
  }

  /** The objects of all universes that were updated last, newest first. */
  listRecentHeaders(limit: number, typeId?: string): Promise<ObjectHeader[]> {
    return this.dataStore.runRead(sql =>
      new RecentObjectRepository(sql).listHeaders(limit, { typeId }),
    );
  }

  /** The universe's objects of `typeIds` that were updated last, newest first. */
  listRecentHeadersOfTypes(
    universeId: string,
    typeIds: readonly string[],
    limit: number,
  ): Promise<ObjectHeader[]> {
    return this.dataStore.runRead(async sql => {
      const repository = new RecentObjectRepository(sql);
      const headers: ObjectHeader[] = [];
      for (const typeId of typeIds) {
        headers.push(
          ...(await repository.listHeaders(limit, { typeId, universeId })),
        );
      }
      return headers
        .sort((left, right) => right.updatedAt - left.updatedAt)
        .slice(0, limit);
    });
  }

  /** Throws `FreeLimitError` when the universe is full, so a screen can refuse before the user types. */
  assertCanCreateObject(universeId: string): Promise<void> {
    return this.dataStore.runRead(sql =>
      assertObjectCapacity(sql, universeId, 1),
    );
  }

  createObject(input: NewObjectInput): Promise<DataObject> {
    return this.dataStore.runWrite(async transaction => {
      const [object] = await transaction.saveObjects([
        buildObject(transaction.createBaseRecord(), input),
      ]);
      return object;
    });
  }

  /** Reads and writes in one transaction, so `applyUpdate` always sees the current version. */
  updateObject<Body = unknown>(
    objectId: string,
    applyUpdate: (object: DataObject<Body>) => DataObject<Body>,
  ): Promise<DataObject> {
    return this.dataStore.runWrite(async transaction => {
      const current = await transaction.getLiveObject<Body>(objectId);
      const [object] = await transaction.saveObjects([applyUpdate(current)]);
      return object;
    });
  }
}
