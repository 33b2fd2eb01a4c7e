import type { RecordRevision, StoredRevision } from '../models/revisions';
import { Repository } from './Repository';

interface RevisionRow {
  id: string;
  kind: RecordRevision['kind'];
  revision_id: string;
  device_id: string;
  version_vector: string;
  updated_at: number;
  deleted_at: number | null;
  deletion_stored_at: number | null;
  dirty: number;
  is_unsupported: number;
}

const SELECT_REVISIONS = `SELECT *, id IN (SELECT id FROM unsupported_records) AS is_unsupported
  FROM record_revisions`;

function parseRevisionRow(row: RevisionRow): StoredRevision {
  return {
    id: row.id,
    kind: row.kind,
    revisionId: row.revision_id,
    deviceId: row.device_id,
    versionVector: JSON.parse(row.version_vector),
    updatedAt: row.updated_at,
    deletedAt: row.deleted_at,
    deletionStoredAt: row.deletion_stored_at,
    isDirty: row.dirty === 1,
    isUnsupported: row.is_unsupported === 1,
  };
}

export class RevisionRepository extends Repository {
  async findByIds(recordIds: readonly string[]): Promise<StoredRevision[]> {
    const rows = await this.sql.executeForKeys<RevisionRow>(
      recordIds,
      keys => `${SELECT_REVISIONS} WHERE id IN (${keys})`,
    );
    return rows.map(parseRevisionRow);
  }

  /** Lists the dirty revisions that are not rejected. */
  async listPendingRevisions(limit: number): Promise<StoredRevision[]> {
    const rows = await this.sql.selectRows<RevisionRow>(
      `${SELECT_REVISIONS} INDEXED BY record_revisions_dirty
       WHERE dirty = 1 AND rejection_reason IS NULL ORDER BY id LIMIT ?`,
      [limit],
    );
    return rows.map(parseRevisionRow);
  }

  /** Lists the revisions of the universes that hold live objects and have no row. */
  async listMissingUniverses(): Promise<StoredRevision[]> {
    const rows = await this.sql.selectRows<RevisionRow>(
      `${SELECT_REVISIONS} WHERE id IN (SELECT universe_id FROM type_counts EXCEPT SELECT id FROM universes)`,
    );
    return rows.map(parseRevisionRow);
  }

  storeRevisions(revisions: readonly RecordRevision[]): Promise<void> {
    return this.sql.insertRows(
      `INSERT OR REPLACE INTO record_revisions (id, kind, revision_id, device_id, version_vector,
        updated_at, deleted_at, deletion_stored_at, dirty)`,
      revisions.map(revision => [
        revision.id,
        revision.kind,
        revision.revisionId,
        revision.deviceId,
        JSON.stringify(revision.versionVector),
        revision.updatedAt,
        revision.deletedAt,
        revision.deletionStoredAt,
        Number(revision.isDirty),
      ]),
    );
  }
}
