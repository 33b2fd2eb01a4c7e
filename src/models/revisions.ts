import type { RecordKind } from './records';

/** The sync state of one record. */
export interface RecordRevision {
  /** The record's id. */
  id: string;
  kind: RecordKind | 'conflict';
  revisionId: string;
  deviceId: string;
  /** By device id, the `updatedAt` of that device's newest write that the author had seen. */
  versionVector: Record<string, number>;
  updatedAt: number;
  deletedAt: number | null;
  /** When this device stored the deletion. The purge counts from it. */
  deletionStoredAt: number | null;
  /** True until the revision has been pushed. */
  isDirty: boolean;
}

export interface StoredRevision extends RecordRevision {
  /** Whether the revision was pulled with a payload that this version of the app cannot read. */
  isUnsupported: boolean;
}

/** The `deletionStoredAt` of a pulled tombstone, whose row is purged as soon as no other row needs it. */
export const EXPIRED_DELETION_TIME = 0;

/** An edit of a record in Trash does not postpone its purge. */
export function getDeletionStoredAt(
  { deletedAt }: Pick<RecordRevision, 'deletedAt'>,
  previous: RecordRevision | undefined,
  currentTime: number,
): number | null {
  if (deletedAt === null) {
    return null;
  }
  const storedAt = previous?.deletionStoredAt ?? EXPIRED_DELETION_TIME;
  return storedAt === EXPIRED_DELETION_TIME ? currentTime : storedAt;
}
