import type { RecordKind } from '../models/records';
import type { Conflict } from '../models/sync';
import type { SqlValue } from '../platform/SqlDriver';
import {
  parsePayloadRow,
  serializePayloadAssetKeys,
  type PayloadRow,
  type StoredPayload,
} from './payloadRows';
import { Repository } from './Repository';

export type NewConflict = StoredPayload &
  Pick<Conflict, 'title' | 'isFromThisDevice'>;

interface ConflictRow {
  id: string;
  source_record_id: string;
  source_kind: RecordKind | null;
  source_deleted_at: number | null;
  title: string;
  updated_at: number;
  is_from_this_device: number;
  is_seen: number;
}

function parseConflictRow(row: ConflictRow): Conflict {
  return {
    id: row.id,
    sourceRecordId: row.source_record_id,
    sourceKind: row.source_kind,
    isSourceLive: row.source_kind !== null && row.source_deleted_at === null,
    title: row.title,
    updatedAt: row.updated_at,
    isFromThisDevice: row.is_from_this_device === 1,
    isSeen: row.is_seen === 1,
  };
}

/** The rows of `run_logs` that hold conflict snapshots. */
export class ConflictRepository extends Repository {
  insertConflicts(
    conflicts: readonly NewConflict[],
    storedAt: number,
  ): Promise<void> {
    return this.sql.insertRows(
      `INSERT OR IGNORE INTO run_logs (id, started_at, status, source_record_id, title,
        is_from_this_device, is_seen, asset_keys, output)`,
      conflicts.map(conflict => [
        conflict.id,
        storedAt,
        'conflict',
        conflict.sourceRecordId ?? null,
        conflict.title,
        Number(conflict.isFromThisDevice),
        0,
        serializePayloadAssetKeys(conflict),
        conflict.payload,
      ]),
    );
  }

  /** Newest first. */
  listConflicts(): Promise<Conflict[]> {
    return this.selectConflicts('source_record_id IS NOT NULL');
  }

  /** Newest first. */
  listBySourceId(sourceRecordId: string): Promise<Conflict[]> {
    return this.selectConflicts('source_record_id = ?', [sourceRecordId]);
  }

  async findPayloads(ids: readonly string[]): Promise<StoredPayload[]> {
    const rows = await this.sql.executeForKeys<PayloadRow>(
      ids,
      keys => `SELECT id, source_record_id, asset_keys, output AS payload
        FROM run_logs WHERE id IN (${keys})`,
    );
    return rows.map(parsePayloadRow);
  }

  async markSeen(ids: readonly string[]): Promise<void> {
    await this.sql.executeForKeys(
      ids,
      keys => `UPDATE run_logs SET is_seen = 1 WHERE id IN (${keys})`,
    );
  }

  async listSeenIds(sourceRecordIds: readonly string[]): Promise<string[]> {
    const rows = await this.sql.executeForKeys<{ id: string }>(
      sourceRecordIds,
      keys =>
        `SELECT id FROM run_logs WHERE source_record_id IN (${keys}) AND is_seen = 1`,
    );
    return rows.map(row => row.id);
  }

  /** Lists the conflicts that were stored at or before `cutoffTime`, and whose source is a tombstone. */
  async listExpiredIds(cutoffTime: number): Promise<string[]> {
    const rows = await this.sql.selectRows<{ id: string }>(
      `SELECT run_logs.id FROM run_logs
       CROSS JOIN record_revisions AS source ON source.id = source_record_id
       WHERE source_record_id IS NOT NULL AND started_at <= ?
         AND source.deleted_at IS NOT NULL AND source.deletion_stored_at IS NULL`,
      [cutoffTime],
    );
    return rows.map(row => row.id);
  }

  /** Each revision stays, so that a later pull does not store the conflict again. */
  async deleteByIds(ids: readonly string[]): Promise<void> {
    await this.sql.executeForKeys(
      ids,
      keys => `DELETE FROM run_logs WHERE id IN (${keys})`,
    );
  }

  private async selectConflicts(
    condition: string,
    parameters: readonly SqlValue[] = [],
  ): Promise<Conflict[]> {
    const rows = await this.sql.selectRows<ConflictRow>(
      `SELECT run_logs.id, source_record_id, title, is_from_this_device, is_seen,
         revision.updated_at, source.kind AS source_kind, source.deleted_at AS source_deleted_at
       FROM run_logs
       CROSS JOIN record_revisions AS revision ON revision.id = run_logs.id
       LEFT JOIN record_revisions AS source ON source.id = source_record_id
       WHERE ${condition} ORDER BY revision.updated_at DESC, run_logs.id`,
      parameters,
    );
    return rows.map(parseConflictRow);
  }
}
