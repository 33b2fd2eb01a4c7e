import { Repository } from './Repository';

export class ObjectTitleRepository extends Repository {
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
