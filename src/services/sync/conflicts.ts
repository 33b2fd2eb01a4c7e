import type { SyncRecord } from '../../api/types';
import type { SqlExecutor } from '../../database/SqlExecutor';
import { indexById } from '../../models/arrays';
import {
  RecordNotFoundError,
  UnsupportedRecordError,
} from '../../models/errors';
import { ConflictRepository } from '../../repositories/ConflictRepository';
import { RevisionRepository } from '../../repositories/RevisionRepository';
import { SyncQueueRepository } from '../../repositories/SyncQueueRepository';
import type { WriteTransaction } from '../objects/WriteTransaction';
import { parsePayload, type ParsedRecord } from './payloads';
import { RECORD_DEFINITIONS } from './recordDefinitions';

function getTitle(conflict: SyncRecord): string {
  const parsed = parsePayload(conflict.payload, conflict);
  return parsed ? RECORD_DEFINITIONS[parsed.kind].getTitle(parsed.model) : '';
}

/** A conflict record never changes, so one that this device already stores is ignored. */
export async function storeConflicts(
  { sql, changes, currentTime, deviceId }: WriteTransaction,
  conflicts: readonly SyncRecord[],
  { isDirty }: { isDirty: boolean },
): Promise<void> {
  const revisionRepository = new RevisionRepository(sql);
  const knownRevisions = indexById(
    await revisionRepository.findByIds(conflicts.map(({ id }) => id)),
  );
  const newConflicts = conflicts.filter(
    ({ id, payload }) => payload !== null && !knownRevisions.has(id),
  );
  await revisionRepository.storeRevisions(
    newConflicts.map(conflict => ({
      ...conflict,
      deletionStoredAt: null,
      isDirty,
    })),
  );
  await new ConflictRepository(sql).insertConflicts(
    newConflicts.map(conflict => ({
      ...conflict,
      title: getTitle(conflict),
      isFromThisDevice: conflict.deviceId === deviceId,
    })),
    currentTime,
  );
  if (newConflicts.length > 0) {
    changes.syncLists.add('conflicts');
  }
}

export async function deleteConflicts(
  { sql, changes }: WriteTransaction,
  conflictIds: readonly string[],
): Promise<void> {
  if (conflictIds.length > 0) {
    await new ConflictRepository(sql).deleteByIds(conflictIds);
    await new SyncQueueRepository(sql).markClean(conflictIds);
    changes.syncLists.add('conflicts');
  }
}

/** Returns the losing version as a live record. The write path sets its `updatedAt`. */
export async function getConflictContent(
  sql: SqlExecutor,
  conflictId: string,
): Promise<ParsedRecord> {
  const [stored] = await new ConflictRepository(sql).findPayloads([conflictId]);
  if (stored === undefined) {
    throw new RecordNotFoundError('conflict', conflictId);
  }
  const parsed = parsePayload(stored.payload, {
    updatedAt: 0,
    deletedAt: null,
  });
  if (parsed === null || parsed.model.id !== stored.sourceRecordId) {
    throw new UnsupportedRecordError(conflictId);
  }
  return parsed;
}
