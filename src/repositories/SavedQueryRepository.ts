import type { SavedQuery } from '../models/records';
import {
  buildBaseRow,
  parseBaseRow,
  RecordRepository,
  type BaseRow,
} from './RecordRepository';

type SavedQueryRow = BaseRow & {
  universe_id: string;
  name: string;
  text: string;
  scope: SavedQuery['scope'];
};

export class SavedQueryRepository extends RecordRepository<
  SavedQuery,
  SavedQueryRow
> {
  protected readonly tableName = 'saved_queries';

  listLiveQueries(): Promise<SavedQuery[]> {
    return this.selectRecords(
      'WHERE deleted_at IS NULL ORDER BY created_at, id',
    );
  }

  protected parseRow(row: SavedQueryRow): SavedQuery {
    return {
      ...parseBaseRow(row),
      universeId: row.universe_id,
      name: row.name,
      text: row.text,
      scope: row.scope,
    };
  }

  protected buildRow(savedQuery: SavedQuery): SavedQueryRow {
    return {
      ...buildBaseRow(savedQuery),
      universe_id: savedQuery.universeId,
      name: savedQuery.name,
      text: savedQuery.text,
      scope: savedQuery.scope,
    };
  }
}
