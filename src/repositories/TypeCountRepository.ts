import { Repository } from './Repository';

export interface TypeCount {
  universeId: string;
  typeId: string;
  objectCount: number;
}

/** The table has a row only for a count above zero. */
export class TypeCountRepository extends Repository {
  listCounts(): Promise<TypeCount[]> {
    return this.sql.selectRows<TypeCount>(
      `SELECT universe_id AS universeId, type_id AS typeId, object_count AS objectCount
       FROM type_counts`,
    );
  }

  async countObjects(universeId: string): Promise<number> {
    const [row] = await this.sql.selectRows<{ total: number | null }>(
      'SELECT sum(object_count) AS total FROM type_counts WHERE universe_id = ?',
      [universeId],
    );
    return row.total ?? 0;
  }

  /** Adds `delta.objectCount`, which may be negative, to the stored count. */
  async adjustCount(delta: TypeCount): Promise<void> {
    const { universeId, typeId, objectCount } = delta;
    await this.sql.executeStatement(
      `INSERT OR REPLACE INTO type_counts (universe_id, type_id, object_count)
       VALUES (?, ?, ? + coalesce(
         (SELECT object_count FROM type_counts WHERE universe_id = ? AND type_id = ?), 0))`,
      [universeId, typeId, objectCount, universeId, typeId],
    );
    if (objectCount < 0) {
      await this.sql.executeStatement(
        'DELETE FROM type_counts WHERE object_count = 0',
      );
    }
  }

  deleteUniverseEntries(universeId: string): Promise<void> {
    return this.sql.executeStatement(
      'DELETE FROM type_counts WHERE universe_id = ?',
      [universeId],
    );
  }
}
