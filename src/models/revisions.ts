import type { RecordKind } from './records';

/** The sync state of one record. */
export interface RecordRevision {
  /** The record's id. */
  id: string;
  kind: RecordKind;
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
