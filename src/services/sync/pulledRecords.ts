import type { SyncRecord } from '../../api/types';
import { indexById } from '../../models/arrays';
import type { BaseRecord, DataObject } from '../../models/records';
import {
  EXPIRED_DELETION_TIME,
  getDeletionStoredAt,
  type StoredRevision,
} from '../../models/revisions';
import { hasSameContent } from '../../models/versions';
import { ObjectRepository } from '../../repositories/ObjectRepository';
import { RevisionRepository } from '../../repositories/RevisionRepository';
import { UnsupportedRecordRepository } from '../../repositories/UnsupportedRecordRepository';
import { snapshotVersions } from '../history/versions';
import { RecordWriter } from '../objects/RecordWriter';
import type { WriteTransaction } from '../objects/WriteTransaction';
import { purgeExpiredRecords } from '../trash/purge';
import { resolveConflict } from './conflictRule';
import { storeConflicts } from './conflicts';
import { readSyncRecords } from './localRecords';
import { parseRecord } from './payloads';
import {
  listIdsOfKind,
  RECORD_DEFINITIONS,
  RECORD_KINDS,
} from './recordDefinitions';
import { storePlaceholderUniverses } from './tombstones';

/** A pulled record that replaces the local one. */
interface Winner extends SyncRecord {
  /** Null for a tombstone and for an unsupported record. */
  model: BaseRecord | null;
  previous: StoredRevision | undefined;
  /** Whether the replaced version became a conflict record. */
  hasConflict: boolean;
}

function isTombstone({ payload, deletedAt }: SyncRecord): boolean {
  return payload === null && deletedAt !== null;
}

async function snapshotReplacedObjects(
  transaction: WriteTransaction,
  winners: readonly Winner[],
): Promise<void> {
  const replacements = winners.filter(
    ({ model, previous }) => model && previous,
  );
  const objectsById = indexById(
    await new ObjectRepository(transaction.sql).findByIds(
      listIdsOfKind(replacements, 'object'),
    ),
  );
  const losers: DataObject[] = [];
  const ancestors: DataObject[] = [];
  for (const { id, model, updatedAt, hasConflict } of replacements) {
    const object = objectsById.get(id);
    // History is keyed by `updatedAt`. The loser of a tie is in its conflict record.
    if (
      object !== undefined &&
      object.updatedAt !== updatedAt &&
      !hasSameContent(object, model as DataObject)
    ) {
      (hasConflict ? losers : ancestors).push(object);
    }
  }
  await snapshotVersions(transaction, losers, 'conflict');
  await snapshotVersions(transaction, ancestors, 'sync');
}

/** A winner without a model keeps the local content, and changes only whether it is deleted. */
async function storeModels(
  { sql, changes }: WriteTransaction,
  winners: readonly Winner[],
): Promise<void> {
  const winnersWithoutModel = winners.filter(({ model }) => model === null);
  for (const kind of RECORD_KINDS) {
    const definition = RECORD_DEFINITIONS[kind];
    const localModels = indexById(
      await definition.findRecords(
        sql,
        listIdsOfKind(winnersWithoutModel, kind),
      ),
    );
    const models = winners
      .filter(winner => winner.kind === kind)
      .flatMap(({ id, model, deletedAt }) => {
        const localModel = localModels.get(id);
        return model ?? (localModel ? { ...localModel, deletedAt } : []);
      });
    if (models.length > 0) {
      await definition.storeRecords(new RecordWriter(sql, changes), models);
    }
  }
}

async function storeUnsupportedPayloads(
  { sql, changes }: WriteTransaction,
  winners: readonly Winner[],
): Promise<void> {
  const replacedIds = winners
    .filter(({ previous }) => previous?.isUnsupported)
    .map(({ id }) => id);
  const unsupported = winners.filter(
    winner => winner.model === null && !isTombstone(winner),
  );
  if (replacedIds.length > 0 || unsupported.length > 0) {
    const repository = new UnsupportedRecordRepository(sql);
    await repository.deleteByIds(replacedIds);
    await repository.storePayloads(unsupported);
    changes.syncLists.add('unsupported');
  }
}

async function storeWinners(
  transaction: WriteTransaction,
  winners: readonly Winner[],
): Promise<void> {
  if (winners.length === 0) {
    return;
  }
  await snapshotReplacedObjects(transaction, winners);
  await storeModels(transaction, winners);
  await storeUnsupportedPayloads(transaction, winners);
  await new RevisionRepository(transaction.sql).storeRevisions(
    winners.map(winner => ({
      ...winner,
      deletionStoredAt: isTombstone(winner)
        ? EXPIRED_DELETION_TIME
        : getDeletionStoredAt(winner, winner.previous, transaction.currentTime),
      isDirty: false,
    })),
  );
  if (winners.some(isTombstone)) {
    await purgeExpiredRecords(transaction, EXPIRED_DELETION_TIME, 'thisDevice');
  }
  await storePlaceholderUniverses(transaction);
}

/** Runs the conflict rule on each pulled record against the local one, whether or not that is dirty. */
export async function applyPulledRecords(
  transaction: WriteTransaction,
  pulledRecords: readonly SyncRecord[],
): Promise<void> {
  const { sql } = transaction;
  const revisionsById = indexById(
    await new RevisionRepository(sql).findByIds(
      pulledRecords.map(({ id }) => id),
    ),
  );
  const changedRecords = pulledRecords.filter(
    ({ kind, id, revisionId }) =>
      kind !== 'conflict' && revisionId !== revisionsById.get(id)?.revisionId,
  );
  const localRecords = indexById(
    await readSyncRecords(
      sql,
      changedRecords.flatMap(({ id }) => revisionsById.get(id) ?? []),
    ),
  );

  const winners = new Map<string, Winner>();
  const detectedConflicts: SyncRecord[] = [];
  for (const record of changedRecords) {
    const stored = winners.get(record.id) ?? localRecords.get(record.id);
    const { winner, conflict } = resolveConflict(stored, record);
    if (winner === record) {
      winners.set(record.id, {
        ...record,
        model: parseRecord(record),
        previous: revisionsById.get(record.id),
        hasConflict: winners.get(record.id)?.hasConflict ?? conflict !== null,
      });
    }
    if (conflict !== null) {
      detectedConflicts.push(conflict);
    }
  }

  await storeWinners(transaction, [...winners.values()]);
  const pulledConflicts = pulledRecords.filter(
    ({ kind }) => kind === 'conflict',
  );
  await storeConflicts(transaction, pulledConflicts, { isDirty: false });
  await storeConflicts(transaction, detectedConflicts, { isDirty: true });
}

/** Applies those of the unsupported records that this version of the app can read. Their revisions stay. */
export async function applySupportedRecords(
  transaction: WriteTransaction,
  recordIds: readonly string[],
): Promise<void> {
  const { sql } = transaction;
  const revisions = await new RevisionRepository(sql).findByIds(recordIds);
  const records = await readSyncRecords(sql, revisions);
  const winners = records
    .map((record, index) => ({
      ...record,
      model: parseRecord(record),
      previous: revisions[index],
      hasConflict: false,
    }))
    .filter(({ model }) => model !== null);
  await snapshotReplacedObjects(transaction, winners);
  await storeModels(transaction, winners);
  await storeUnsupportedPayloads(transaction, winners);
}
