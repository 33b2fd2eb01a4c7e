import type { DataObject } from '../../models/records';
import type { DataStore } from '../objects/DataStore';
import { duplicateObject } from './duplicateObject';
import { moveObject } from './moveObject';

export class ObjectTransferService {
  private readonly dataStore: DataStore;

  constructor(dataStore: DataStore) {
    this.dataStore = dataStore;
  }

  duplicateObject(objectId: string, title: string): Promise<DataObject> {
    return this.dataStore.runWrite(transaction =>
      duplicateObject(transaction, objectId, title),
    );
  }

  moveObject(objectId: string, universeId: string): Promise<void> {
    return this.dataStore.runWrite(transaction =>
      moveObject(transaction, objectId, universeId),
    );
  }
}
