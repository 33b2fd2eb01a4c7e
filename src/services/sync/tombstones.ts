import { i18n } from '../../i18n';
import { EXPIRED_DELETION_TIME } from '../../models/revisions';
import { lastSyncedAtPreference } from '../../models/sync';
import { ConflictRepository } from '../../repositories/ConflictRepository';
import { PreferenceRepository } from '../../repositories/PreferenceRepository';
import { RevisionRepository } from '../../repositories/RevisionRepository';
import { UnsupportedRecordRepository } from '../../repositories/UnsupportedRecordRepository';
import { RecordWriter } from '../objects/RecordWriter';
import type { WriteTransaction } from '../objects/WriteTransaction';
import { deleteConflicts } from './conflicts';

/** Each device purges expired records by itself. Only a purge that the user asks for syncs. */
export type PurgeScope = 'thisDevice' | 'allDevices';

/**
 * Removes what sync holds for those of `recordIds` whose rows were purged.
 * An unseen conflict stays, because the user did not know that it would be deleted.
 */
export async function finalizeTombstones(
  transaction: WriteTransaction,
  recordIds: readonly string[],
  scope: PurgeScope,
): Promise<void> {
  const { sql } = transaction;
  const revisions = await new RevisionRepository(sql).findByIds(recordIds);
  const tombstones = revisions.filter(
    revision =>
      revision.deletedAt !== null && revision.deletionStoredAt === null,
  );
  const purgedIds = tombstones.map(({ id }) => id);
  await new UnsupportedRecordRepository(sql).deleteByIds(purgedIds);
  await deleteConflicts(
    transaction,
    await new ConflictRepository(sql).listSeenIds(purgedIds),
  );
  if (scope === 'allDevices') {
    // A link has no content to erase, and no conflict snapshot if its re-creation lost.
    await transaction.saveTombstones(
      tombstones.filter(({ kind }) => kind !== 'link'),
    );
  }
}

/**
 * The time from which the purge counts back. A device that syncs uses its last
 * run, because another device may have restored a record since.
 */
export async function getPurgeTime({
  sql,
  currentTime,
}: WriteTransaction): Promise<number> {
  const lastSyncedAt = await new PreferenceRepository(sql).getValue(
    lastSyncedAtPreference,
  );
  return Math.min(currentTime, lastSyncedAt ?? currentTime);
}

/** A live object needs a universe row to be reachable, even when that universe is purged or unsupported. */
export async function storePlaceholderUniverses({
  sql,
  changes,
}: WriteTransaction): Promise<void> {
  const repository = new RevisionRepository(sql);
  const revisions = await repository.listMissingUniverses();
  await new RecordWriter(sql, changes).storeUniverses(
    revisions.map(({ id, updatedAt, deletedAt }) => ({
      id,
      createdAt: updatedAt,
      updatedAt,
      deletedAt,
      name: i18n.t('syncStatus.recoveredUniverseName'),
      hideUnusedTypes: false,
    })),
  );
  await repository.storeRevisions(
    revisions
      .filter(revision => !revision.isUnsupported)
      .map(revision => ({
        ...revision,
        deletionStoredAt: EXPIRED_DELETION_TIME,
      })),
  );
}
