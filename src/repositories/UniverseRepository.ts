import type { Universe } from '../models/records';
import {
  buildBaseRow,
  parseBaseRow,
  RecordRepository,
  type BaseRow,
} from './RecordRepository';

type UniverseRow = BaseRow & { name: string; hide_unused_types: number };

// A deleted universe stays visible while another device's edit leaves a live object in it.
const VISIBLE_UNIVERSE_CLAUSES = `WHERE deleted_at IS NULL
    OR EXISTS (SELECT 1 FROM type_counts WHERE universe_id = universes.id)
  ORDER BY created_at, id`;

const SELECT_WITH_UPDATE_TIMES = `SELECT *, max(updated_at, coalesce(
    (SELECT max(objects.updated_at) FROM objects INDEXED BY objects_recent
     WHERE objects.universe_id = universes.id AND objects.deleted_at IS NULL), 0)) AS last_updated_at
  FROM universes ${VISIBLE_UNIVERSE_CLAUSES}`;

export class UniverseRepository extends RecordRepository<
  Universe,
  UniverseRow
> {
  protected readonly tableName = 'universes';

  listVisibleUniverses(): Promise<Universe[]> {
    return this.selectRecords(VISIBLE_UNIVERSE_CLAUSES);
  }

  /** `lastUpdatedAt` is the latest `updatedAt` of a visible universe and its live objects. */
  async listWithUpdateTimes(): Promise<
    { universe: Universe; lastUpdatedAt: number }[]
  > {
    const rows = await this.sql.selectRows<
      UniverseRow & { last_updated_at: number }
    >(SELECT_WITH_UPDATE_TIMES);
    return rows.map(row => ({
      universe: this.parseRow(row),
      lastUpdatedAt: row.last_updated_at,
    }));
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
