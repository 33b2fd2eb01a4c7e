import type { ObjectHeader } from '../models/records';
import type { SqlValue } from '../platform/SqlDriver';
import type { ObjectKey } from './ObjectRepository';
import {
  OBJECT_HEADER_COLUMNS,
  parseObjectHeaderRow,
  type ObjectHeaderRow,
} from './objectRows';
import { Repository } from './Repository';

/** Selects the records of a universe that have exactly this `deletedAt`. Null selects the live ones. */
export interface ContentFilter {
  universeId: string;
  deletedAt: number | null;
}

export interface ObjectSize {
  id: string;
  /** The number of characters in the JSON of the fields and the body. */
  jsonLength: number;
}

const LIVE_ROW_IDS =
  'SELECT row_id FROM objects WHERE universe_id = ? AND deleted_at IS NULL';

/** Reads what one universe holds. */
export class UniverseContentRepository extends Repository {
  async listPinnedHeaders(universeId: string): Promise<ObjectHeader[]> {
    const rows = await this.sql.selectRows<ObjectHeaderRow>(
      `SELECT ${OBJECT_HEADER_COLUMNS} FROM objects INDEXED BY objects_pinned
       WHERE universe_id = ? AND is_pinned = 1 AND deleted_at IS NULL
       ORDER BY title_sort_key, row_id`,
      [universeId],
    );
    return rows.map(parseObjectHeaderRow);
  }

  async listRecentHeaders(
    universeId: string,
    limit: number,
  ): Promise<ObjectHeader[]> {
    const rows = await this.sql.selectRows<ObjectHeaderRow>(
      `SELECT ${OBJECT_HEADER_COLUMNS} FROM objects INDEXED BY objects_recent
       WHERE universe_id = ? AND deleted_at IS NULL
       ORDER BY updated_at DESC, row_id DESC LIMIT ?`,
      [universeId, limit],
    );
    return rows.map(parseObjectHeaderRow);
  }

  /** The least recently updated first. */
  listObjectSizes(filter: ContentFilter): Promise<ObjectSize[]> {
    const { condition, parameters } = buildCondition(filter);
    return this.sql.selectRows<ObjectSize>(
      `SELECT id, length(fields) + length(body) AS jsonLength
       FROM objects CROSS JOIN object_bodies ON object_row_id = row_id
       WHERE ${condition} ORDER BY updated_at, row_id`,
      parameters,
    );
  }

  /** In the order of their row ids. */
  listLiveObjectKeys(universeId: string): Promise<ObjectKey[]> {
    return this.sql.selectRows<ObjectKey>(
      `SELECT id, row_id AS rowId FROM objects WHERE row_id IN (${LIVE_ROW_IDS}) ORDER BY row_id`,
      [universeId],
    );
  }

  /** The containers of the live objects, and the objects that they mention. */
  async listRelatedObjectIds(universeId: string): Promise<string[]> {
    const rows = await this.sql.selectRows<{ id: string }>(
      `SELECT container_id AS id FROM objects WHERE row_id IN (${LIVE_ROW_IDS}) AND container_id IS NOT NULL
       UNION SELECT target_id FROM object_references WHERE object_row_id IN (${LIVE_ROW_IDS})`,
      [universeId, universeId],
    );
    return rows.map(row => row.id);
  }

  /** Includes deleted objects. */
  listAllObjectIds(universeId: string): Promise<string[]> {
    return this.selectIds('objects', {
      condition: 'universe_id = ?',
      parameters: [universeId],
    });
  }

  listCustomTypeIds(filter: ContentFilter): Promise<string[]> {
    return this.selectIds('object_types', buildCondition(filter));
  }

  listAutomationIds(filter: ContentFilter): Promise<string[]> {
    return this.selectIds('automations', buildCondition(filter));
  }

  listSavedQueryIds(filter: ContentFilter): Promise<string[]> {
    return this.selectIds('saved_queries', buildCondition(filter));
  }

  async hasRecords(filter: ContentFilter): Promise<boolean> {
    const idLists = [
      await this.selectIds('objects', buildCondition(filter)),
      await this.listCustomTypeIds(filter),
      await this.listAutomationIds(filter),
      await this.listSavedQueryIds(filter),
    ];
    return idLists.some(ids => ids.length > 0);
  }

  private async selectIds(
    tableName: string,
    { condition, parameters }: SqlCondition,
  ): Promise<string[]> {
    const rows = await this.sql.selectRows<{ id: string }>(
      `SELECT id FROM ${tableName} WHERE ${condition}`,
      parameters,
    );
    return rows.map(row => row.id);
  }
}

interface SqlCondition {
  condition: string;
  parameters: SqlValue[];
}

// Android cannot bind null in a SELECT, which rules out `deleted_at IS ?`.
function buildCondition({
  universeId,
  deletedAt,
}: ContentFilter): SqlCondition {
  return deletedAt === null
    ? {
        condition: 'universe_id = ? AND deleted_at IS NULL',
        parameters: [universeId],
      }
    : {
        condition: 'universe_id = ? AND deleted_at = ?',
        parameters: [universeId, deletedAt],
      };
}
