import { isApiError } from '../../api/ApiError';
import type { RejectedRecord, SyncRecord } from '../../api/types';
import type { SqlExecutor } from '../../database/SqlExecutor';
import {
  lastSyncedAtPreference,
  syncCursorPreference,
  type Rejection,
  type RejectionReason,
} from '../../models/sync';
import { RevisionRepository } from '../../repositories/RevisionRepository';
import { SyncQueueRepository } from '../../repositories/SyncQueueRepository';
import type { WriteTransaction } from '../objects/WriteTransaction';
import {
  listIdsOfKind,
  RECORD_DEFINITIONS,
  RECORD_KINDS,
} from './recordDefinitions';

const MAX_LISTED_REJECTIONS = 50;

const QUOTA_CODE: RejectedRecord['code'] = 'quota_exceeded';

export function getRejectionReason(code: string | null): RejectionReason {
  return code === QUOTA_CODE ? 'quotaExceeded' : 'tooLarge';
}

/** Returns null unless `error` says that the server refuses the request's content. */
export function findRejectionReason(error: unknown): RejectionReason | null {
  if (isApiError(error, 'tooLarge')) {
    return getRejectionReason(error.code);
  }
  return isApiError(error, 'invalidRequest') ? 'invalid' : null;
}

/** A record that was edited while its push was in flight has a new revision, and stays dirty. */
export async function storePushResults(
  { sql, changes }: WriteTransaction,
  pushedRecords: readonly SyncRecord[],
  reasonsByRejectedId: ReadonlyMap<string, RejectionReason>,
): Promise<void> {
  const pushedRevisionIds = new Map(
    pushedRecords.map(({ id, revisionId }) => [id, revisionId]),
  );
  const revisions = await new RevisionRepository(sql).findByIds([
    ...pushedRevisionIds.keys(),
  ]);
  const unchangedRevisions = revisions.filter(
    ({ id, revisionId }) => revisionId === pushedRevisionIds.get(id),
  );

  const queue = new SyncQueueRepository(sql);
  const acceptedIds: string[] = [];
  for (const { id } of unchangedRevisions) {
    const reason = reasonsByRejectedId.get(id);
    if (reason === undefined) {
      acceptedIds.push(id);
    } else {
      await queue.rejectRecord(id, reason);
    }
    changes.syncLists.add('rejections');
  }
  await queue.markClean(acceptedIds);
}

/** Makes `assetKeys` the upload queue. A key that was already queued keeps its rejection. */
export async function replaceUploads(
  { sql, changes }: WriteTransaction,
  assetKeys: readonly string[],
): Promise<void> {
  const queue = new SyncQueueRepository(sql);
  const obsoleteKeys = new Set(await queue.listUploads());
  assetKeys.forEach(key => obsoleteKeys.delete(key));
  if (obsoleteKeys.size > 0) {
    await queue.deleteUploads([...obsoleteKeys]);
    changes.syncLists.add('rejections');
  }
  await queue.insertUploads(assetKeys);
}

/** The next run pushes everything, and pulls from the start. */
export async function resetSyncState(
  transaction: WriteTransaction,
): Promise<void> {
  await new SyncQueueRepository(transaction.sql).markAllDirty();
  await transaction.savePreference(syncCursorPreference, null);
  await transaction.savePreference(lastSyncedAtPreference, null);
  transaction.changes.syncLists.add('rejections');
}

export async function listRejections(sql: SqlExecutor): Promise<Rejection[]> {
  const rejections = await new SyncQueueRepository(sql).listRejections(
    MAX_LISTED_REJECTIONS,
  );
  const titlesById = new Map<string, string>();
  for (const kind of RECORD_KINDS) {
    const definition = RECORD_DEFINITIONS[kind];
    const ids = listIdsOfKind(rejections, kind);
    for (const model of await definition.findRecords(sql, ids)) {
      titlesById.set(model.id, definition.getTitle(model));
    }
  }
  return rejections.map(rejection => ({
    ...rejection,
    title: titlesById.get(rejection.id) ?? '',
  }));
}
