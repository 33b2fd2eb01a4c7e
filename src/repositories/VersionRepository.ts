import type { FieldValues } from '../models/fields';
import type { DataObject } from '../models/records';
import type {
  ObjectContent,
  SnapshotReason,
  VersionKey,
} from '../models/versions';
import { serializeAssetKeys } from './ObjectRepository';
import { Repository } from './Repository';

/** A version without its body. */
export interface VersionHeader {
  updatedAt: number;
  reason: SnapshotReason;
  title: string;
  fields: FieldValues;
  /** Whether the next version, or else the current object, has a different body. */
  isBodyReplaced: boolean;
}

type ContentRow = { title: string; fields: string; body: string };
type HeaderRow = Omit<ContentRow, 'body'> & {
  updated_at: number;
  reason: SnapshotReason;
  is_body_replaced: number;
};

export class VersionRepository extends Repository {
  /** A version that is already stored keeps its first reason. */
  insertVersions(
    objects: readonly DataObject[],
    reason: SnapshotReason,
    replacedAt: number,
  ): Promise<void> {
    return this.sql.insertRows(
      'INSERT OR IGNORE INTO object_versions (object_id, updated_at, replaced_at, reason, title, fields, body, asset_keys)',
      objects.map(object => [
        object.id,
        object.updatedAt,
        replacedAt,
        reason,
        object.title,
        JSON.stringify(object.fields),
        JSON.stringify(object.body),
        serializeAssetKeys(object),
      ]),
    );
  }

  /** Newest first. SQLite compares the bodies, so that they are not loaded. */
  async listHeaders(objectId: string, limit: number): Promise<VersionHeader[]> {
    const rows = await this.sql.selectRows<HeaderRow>(
      `SELECT updated_at, reason, title, fields, body != coalesce(
           (SELECT later.body FROM object_versions AS later
             WHERE later.object_id = version.object_id AND later.updated_at > version.updated_at
             ORDER BY later.updated_at LIMIT 1),
           (SELECT object_bodies.body FROM objects JOIN object_bodies ON object_row_id = row_id
             WHERE objects.id = version.object_id)
         ) AS is_body_replaced
       FROM object_versions AS version WHERE object_id = ? ORDER BY updated_at DESC LIMIT ?`,
      [objectId, limit],
    );
    return rows.map(row => ({
      updatedAt: row.updated_at,
      reason: row.reason,
      title: row.title,
      fields: JSON.parse(row.fields),
      isBodyReplaced: row.is_body_replaced === 1,
    }));
  }

  async findContent({
    objectId,
    updatedAt,
  }: VersionKey): Promise<ObjectContent | null> {
    const row = await this.sql.selectFirstRow<ContentRow>(
      'SELECT title, fields, body FROM object_versions WHERE object_id = ? AND updated_at = ?',
      [objectId, updatedAt],
    );
    return (
      row && {
        title: row.title,
        fields: JSON.parse(row.fields),
        body: JSON.parse(row.body),
      }
    );
  }

  async deleteByObjectIds(objectIds: readonly string[]): Promise<void> {
    await this.sql.executeForKeys(
      objectIds,
      keys => `DELETE FROM object_versions WHERE object_id IN (${keys})`,
    );
  }

  /** A version's age counts from when it was replaced. */
  deleteOlderThan(time: number): Promise<void> {
    return this.sql.executeStatement(
      'DELETE FROM object_versions WHERE replaced_at < ?',
      [time],
    );
  }
}
