import { splitIntoChunks } from '../../models/arrays';
import { reportProgress, type OperationOptions } from '../../models/operations';
import type { RecordKind } from '../../models/records';
import { LinkRepository } from '../../repositories/LinkRepository';
import {
  PURGE_ORDER,
  PurgeRepository,
} from '../../repositories/PurgeRepository';
import { RevisionRepository } from '../../repositories/RevisionRepository';
import { RunLogRepository } from '../../repositories/RunLogRepository';
import { UniverseRepository } from '../../repositories/UniverseRepository';
import { VersionRepository } from '../../repositories/VersionRepository';
import type { WriteTransaction } from '../objects/WriteTransaction';
import { finalizeTombstones, type PurgeScope } from '../sync/tombstones';

export const PURGE_PAGE_SIZE = 500;

interface ExpiryOptions extends OperationOptions {
  maxObjectCount?: number;
}

async function deleteRecords(
  transaction: WriteTransaction,
  kind: RecordKind,
  ids: readonly string[],
  scope: PurgeScope,
): Promise<void> {
  if (ids.length > 0) {
    await new PurgeRepository(transaction.sql).deleteRecords(kind, ids);
    if (kind === 'automation') {
      await new RunLogRepository(transaction.sql).deleteOrphanedLogs();
    }
    await finalizeTombstones(transaction, ids, scope);
    transaction.changes.recordKinds.add(kind);
  }
}

async function purgeLinksOfObjects(
  transaction: WriteTransaction,
  objectIds: readonly string[],
): Promise<void> {
  const { sql, currentTime } = transaction;
  const linkIds = await new PurgeRepository(sql).listLinkIds(objectIds);
  const links = await new LinkRepository(sql).findByIds(linkIds);
  // A link stays live while its end is in Trash. Its tombstone needs a deletion that can sync.
  await transaction.saveLinks(
    links
      .filter(link => link.deletedAt === null)
      .map(link => ({ ...link, deletedAt: currentTime })),
  );
  await deleteRecords(transaction, 'link', linkIds, 'thisDevice');
}

async function purgeObjects(
  transaction: WriteTransaction,
  objectIds: readonly string[],
  scope: PurgeScope,
): Promise<void> {
  const { sql, changes } = transaction;
  const revisions = await new RevisionRepository(sql).findByIds(objectIds);
  const deletedIds = revisions
    .filter(revision => revision.deletedAt !== null)
    .map(revision => revision.id);
  await purgeLinksOfObjects(transaction, deletedIds);
  await new VersionRepository(sql).deleteByObjectIds(deletedIds);
  await new PurgeRepository(sql).deleteObjectBodies(deletedIds);
  await deleteRecords(transaction, 'object', deletedIds, scope);
  deletedIds.forEach(id => changes.objectIds.add(id));
}

/** Removes deleted records permanently. Ignores ids that are live or missing. Only objects report progress. */
export async function purgeRecords(
  transaction: WriteTransaction,
  kind: RecordKind,
  ids: readonly string[],
  scope: PurgeScope,
  options: OperationOptions = {},
): Promise<void> {
  if (kind !== 'object') {
    await deleteRecords(transaction, kind, ids, scope);
    return;
  }
  let completedCount = 0;
  for (const pageIds of splitIntoChunks(ids, PURGE_PAGE_SIZE)) {
    await purgeObjects(transaction, pageIds, scope);
    completedCount += pageIds.length;
    reportProgress(options, { completedCount, totalCount: ids.length });
  }
}

/** Includes records that were deleted before the universe, which could not be restored without it. */
export async function purgeUniverse(
  transaction: WriteTransaction,
  universeId: string,
  options: OperationOptions,
): Promise<void> {
  const universe = await new UniverseRepository(transaction.sql).findById(
    universeId,
  );
  if (universe === null || universe.deletedAt === null) {
    return;
  }
  const repository = new PurgeRepository(transaction.sql);
  for (const kind of PURGE_ORDER) {
    const ids = await repository.listDeletedIdsInUniverse(kind, universeId);
    await purgeRecords(transaction, kind, ids, 'allDevices', options);
  }
  await purgeRecords(transaction, 'universe', [universeId], 'allDevices');
}

/**
 * Purges the records whose deletion was stored at or before `cutoffTime`.
 * Stops after `maxObjectCount` objects, and returns whether more may remain.
 */
export async function purgeExpiredRecords(
  transaction: WriteTransaction,
  cutoffTime: number,
  scope: PurgeScope,
  { maxObjectCount, ...options }: ExpiryOptions = {},
): Promise<boolean> {
  const repository = new PurgeRepository(transaction.sql);
  for (const kind of PURGE_ORDER) {
    const limit = kind === 'object' ? maxObjectCount : undefined;
    const ids = await repository.listExpiredIds(kind, cutoffTime, limit);
    await purgeRecords(transaction, kind, ids, scope, options);
    if (ids.length === limit) {
      return true;
    }
  }
  return false;
}
