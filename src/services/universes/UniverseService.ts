import type { Universe } from '../../models/records';
import type { UniverseSummary } from '../../models/universes';
import type { DataStore } from '../objects/DataStore';
import { assertUniverseCapacity } from '../objects/freeLimits';
import { createUniverse } from './universeRecords';
import { listUniverseSummaries } from './universeSummaries';

export class UniverseService {
  private readonly dataStore: DataStore;

  constructor(dataStore: DataStore) {
    this.dataStore = dataStore;
  }

  /** In order of creation. */
  listUniverses(): Promise<UniverseSummary[]> {
    return this.dataStore.runRead(listUniverseSummaries);
  }

  /** Throws `FreeLimitError` at the limit, so a screen can refuse before the user types. */
  assertCanCreateUniverse(): Promise<void> {
    return this.dataStore.runRead(sql => assertUniverseCapacity(sql, 1));
  }

  createUniverse(name: string): Promise<Universe> {
    return this.dataStore.runWrite(transaction =>
      createUniverse(transaction, name),
    );
  }
}
