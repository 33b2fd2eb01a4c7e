import type { DataObject } from '../models/records';
import { Repository } from './Repository';

export class ObjectTitleRepository extends Repository {
  /** The oldest first, with rows and events after all other live objects. */
  listUniverseTitles(
    universeId: string,
  ): Promise<Pick<DataObject, 'id' | 'title' | 'typeId' | 'containerId'>[]> {
    return this.sql.selectRows(
      `SELECT id, title, type_id AS typeId, container_id AS containerId FROM objects
       WHERE universe_id = ? AND deleted_at IS NULL
       ORDER BY container_id IS NOT NULL, created_at, row_id`,
      [universeId],
    );
  }

  /** Covers live objects only. */
  listTitles(
    universeId: string,
    typeId: string,
  ): Promise<{ id: string; title: string }[]> {
    return this.sql.selectRows(
      'SELECT id, title FROM objects WHERE universe_id = ? AND deleted_at IS NULL AND type_id = ?',
      [universeId, typeId],
    );
  }
}
