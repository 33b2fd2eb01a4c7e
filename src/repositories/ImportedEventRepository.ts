import type { ObjectHeader } from '../models/records';
import type { DeviceEntry } from '../platform/DeviceCalendar';
import {
  OBJECT_HEADER_COLUMNS,
  parseObjectHeaderRow,
  type ObjectHeaderRow,
} from './objectRows';
import { Repository } from './Repository';

export type EntryContent = Omit<DeviceEntry, 'sourceId'>;

/** Maps a device entry to its event. */
export interface EventMapping {
  objectId: string;
  sourceCalendarId: string;
  sourceId: string;
  sourceTitle: string;
  targetCalendarId: string;
  /** The entry as it was last imported. */
  content: EntryContent;
  /** The `deletedAt` that the import gave the event when the entry disappeared. */
  removedAt: number | null;
  /** True when this device's import did not create the event, and so must not remove it. */
  isAdopted: boolean;
}

interface MappingRow {
  object_id: string;
  source_calendar_id: string;
  source_id: string;
  source_title: string;
  target_calendar_id: string;
  content: string;
  removed_at: number | null;
  is_adopted: number;
}

export class ImportedEventRepository extends Repository {
  async listMappings(): Promise<EventMapping[]> {
    const rows = await this.sql.selectRows<MappingRow>(
      'SELECT * FROM imported_events',
    );
    return rows.map(row => ({
      objectId: row.object_id,
      sourceCalendarId: row.source_calendar_id,
      sourceId: row.source_id,
      sourceTitle: row.source_title,
      targetCalendarId: row.target_calendar_id,
      content: JSON.parse(row.content),
      removedAt: row.removed_at,
      isAdopted: row.is_adopted === 1,
    }));
  }

  /** Returns the calendar's live events that no entry maps to, ordered by id. */
  async listUnmappedEvents(calendarId: string): Promise<ObjectHeader[]> {
    const rows = await this.sql.selectRows<ObjectHeaderRow>(
      `SELECT ${OBJECT_HEADER_COLUMNS} FROM objects
       WHERE container_id = ? AND deleted_at IS NULL
         AND id NOT IN (SELECT object_id FROM imported_events)
       ORDER BY id`,
      [calendarId],
    );
    return rows.map(parseObjectHeaderRow);
  }

  /** Replaces any mapping of the same event or of the same entry. */
  storeMappings(mappings: readonly EventMapping[]): Promise<void> {
    return this.sql.insertRows(
      `INSERT OR REPLACE INTO imported_events (object_id, source_calendar_id, source_id,
        source_title, target_calendar_id, content, removed_at, is_adopted)`,
      mappings.map(mapping => [
        mapping.objectId,
        mapping.sourceCalendarId,
        mapping.sourceId,
        mapping.sourceTitle,
        mapping.targetCalendarId,
        JSON.stringify(mapping.content),
        mapping.removedAt,
        Number(mapping.isAdopted),
      ]),
    );
  }
}
