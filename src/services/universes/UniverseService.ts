import type { OperationOptions } from '../../models/operations';
import type { Universe } from '../../models/records';
import type { UniverseOverview, UniverseSummary } from '../../models/universes';
import type { DataStore } from '../objects/DataStore';
import { assertUniverseCapacity } from '../objects/freeLimits';
import type { RestoreResult } from '../trash/objectDeletion';
import { copyUniverse } from './universeCopy';
import { deleteUniverse, restoreUniverse } from './universeDeletion';
import { createUniverse, getVisibleUniverse } from './universeRecords';
import { readUniverseSource } from './universeSource';
import {
  findUniverseOverview,
  listUniverseSummaries,
} from './universeSummaries';

export class UniverseService {
  private readonly dataStore: DataStore;

  constructor(dataStore: DataStore) {
    this.dataStore = dataStore;
  }

  /** In order of creation. */
  listUniverses(): Promise<UniverseSummary[]> {
    return this.dataStore.runRead(listUniverseSummaries);
  }

  /** Returns null when the universe is missing or deleted. */
  findOverview(universeId: string): Promise<UniverseOverview | null> {
    return this.dataStore.runRead(sql => findUniverseOverview(sql, universeId));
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

  updateUniverse(
    universeId: string,
    changes: Partial<Pick<Universe, 'name' | 'hideUnusedTypes'>>,
  ): Promise<void> {
    return this.dataStore.runWrite(async transaction => {
      const universe = await getVisibleUniverse(transaction.sql, universeId);
      await transaction.saveUniverses([{ ...universe, ...changes }]);
    });
  }

  duplicateUniverse(
    universeId: string,
    name: string,
    options: OperationOptions = {},
  ): Promise<Universe> {
    return this.dataStore.runWrite(async transaction => {
      const source = await readUniverseSource(
        transaction.sql,
        universeId,
        options,
      );
      return copyUniverse(transaction, source, name);
    });
  }

  deleteUniverse(
    universeId: string,
    options?: OperationOptions,
  ): Promise<void> {
    return this.dataStore.runWrite(transaction =>
      deleteUniverse(transaction, universeId, options),
    );
  }

  restoreUniverse(
    universeId: string,
    options?: OperationOptions,
  ): Promise<RestoreResult> {
    return this.dataStore.runWrite(transaction =>
      restoreUniverse(transaction, universeId, options),
    );
  }
}
