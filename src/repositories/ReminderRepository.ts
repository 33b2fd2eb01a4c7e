import type { ObjectHeader } from '../models/records';
import type { ReminderTrigger } from '../models/reminders';
import {
  OBJECT_HEADER_COLUMNS,
  parseObjectHeaderRow,
  type ObjectHeaderRow,
} from './objectRows';
import { Repository } from './Repository';

export class ReminderRepository extends Repository {
  insertTriggers(
    entries: readonly { rowId: number; trigger: ReminderTrigger | null }[],
  ): Promise<void> {
    return this.sql.insertRows(
      'INSERT INTO reminder_triggers (object_row_id, is_floating, time_text)',
      entries.flatMap(({ rowId, trigger }) =>
        trigger ? [[rowId, Number(trigger.isFloating), trigger.timeText]] : [],
      ),
    );
  }

  /** Returns the objects with the nearest later triggers of the same kind, floating or not. */
  async listHeadersAfter(
    { isFloating, timeText }: ReminderTrigger,
    limit: number,
  ): Promise<ObjectHeader[]> {
    const rows = await this.sql.selectRows<ObjectHeaderRow>(
      `SELECT ${OBJECT_HEADER_COLUMNS}
       FROM reminder_triggers CROSS JOIN objects ON objects.row_id = object_row_id
       WHERE is_floating = ? AND time_text > ?
       ORDER BY time_text, object_row_id LIMIT ?`,
      [Number(isFloating), timeText, limit],
    );
    return rows.map(parseObjectHeaderRow);
  }
}
