import type { RecordKind } from '../models/records';
import { Repository } from './Repository';

interface RecordTable {
  name: string;
  hasUniverseId: boolean;
  /** A deleted row is retained while this subquery finds a row that needs it. */
  dependents?: string;
}

/** In purge order: a record comes before the records that it needs. */
const RECORD_TABLES: Record<RecordKind, RecordTable> = {
  object: { name: 'objects', hasUniverseId: true },
  link: { name: 'links', hasUniverseId: false },
  automation: { name: 'automations', hasUniverseId: true },
  savedQuery: { name: 'saved_queries', hasUniverseId: true },
  objectType: {
    name: 'object_types',
    hasUniverseId: true,
    dependents: 'SELECT 1 FROM objects WHERE type_id = object_types.id',
  },
  universe: {
    name: 'universes',
    hasUniverseId: false,
    dependents: 'SELECT 1 FROM objects WHERE universe_id = universes.id',
  },
};

export const PURGE_ORDER = Object.keys(RECORD_TABLES) as RecordKind[];

export class PurgeRepository extends Repository {
  /** Lists the records whose deletion this device stored at or before `cutoffTime`. */
  async listExpiredIds(
    kind: RecordKind,
    cutoffTime: number,
    limit?: number,
  ): Promise<string[]> {
    const rows = await this.sql.selectRows<{ id: string }>(
      `SELECT id FROM record_revisions INDEXED BY record_revisions_by_deletion
       WHERE deletion_stored_at <= ? AND kind = ? LIMIT ${limit ?? -1}`,
      [cutoffTime, kind],
    );
    return rows.map(row => row.id);
  }

  async listDeletedIdsInUniverse(
    kind: RecordKind,
    universeId: string,
  ): Promise<string[]> {
    const { name, hasUniverseId } = RECORD_TABLES[kind];
    if (!hasUniverseId) {
      return [];
    }
    const rows = await this.sql.selectRows<{ id: string }>(
      `SELECT id FROM ${name} WHERE universe_id = ? AND deleted_at IS NOT NULL`,
      [universeId],
    );
    return rows.map(row => row.id);
  }

  /** Lists the links that start or end at the objects, deleted links included. */
  async listLinkIds(objectIds: readonly string[]): Promise<string[]> {
    const linkIds = new Set<string>();
    for (const column of ['from_id', 'to_id']) {
      const rows = await this.sql.executeForKeys<{ id: string }>(
        objectIds,
        keys => `SELECT id FROM links WHERE ${column} IN (${keys})`,
      );
      rows.forEach(row => linkIds.add(row.id));
    }
    return [...linkIds];
  }

  async deleteObjectBodies(objectIds: readonly string[]): Promise<void> {
    await this.sql.executeForKeys(
      objectIds,
      keys => `DELETE FROM object_bodies
        WHERE object_row_id IN (SELECT row_id FROM objects WHERE id IN (${keys}))`,
    );
  }

  /** Skips live records. Each revision stays as a tombstone, which later purges do not read. */
  async deleteRecords(kind: RecordKind, ids: readonly string[]): Promise<void> {
    const { name, dependents } = RECORD_TABLES[kind];
    const retention = dependents ? `AND NOT EXISTS (${dependents})` : '';
    // The unary plus keeps the planner on the id index, and off the index of all deleted rows.
    await this.sql.executeForKeys(
      ids,
      keys =>
        `DELETE FROM ${name} WHERE id IN (${keys}) AND +deleted_at IS NOT NULL ${retention}`,
    );
    await this.sql.executeForKeys(
      ids,
      keys => `UPDATE record_revisions SET deletion_stored_at = NULL
        WHERE id IN (${keys})
          AND NOT EXISTS (SELECT 1 FROM ${name} WHERE ${name}.id = record_revisions.id)`,
    );
  }
}
