import { UnsupportedRecordError } from '../../models/errors';
import type { DataObject } from '../../models/records';
import type { StoredRevision } from '../../models/revisions';
import type { Conflict } from '../../models/sync';
import { ConflictRepository } from '../../repositories/ConflictRepository';
import { ObjectRepository } from '../../repositories/ObjectRepository';
import { RevisionRepository } from '../../repositories/RevisionRepository';
import { snapshotVersions } from '../history/versions';
import { dropCyclicDependencies } from '../links/dependencyCycles';
import type { DataStore } from '../objects/DataStore';
import type { WriteTransaction } from '../objects/WriteTransaction';
import { restoreCustomTypes } from '../types/restoreCustomTypes';
import { createConflictRecord } from './conflictRule';
import { getConflictContent, storeConflicts } from './conflicts';
import { readSyncRecords } from './localRecords';
import { RECORD_DEFINITIONS } from './recordDefinitions';
import { storePlaceholderUniverses } from './tombstones';

async function markSeen(
  { sql, changes }: WriteTransaction,
  conflictIds: readonly string[],
): Promise<void> {
  await new ConflictRepository(sql).markSeen(conflictIds);
  changes.syncLists.add('conflicts');
}

async function restoreObject(
  transaction: WriteTransaction,
  object: DataObject,
): Promise<void> {
  const replaced = await new ObjectRepository(transaction.sql).findByIds([
    object.id,
  ]);
  await snapshotVersions(transaction, replaced, 'restore');
  await restoreCustomTypes(transaction, [object.typeId]);
  await transaction.saveObjects([object]);
  await dropCyclicDependencies(transaction, [object.id]);
  await storePlaceholderUniverses(transaction);
}

/** Only objects have History, so another record's replaced version is kept as a seen conflict. */
async function snapshotAsConflicts(
  transaction: WriteTransaction,
  revisions: readonly StoredRevision[],
): Promise<void> {
  const records = await readSyncRecords(transaction.sql, revisions);
  const conflicts = records.map(createConflictRecord);
  await storeConflicts(transaction, conflicts, { isDirty: false });
  await markSeen(
    transaction,
    conflicts.map(({ id }) => id),
  );
}

export class ConflictService {
  constructor(private readonly dataStore: DataStore) {}

  /** Newest first, seen conflicts included. */
  listConflicts(): Promise<Conflict[]> {
    return this.dataStore.runRead(sql =>
      new ConflictRepository(sql).listConflicts(),
    );
  }

  markConflictsSeen(conflictIds: readonly string[]): Promise<void> {
    return this.dataStore.runWrite(transaction =>
      markSeen(transaction, conflictIds),
    );
  }

  /** Saves the losing version of any kind of record as a new edit, even if the record is deleted or purged. */
  restoreConflict(conflictId: string): Promise<void> {
    return this.dataStore.runWrite(async transaction => {
      const { sql } = transaction;
      const { kind, model } = await getConflictContent(sql, conflictId);
      const revisions = await new RevisionRepository(sql).findByIds([model.id]);
      if (revisions.some(revision => revision.isUnsupported)) {
        throw new UnsupportedRecordError(model.id);
      }
      if (kind === 'object') {
        await restoreObject(transaction, model as DataObject);
      } else {
        await snapshotAsConflicts(transaction, revisions);
        await RECORD_DEFINITIONS[kind].saveRecords(transaction, [model]);
      }
      await markSeen(transaction, [conflictId]);
    });
  }
}
