import type { Rejection, RejectionReason, SyncCounts } from '../models/sync';
import { Repository } from './Repository';

type CountRow = Record<
  'dirty' | 'rejected' | 'uploads' | 'rejected_uploads' | 'unsupported',
  number
>;

/** What waits for upload: the dirty revisions, and the images that the server lacks. */
export class SyncQueueRepository extends Repository {
  async getCounts(): Promise<SyncCounts> {
    const [row] = await this.sql.selectRows<CountRow>(
      `SELECT
         (SELECT count(*) FROM record_revisions WHERE dirty = 1) AS dirty,
         (SELECT count(*) FROM record_revisions WHERE rejection_reason IS NOT NULL) AS rejected,
         (SELECT count(*) FROM asset_uploads) AS uploads,
         (SELECT count(rejection_reason) FROM asset_uploads) AS rejected_uploads,
         (SELECT count(*) FROM unsupported_records) AS unsupported`,
    );
    const rejectedCount = row.rejected + row.rejected_uploads;
    return {
      pendingCount: row.dirty + row.uploads - rejectedCount,
      rejectedCount,
      unsupportedCount: row.unsupported,
    };
  }

  async markClean(recordIds: readonly string[]): Promise<void> {
    await this.sql.executeForKeys(
      recordIds,
      keys =>
        `UPDATE record_revisions SET dirty = 0, rejection_reason = NULL WHERE id IN (${keys})`,
    );
  }

  /** Omits purged conflicts: an empty one would displace another device's complete copy. */
  markAllDirty(): Promise<void> {
    return this.sql.executeStatement(
      `UPDATE record_revisions SET dirty = 1, rejection_reason = NULL
       WHERE kind != 'conflict' OR id IN (SELECT id FROM run_logs)`,
    );
  }

  rejectRecord(recordId: string, reason: RejectionReason): Promise<void> {
    return this.sql.executeStatement(
      'UPDATE record_revisions SET rejection_reason = ? WHERE id = ? AND dirty = 1',
      [reason, recordId],
    );
  }

  rejectUpload(assetKey: string, reason: RejectionReason): Promise<void> {
    return this.sql.executeStatement(
      'UPDATE asset_uploads SET rejection_reason = ? WHERE asset_key = ?',
      [reason, assetKey],
    );
  }

  async clearRejections(): Promise<void> {
    for (const tableName of ['record_revisions', 'asset_uploads']) {
      await this.sql.executeStatement(
        `UPDATE ${tableName} SET rejection_reason = NULL WHERE rejection_reason IS NOT NULL`,
      );
    }
  }

  listRejections(limit: number): Promise<Omit<Rejection, 'title'>[]> {
    return this.sql.selectRows(
      `SELECT id, kind, rejection_reason AS reason FROM record_revisions WHERE rejection_reason IS NOT NULL
       UNION ALL
       SELECT asset_key, 'image', rejection_reason FROM asset_uploads WHERE rejection_reason IS NOT NULL
       LIMIT ?`,
      [limit],
    );
  }

  insertUploads(assetKeys: readonly string[]): Promise<void> {
    return this.sql.insertRows(
      'INSERT OR IGNORE INTO asset_uploads (asset_key)',
      assetKeys.map(assetKey => [assetKey]),
    );
  }

  async listUploads(): Promise<string[]> {
    const rows = await this.sql.selectRows<{ asset_key: string }>(
      'SELECT asset_key FROM asset_uploads',
    );
    return rows.map(row => row.asset_key);
  }

  async listPendingUploads(): Promise<string[]> {
    const rows = await this.sql.selectRows<{ asset_key: string }>(
      'SELECT asset_key FROM asset_uploads WHERE rejection_reason IS NULL',
    );
    return rows.map(row => row.asset_key);
  }

  async deleteUploads(assetKeys: readonly string[]): Promise<void> {
    await this.sql.executeForKeys(
      assetKeys,
      keys => `DELETE FROM asset_uploads WHERE asset_key IN (${keys})`,
    );
  }
}
