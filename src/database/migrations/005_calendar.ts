import type { Migration } from '../applyMigrations';

export const calendarMigration: Migration = [
  // Derived: the live events that have a calendar. See EventRepository for `max_duration`.
  `CREATE TABLE event_ranges (
    object_row_id INTEGER PRIMARY KEY,
    container_id TEXT NOT NULL,
    max_duration INTEGER NOT NULL,
    start_time INTEGER NOT NULL,
    end_time INTEGER NOT NULL
  )`,
  'CREATE INDEX event_ranges_by_start ON event_ranges (container_id, max_duration, start_time, end_time)',

  // Derived: the `ReminderTrigger` of each live object that has one.
  `CREATE TABLE reminder_triggers (
    object_row_id INTEGER PRIMARY KEY,
    is_floating INTEGER NOT NULL,
    time_text TEXT NOT NULL
  )`,
  'CREATE INDEX reminder_triggers_by_time ON reminder_triggers (is_floating, time_text)',

  // Stays on this device. A row outlives its event, so that a deleted event is not imported again.
  `CREATE TABLE imported_events (
    object_id TEXT PRIMARY KEY,
    source_calendar_id TEXT NOT NULL,
    source_id TEXT NOT NULL,
    source_title TEXT NOT NULL,
    target_calendar_id TEXT NOT NULL,
    content TEXT NOT NULL,
    removed_at INTEGER,
    is_adopted INTEGER NOT NULL,
    UNIQUE (source_calendar_id, source_id)
  )`,
];
