import type { SyncRecord } from '../../api/types';

export interface Resolution {
  winner: SyncRecord;
  /** The loser as a conflict record, or null when it holds nothing to preserve. */
  conflict: SyncRecord | null;
}

function isNewer(record: SyncRecord, other: SyncRecord): boolean {
  return record.updatedAt === other.updatedAt
    ? record.revisionId > other.revisionId
    : record.updatedAt > other.updatedAt;
}

function canDropLoser(winner: SyncRecord, loser: SyncRecord): boolean {
  return (
    (winner.versionVector[loser.deviceId] ?? -1) >= loser.updatedAt ||
    loser.payload === null ||
    loser.payload === winner.payload ||
    loser.kind === 'link' ||
    loser.kind === 'conflict'
  );
}

/** The id derives from the loser, so every device that detects the conflict creates the same record. */
export function createConflictRecord(loser: SyncRecord): SyncRecord {
  return {
    ...loser,
    kind: 'conflict',
    id: loser.revisionId,
    sourceRecordId: loser.id,
    deletedAt: null,
  };
}

/** The server runs the same rule. Both are tested against one file of cases. */
export function resolveConflict(
  stored: SyncRecord | undefined,
  incoming: SyncRecord,
): Resolution {
  if (stored === undefined || stored.revisionId === incoming.revisionId) {
    return { winner: stored ?? incoming, conflict: null };
  }
  const [winner, loser] = isNewer(incoming, stored)
    ? [incoming, stored]
    : [stored, incoming];
  return {
    winner,
    conflict: canDropLoser(winner, loser) ? null : createConflictRecord(loser),
  };
}
