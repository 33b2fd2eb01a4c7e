import type { IndexedValueKind } from '../models/indexedValues';
import { Repository } from './Repository';

/** A value with several elements counts as `list`, and also as the kind of each element. */
export type FieldShape = IndexedValueKind | 'empty' | 'list';

export interface FieldCount {
  universeId: string;
  typeId: string;
  fieldKey: string;
  shape: FieldShape;
  valueCount: number;
}

/** Records which fields the live objects have. The table has a row only for a count above zero. */
export class FieldCountRepository extends Repository {
  listCounts(typeIds: readonly string[]): Promise<FieldCount[]> {
    return this.sql.executeForKeys<FieldCount>(
      typeIds,
      keys =>
        `SELECT universe_id AS universeId, type_id AS typeId, field_key AS fieldKey, shape,
           value_count AS valueCount
         FROM field_counts WHERE type_id IN (${keys})`,
    );
  }

  async storeCounts(counts: readonly FieldCount[]): Promise<void> {
    await this.sql.insertRows(
      'INSERT OR REPLACE INTO field_counts (type_id, universe_id, field_key, shape, value_count)',
      counts.map(count => [
        count.typeId,
        count.universeId,
        count.fieldKey,
        count.shape,
        count.valueCount,
      ]),
    );
    if (counts.some(count => count.valueCount === 0)) {
      await this.sql.executeStatement(
        'DELETE FROM field_counts WHERE value_count = 0',
      );
    }
  }

  deleteUniverseEntries(universeId: string): Promise<void> {
    return this.sql.executeStatement(
      'DELETE FROM field_counts WHERE universe_id = ?',
      [universeId],
    );
  }
}
