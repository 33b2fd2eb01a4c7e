import type { ObjectHeader } from '../models/records';
import {
  OBJECT_HEADER_COLUMNS,
  parseObjectHeaderRow,
  type ObjectHeaderRow,
} from './objectRows';
import { Repository } from './Repository';

export class RecentObjectRepository extends Repository {
  /** The live objects that were updated last, newest first. */
  async listHeaders(
    limit: number,
    { typeId, universeId }: { typeId?: string; universeId?: string },
  ): Promise<ObjectHeader[]> {
    // No index spans the universes, so this merges the newest rows of each universe and type.
    const rows = await this.sql.selectRows<ObjectHeaderRow>(
      `SELECT ${OBJECT_HEADER_COLUMNS} FROM type_counts
       CROSS JOIN objects ON objects.row_id IN (
         SELECT row_id FROM objects AS recent
         WHERE recent.universe_id = type_counts.universe_id AND recent.deleted_at IS NULL
           AND recent.type_id = type_counts.type_id
         ORDER BY recent.updated_at DESC LIMIT ?1)
       WHERE ?2 IN ('', type_counts.type_id) AND ?3 IN ('', type_counts.universe_id)
       ORDER BY objects.updated_at DESC, objects.row_id DESC LIMIT ?1`,
      [limit, typeId ?? '', universeId ?? ''],
    );
    return rows.map(parseObjectHeaderRow);
  }
}
