import type { Universe } from '../models/records';
import {
  buildBaseRow,
  parseBaseRow,
  RecordRepository,
  type BaseRow,
} from './RecordRepository';

type UniverseRow = BaseRow & { name: string; hide_unused_types: number };

export class UniverseRepository extends RecordRepository<
  Universe,
  UniverseRow
> {
  protected readonly tableName = 'universes';

  /** A deleted universe stays visible while another device's edit leaves a live object in it. */
  listVisibleUniverses(): Promise<Universe[]> {
    return this.selectRecords(
      `WHERE deleted_at IS NULL
         OR EXISTS (SELECT 1 FROM type_counts WHERE universe_id = universes.id)
       ORDER BY created_at, id`,
    );
  }

  /** Returns, by universe id, the latest `updatedAt` of the universe and its live objects. */
  async getLastUpdateTimes(): Promise<Record<string, number>> {
    const rows = await this.sql.selectRows<{ id: string; time: number }>(
      `SELECT id, max(updated_at, coalesce(
         (SELECT max(objects.updated_at) FROM objects INDEXED BY objects_recent
          WHERE objects.universe_id = universes.id AND objects.deleted_at IS NULL), 0)) AS time
       FROM universes`,
    );
    return Object.fromEntries(rows.map(row => [row.id, row.time]));
  }

  protected parseRow(row: UniverseRow): Universe {
    return {
      ...parseBaseRow(row),
      name: row.name,
      hideUnusedTypes: row.hide_unused_types === 1,
    };
  }

  protected buildRow(universe: Universe): UniverseRow {
    return {
      ...buildBaseRow(universe),
      name: universe.name,
      hide_unused_types: Number(universe.hideUnusedTypes),
    };
  }
}
