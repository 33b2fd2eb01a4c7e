import { z } from 'zod';
import {
  directoryReferenceSchema,
  type DirectoryReference,
} from './directories';
import type { UserFacingError } from './errors';
import type { Preference } from './preferences';
import type { RecordKind } from './records';

const syncModeSchema = z.enum(['cloud', 'directory', 'off']);

export type SyncMode = z.infer<typeof syncModeSchema>;

export type SyncState =
  | 'off'
  | 'signedOut'
  | 'synced'
  | 'syncing'
  | 'offline'
  | 'needsDirectory'
  | 'failed';

/** The number of records to download is unknown until the last page. */
export interface SyncProgress {
  uploadedCount: number;
  downloadedCount: number;
}

export interface SyncCounts {
  /** The records and images that wait for upload, without the rejected ones. */
  pendingCount: number;
  rejectedCount: number;
  /** The pulled records that need a newer version of the app. */
  unsupportedCount: number;
}

/** The counts are 0 in the states `off` and `signedOut`. */
export interface SyncStatus extends SyncCounts {
  mode: SyncMode;
  state: SyncState;
  /** Why the last attempt failed. */
  error: Pick<UserFacingError, 'messageKey' | 'messageValues'> | null;
  /** Set during a run of more than one page. */
  progress: SyncProgress | null;
  lastSyncedAt: number | null;
}

/** The lists that a commit can change besides the records. */
export type SyncList = 'conflicts' | 'rejections' | 'unsupported';

export type RejectionReason = 'tooLarge' | 'quotaExceeded' | 'invalid';

/** A record or image that the server refused. It stays on this device. */
export interface Rejection {
  id: string;
  kind: RecordKind | 'conflict' | 'image';
  /** Empty when the item has no title. */
  title: string;
  reason: RejectionReason;
}

/** An edit that lost to a concurrent, later one. */
export interface Conflict {
  id: string;
  sourceRecordId: string;
  /** Null until the source record has synced. */
  sourceKind: RecordKind | null;
  isSourceLive: boolean;
  /** The title or name in the losing version. */
  title: string;
  /** When the losing edit was made. */
  updatedAt: number;
  isFromThisDevice: boolean;
  isSeen: boolean;
}

export const syncModePreference: Preference<SyncMode> = {
  key: 'syncMode',
  schema: syncModeSchema,
  defaultValue: 'cloud',
};

/** Kept in the other modes, so that returning to `directory` needs no picker. */
export const syncDirectoryPreference: Preference<DirectoryReference | null> = {
  key: 'syncDirectory',
  schema: directoryReferenceSchema.nullable(),
  defaultValue: null,
};

/** The number of this device's last change file, in any directory and for any account. */
export const lastFileNumberPreference: Preference<number> = {
  key: 'lastChangeFileNumber',
  schema: z.int().nonnegative(),
  defaultValue: 0,
};

export const syncCursorPreference: Preference<string | null> = {
  key: 'syncCursor',
  schema: z.string().nullable(),
  defaultValue: null,
};

/** When the last complete run ended. Null after the user has stopped syncing. */
export const lastSyncedAtPreference: Preference<number | null> = {
  key: 'lastSyncedAt',
  schema: z.number().nullable(),
  defaultValue: null,
};

/** See `DeviceIdentity`. */
export const checkpointPreference: Preference<string | null> = {
  key: 'checkpoint',
  schema: z.string().nullable(),
  defaultValue: null,
};
