import { UnsupportedRecordError } from '../../models/errors';
import type { BaseRecord, RecordKind } from '../../models/records';
import {
  getDeletionStoredAt,
  type RecordRevision,
  type StoredRevision,
} from '../../models/revisions';
import type { IdGenerator } from '../../platform/IdGenerator';

export interface RevisionContext {
  idGenerator: IdGenerator;
  deviceId: string;
  currentTime: number;
}

export type RevisedRecord = Pick<BaseRecord, 'id' | 'deletedAt'>;

/** Returns the dirty revision of a local write. */
export function createRevision(
  { idGenerator, deviceId, currentTime }: RevisionContext,
  kind: RecordKind,
  record: RevisedRecord,
  previous: StoredRevision | undefined,
): RecordRevision {
  // Deleting and restoring are allowed, because `deletedAt` is not part of the payload.
  if (
    previous?.isUnsupported &&
    (record.deletedAt === null) === (previous.deletedAt === null)
  ) {
    throw new UnsupportedRecordError(record.id);
  }
  // A write must outrank the version that it replaces, even when this device's clock is behind.
  const updatedAt = Math.max(currentTime, (previous?.updatedAt ?? 0) + 1);
  return {
    id: record.id,
    kind,
    revisionId: idGenerator.createId(),
    deviceId,
    versionVector: { ...previous?.versionVector, [deviceId]: updatedAt },
    updatedAt,
    deletedAt: record.deletedAt,
    deletionStoredAt: getDeletionStoredAt(record, previous, currentTime),
    isDirty: true,
  };
}
