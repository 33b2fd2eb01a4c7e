import { isApiError } from '../../api/ApiError';
import type { SqlExecutor } from '../../database/SqlExecutor';
import { DirectoryAccessError } from '../../models/directories';
import { UserFacingError } from '../../models/errors';
import {
  lastSyncedAtPreference,
  type SyncCounts,
  type SyncMode,
  type SyncState,
  type SyncStatus,
} from '../../models/sync';
import { PreferenceRepository } from '../../repositories/PreferenceRepository';
import { SyncQueueRepository } from '../../repositories/SyncQueueRepository';
import type { RunnerState } from './SyncRunner';

type StoredStatus = SyncCounts & Pick<SyncStatus, 'lastSyncedAt'>;

interface StatusInput {
  mode: SyncMode;
  isReachable: boolean;
  stored: StoredStatus;
  runner: RunnerState;
}

export async function readStoredStatus(
  sql: SqlExecutor,
): Promise<StoredStatus> {
  return {
    ...(await new SyncQueueRepository(sql).getCounts()),
    lastSyncedAt: await new PreferenceRepository(sql).getValue(
      lastSyncedAtPreference,
    ),
  };
}

export function createInactiveStatus(mode: SyncMode): SyncStatus {
  return {
    mode,
    state: mode === 'off' ? 'off' : 'signedOut',
    error: null,
    progress: null,
    lastSyncedAt: null,
    pendingCount: 0,
    rejectedCount: 0,
    unsupportedCount: 0,
  };
}

/** A failure stays visible during automatic retries, so that the indicator does not flicker. */
function getState(
  { isReachable, stored, runner }: StatusInput,
  error: unknown,
): SyncState {
  if (!isReachable || isApiError(error, 'offline')) {
    return 'offline';
  }
  if (error instanceof DirectoryAccessError) {
    return 'needsDirectory';
  }
  if (error !== null) {
    return 'failed';
  }
  const isPending = stored.pendingCount > 0 || stored.lastSyncedAt === null;
  return runner.isRunning || isPending ? 'syncing' : 'synced';
}

function describeFailure(error: unknown): SyncStatus['error'] {
  return error instanceof UserFacingError
    ? { messageKey: error.messageKey, messageValues: error.messageValues }
    : { messageKey: 'shell.unexpectedError', messageValues: {} };
}

export function createActiveStatus(input: StatusInput): SyncStatus {
  const { mode, stored, runner } = input;
  const error = runner.recordError ?? runner.assetError;
  return {
    ...stored,
    mode,
    state: getState(input, error),
    error: error === null ? null : describeFailure(error),
    progress: runner.progress,
  };
}
