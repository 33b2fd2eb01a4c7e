import type { EventHeader } from '../models/calendar';
import { MILLISECONDS_PER_DAY } from '../models/dates';
import type { IndexedRange } from '../models/objectDates';
import type { ObjectHeader } from '../models/records';
import {
  OBJECT_HEADER_COLUMNS,
  parseObjectHeaderRow,
  type ObjectHeaderRow,
} from './objectRows';
import { Repository } from './Repository';

type EventRow = ObjectHeaderRow & {
  source_title: string | null;
  linked_title: string;
  linked_type_id: string | null;
};

/**
 * Each event is indexed under the least of these that covers its duration. That bounds
 * how early an overlapping event can start, so a read is one index range per duration.
 * The last one exceeds the span of all four-digit years.
 */
const MAX_DURATIONS = [2, 32, 512, 4_000_000].map(
  dayCount => dayCount * MILLISECONDS_PER_DAY,
);

const SELECT_DURATIONS = MAX_DURATIONS.map(
  duration => `SELECT ${duration} AS duration`,
).join(' UNION ALL ');

function getMaxDuration({ startTime, endTime }: IndexedRange): number {
  return Math.min(
    ...MAX_DURATIONS.filter(duration => duration >= endTime - startTime),
  );
}

function parseEventRow(row: EventRow): EventHeader {
  return {
    ...parseObjectHeaderRow(row),
    sourceTitle: row.source_title,
    linkedObject:
      row.linked_type_id === null
        ? null
        : { title: row.linked_title, typeId: row.linked_type_id },
  };
}

export class EventRepository extends Repository {
  insertRanges(
    entries: readonly { rowId: number; range: IndexedRange | null }[],
  ): Promise<void> {
    return this.sql.insertRows(
      'INSERT INTO event_ranges (object_row_id, container_id, max_duration, start_time, end_time)',
      entries.flatMap(({ rowId, range }) => {
        if (range === null) {
          return [];
        }
        const { containerId, startTime, endTime } = range;
        return [
          [rowId, containerId, getMaxDuration(range), startTime, endTime],
        ];
      }),
    );
  }

  async listCalendars(universeId: string): Promise<ObjectHeader[]> {
    const rows = await this.sql.selectRows<ObjectHeaderRow>(
      `SELECT ${OBJECT_HEADER_COLUMNS} FROM objects
       WHERE universe_id = ? AND deleted_at IS NULL AND type_id = 'calendar' ORDER BY title_sort_key`,
      [universeId],
    );
    return rows.map(parseObjectHeaderRow);
  }

  /** Returns the events whose `IndexedRange` overlaps the interval, ordered by title. */
  async listOverlappingEvents(
    calendarId: string,
    startTime: number,
    endTime: number,
  ): Promise<EventHeader[]> {
    const rows = await this.sql.selectRows<EventRow>(
      `SELECT ${OBJECT_HEADER_COLUMNS}, imported_events.source_title,
         linked.title AS linked_title, linked.type_id AS linked_type_id
       FROM (${SELECT_DURATIONS})
       CROSS JOIN event_ranges ON event_ranges.container_id = ?1 AND max_duration = duration
         AND start_time BETWEEN CAST(?2 AS INTEGER) - duration AND ?3 AND end_time >= ?2
       CROSS JOIN objects ON objects.row_id = event_ranges.object_row_id
       LEFT JOIN imported_events ON imported_events.object_id = objects.id
       LEFT JOIN objects AS linked ON linked.row_id = (
         SELECT target.row_id FROM links CROSS JOIN objects AS target ON target.id = links.to_id
         WHERE links.from_id = objects.id AND links.deleted_at IS NULL AND target.deleted_at IS NULL
         LIMIT 1)
       ORDER BY objects.title_sort_key, objects.row_id`,
      [calendarId, startTime, endTime],
    );
    return rows.map(parseEventRow);
  }
}
