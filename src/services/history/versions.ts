import type { SqlExecutor } from '../../database/SqlExecutor';
import { RecordNotFoundError } from '../../models/errors';
import type { DataObject } from '../../models/records';
import type {
  ObjectContent,
  SnapshotReason,
  VersionKey,
} from '../../models/versions';
import { VersionRepository } from '../../repositories/VersionRepository';
import type { WriteTransaction } from '../objects/WriteTransaction';
import { getConflictContent } from '../sync/conflicts';

/** Adds `objects` to History. Pass them as they were stored before `transaction` replaced them. */
export function snapshotVersions(
  transaction: WriteTransaction,
  objects: readonly DataObject[],
  reason: SnapshotReason,
): Promise<void> {
  return new VersionRepository(transaction.sql).insertVersions(
    objects,
    reason,
    transaction.currentTime,
  );
}

export async function getVersionContent(
  sql: SqlExecutor,
  key: VersionKey,
): Promise<ObjectContent> {
  if (key.conflictId !== undefined) {
    const { model } = await getConflictContent(sql, key.conflictId);
    const { title, fields, body } = model as DataObject;
    return { title, fields, body };
  }
  const content = await new VersionRepository(sql).findContent(key);
  if (content === null) {
    throw new RecordNotFoundError(
      'version',
      `${key.objectId}@${key.updatedAt}`,
    );
  }
  return content;
}

/** The content that the version replaces goes to History too. */
export async function restoreVersion(
  transaction: WriteTransaction,
  key: VersionKey,
): Promise<void> {
  const current = await transaction.getLiveObject(key.objectId);
  const content = await getVersionContent(transaction.sql, key);
  await snapshotVersions(transaction, [current], 'restore');
  await transaction.saveObjects([{ ...current, ...content }]);
}
