import type { ObjectHeader } from '../models/records';
import {
  OBJECT_HEADER_COLUMNS,
  parseObjectHeaderRow,
  type ObjectHeaderRow,
} from './objectRows';
import { Repository } from './Repository';

export class TimelogRepository extends Repository {
  async listHeaders(universeId: string): Promise<ObjectHeader[]> {
    const rows = await this.sql.selectRows<ObjectHeaderRow>(
      `SELECT ${OBJECT_HEADER_COLUMNS} FROM objects
       WHERE universe_id = ? AND deleted_at IS NULL AND type_id = 'timelog'
       ORDER BY title_sort_key`,
      [universeId],
    );
    return rows.map(parseObjectHeaderRow);
  }

  async listRunningHeaders(universeId: string): Promise<ObjectHeader[]> {
    // SQLite 3.22 has no JSON functions. A timelog's summary holds no user text that could match.
    const rows = await this.sql.selectRows<ObjectHeaderRow>(
      `SELECT ${OBJECT_HEADER_COLUMNS} FROM objects
       WHERE universe_id = ? AND deleted_at IS NULL AND type_id = 'timelog'
         AND instr(summary, '"runningSince"') > 0
       ORDER BY title_sort_key`,
      [universeId],
    );
    return rows.map(parseObjectHeaderRow);
  }
}
