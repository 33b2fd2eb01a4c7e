import type { SyncRecord } from '../../api/types';
import type { SqlExecutor } from '../../database/SqlExecutor';
import { indexById, splitIntoChunks } from '../../models/arrays';
import {
  EXPIRED_DELETION_TIME,
  type StoredRevision,
} from '../../models/revisions';
import { ConflictRepository } from '../../repositories/ConflictRepository';
import type { StoredPayload } from '../../repositories/payloadRows';
import { RevisionRepository } from '../../repositories/RevisionRepository';
import { UnsupportedRecordRepository } from '../../repositories/UnsupportedRecordRepository';
import { MAX_UTF8_BYTES_PER_CODE_UNIT } from '../objects/validation';
import { serializePayload } from './payloads';
import {
  listIdsOfKind,
  RECORD_DEFINITIONS,
  RECORD_KINDS,
} from './recordDefinitions';

const MAX_PAGE_BYTES = 4_000_000;

// An object can hold 1 MB, so a page's candidates are not loaded at once.
export const READ_BATCH_SIZE = 50;

async function readPayloads(
  sql: SqlExecutor,
  revisions: readonly StoredRevision[],
): Promise<StoredPayload[]> {
  const payloads = [
    ...(await new UnsupportedRecordRepository(sql).findPayloads(
      revisions.filter(revision => revision.isUnsupported).map(({ id }) => id),
    )),
    ...(await new ConflictRepository(sql).findPayloads(
      listIdsOfKind(revisions, 'conflict'),
    )),
  ];
  // The other revisions' rows, if any, hold an earlier version.
  const appliedRevisions = revisions.filter(
    ({ isUnsupported, deletionStoredAt }) =>
      !isUnsupported && deletionStoredAt !== EXPIRED_DELETION_TIME,
  );
  for (const kind of RECORD_KINDS) {
    const models = await RECORD_DEFINITIONS[kind].findRecords(
      sql,
      listIdsOfKind(appliedRevisions, kind),
    );
    payloads.push(...models.map(model => serializePayload(kind, model)));
  }
  return payloads;
}

/** Returns the records of `revisions` as they are pushed. A purged record has a null payload. */
export async function readSyncRecords(
  sql: SqlExecutor,
  revisions: readonly StoredRevision[],
): Promise<SyncRecord[]> {
  const payloadsById = indexById(await readPayloads(sql, revisions));
  return revisions.map(revision => ({
    kind: revision.kind,
    id: revision.id,
    updatedAt: revision.updatedAt,
    deletedAt: revision.deletedAt,
    revisionId: revision.revisionId,
    deviceId: revision.deviceId,
    versionVector: revision.versionVector,
    payload: null,
    ...payloadsById.get(revision.id),
  }));
}

/** Returns the next dirty records that are not rejected. */
export async function readPushPage(
  sql: SqlExecutor,
  maxRecordCount: number,
): Promise<SyncRecord[]> {
  const revisions = await new RevisionRepository(sql).listPendingRevisions(
    maxRecordCount,
  );
  const page: SyncRecord[] = [];
  let byteCount = 0;
  for (const batch of splitIntoChunks(revisions, READ_BATCH_SIZE)) {
    for (const record of await readSyncRecords(sql, batch)) {
      byteCount += (record.payload?.length ?? 0) * MAX_UTF8_BYTES_PER_CODE_UNIT;
      if (byteCount > MAX_PAGE_BYTES && page.length > 0) {
        return page;
      }
      page.push(record);
    }
  }
  return page;
}
