import type {
  ObjectTrashEntry,
  TrashCursor,
  TrashPage,
  UniverseTrashEntry,
} from '../models/trash';
import { Repository } from './Repository';

interface ObjectEntryRow {
  row_id: number;
  id: string;
  title: string;
  type_id: string;
  deleted_at: number;
  deletion_stored_at: number;
  universe_name: string;
  universe_deleted_at: number | null;
}

const FIRST_CURSOR: TrashCursor = {
  deletedAt: Number.MAX_SAFE_INTEGER,
  rowId: 0,
};

// A deleted universe that holds a live object is still visible, so it is listed only while it has objects to restore.
const UNIVERSE_ENTRIES = `
  SELECT 'universe' AS kind, universes.id AS id, name AS title, deletion_stored_at AS deletionStoredAt,
    (SELECT count(*) FROM objects
     WHERE universe_id = universes.id AND objects.deleted_at = universes.deleted_at) AS objectCount
  FROM universes CROSS JOIN record_revisions ON record_revisions.id = universes.id
  WHERE universes.deleted_at IS NOT NULL
    AND (NOT EXISTS (SELECT 1 FROM type_counts WHERE universe_id = universes.id) OR objectCount > 0)`;

const NOT_DELETED_WITH_CONTAINER = `NOT EXISTS (
  SELECT 1 FROM objects AS container
  WHERE container.id = objects.container_id AND container.deleted_at = objects.deleted_at)`;

// The index ranges on each side of a universe's deleted_at skip its contents without reading them.
const OBJECT_ENTRY_KEYS = `
  SELECT objects.row_id AS row_id, objects.deleted_at AS deleted_at
  FROM universes CROSS JOIN objects
    ON objects.universe_id = universes.id AND objects.deleted_at > coalesce(universes.deleted_at, -1)
  WHERE ${NOT_DELETED_WITH_CONTAINER}
  UNION ALL
  SELECT objects.row_id, objects.deleted_at
  FROM universes CROSS JOIN objects
    ON objects.universe_id = universes.id AND objects.deleted_at < universes.deleted_at
  WHERE ${NOT_DELETED_WITH_CONTAINER}`;

function parseObjectEntryRow(row: ObjectEntryRow): ObjectTrashEntry {
  return {
    kind: 'object',
    id: row.id,
    title: row.title,
    typeId: row.type_id,
    deletionStoredAt: row.deletion_stored_at,
    universeName: row.universe_name,
    isUniverseDeleted: row.universe_deleted_at !== null,
  };
}

/** Lists come with the latest deletion first. */
export class TrashRepository extends Repository {
  async countEntries(): Promise<number> {
    const [row] = await this.sql.selectRows<{ entry_count: number }>(
      `SELECT (SELECT count(*) FROM (${UNIVERSE_ENTRIES}))
            + (SELECT count(*) FROM (${OBJECT_ENTRY_KEYS})) AS entry_count`,
    );
    return row.entry_count;
  }

  listUniverseEntries(): Promise<UniverseTrashEntry[]> {
    return this.sql.selectRows<UniverseTrashEntry>(
      `SELECT * FROM (${UNIVERSE_ENTRIES}) ORDER BY deletionStoredAt DESC`,
    );
  }

  async listObjectEntries(
    cursor: TrashCursor | null,
    pageSize: number,
  ): Promise<TrashPage> {
    const { deletedAt, rowId } = cursor ?? FIRST_CURSOR;
    // The unary plus stops the planner from using the cursor as the bound of the index ranges.
    const rows = await this.sql.selectRows<ObjectEntryRow>(
      `SELECT objects.row_id, objects.id, objects.title, objects.type_id, objects.deleted_at,
         deletion_stored_at, universes.name AS universe_name,
         universes.deleted_at AS universe_deleted_at
       FROM (
         SELECT row_id FROM (${OBJECT_ENTRY_KEYS})
         WHERE (+deleted_at, row_id) < (CAST(? AS NUMERIC), CAST(? AS NUMERIC))
         ORDER BY deleted_at DESC, row_id DESC LIMIT ${pageSize}
       ) AS page
       CROSS JOIN objects ON objects.row_id = page.row_id
       CROSS JOIN universes ON universes.id = objects.universe_id
       CROSS JOIN record_revisions ON record_revisions.id = objects.id
       ORDER BY objects.deleted_at DESC, objects.row_id DESC`,
      [deletedAt, rowId],
    );
    const lastRow = rows.at(pageSize - 1);
    return {
      items: rows.map(parseObjectEntryRow),
      nextCursor: lastRow
        ? { deletedAt: lastRow.deleted_at, rowId: lastRow.row_id }
        : null,
    };
  }
}
