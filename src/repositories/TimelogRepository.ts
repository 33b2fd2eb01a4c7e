import type { Timelog } from '../models/objectTypes/timelog';
import type { ObjectHeader } from '../models/records';
import {
  OBJECT_HEADER_COLUMNS,
  parseObjectHeaderRow,
  parseObjectRow,
  SELECT_OBJECTS,
  type ObjectHeaderRow,
  type ObjectRow,
} from './objectRows';
import { Repository } from './Repository';

export class TimelogRepository extends Repository {
  async listTimelogs(universeId: string): Promise<Timelog[]> {
    const rows = await this.sql.selectRows<ObjectRow>(
      `${SELECT_OBJECTS}
       WHERE universe_id = ? AND deleted_at IS NULL AND type_id = 'timelog'
       ORDER BY title_sort_key`,
      [universeId],
    );
    return rows.map(parseObjectRow) as Timelog[];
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
