import type { SearchTable } from './ObjectIndexRepository';
import { Repository } from './Repository';

const BLOCKS_PER_STEP = 100;
const MIN_SEGMENT_COUNT = 2;

/** Each commit adds a segment to an FTS4 index, and a search reads every segment. */
export class SearchSegmentRepository extends Repository {
  /** Merges a bounded part of the index. Returns false when nothing was left to merge. */
  async runMergeStep(table: SearchTable): Promise<boolean> {
    const previousChangeCount = await this.countChanges();
    await this.sql.executeStatement(
      `INSERT INTO ${table} (${table}) VALUES ('merge=${BLOCKS_PER_STEP},${MIN_SEGMENT_COUNT}')`,
    );
    // The command itself counts as one change.
    return (await this.countChanges()) - previousChangeCount > 1;
  }

  private async countChanges(): Promise<number> {
    const [row] = await this.sql.selectRows<{ total: number }>(
      'SELECT total_changes() AS total',
    );
    return row.total;
  }
}
