import type { DataStore } from '../objects/DataStore';
import {
  deleteObjects,
  restoreObjects,
  type RestoreResult,
} from './objectDeletion';

export class TrashService {
  private readonly dataStore: DataStore;

  constructor(dataStore: DataStore) {
    this.dataStore = dataStore;
  }

  deleteObjects(objectIds: readonly string[]): Promise<void> {
    return this.dataStore.runWrite(transaction =>
      deleteObjects(transaction, objectIds),
    );
  }

  restoreObjects(objectIds: readonly string[]): Promise<RestoreResult> {
    return this.dataStore.runWrite(transaction =>
      restoreObjects(transaction, objectIds),
    );
  }
}
