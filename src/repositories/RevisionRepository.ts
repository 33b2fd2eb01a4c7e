import type { RecordKind } from '../models/records';
import type { RecordRevision } from '../models/revisions';
import { Repository } from './Repository';

interface RevisionRow {
  id: string;
  kind: RecordKind;
  revision_id: string;
  device_id: string;
  version_vector: string;
  updated_at: number;
  deleted_at: number | null;
  deletion_stored_at: number | null;
  dirty: number;
}

function parseRevisionRow(row: RevisionRow): RecordRevision {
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
  };
}

export class RevisionRepository extends Repository {
  async findByIds(recordIds: readonly string[]): Promise<RecordRevision[]> {
    const rows = await this.sql.executeForKeys<RevisionRow>(
      recordIds,
      keys => `SELECT * FROM record_revisions WHERE id IN (${keys})`,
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
