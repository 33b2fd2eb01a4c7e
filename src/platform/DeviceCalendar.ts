import type { PermissionControl } from './PermissionControl';

export interface DeviceCalendarInfo {
  id: string;
  title: string;
  accountName: string;
  color: string;
}

/** A single entry, or one occurrence of a recurring entry. */
export interface DeviceEntry {
  /** Unique in its calendar, and unchanged by edits to this entry alone. An occurrence has `<series id>/<original start>`. */
  sourceId: string;
  title: string;
  /** Two instants, or the first and the last calendar day of an all-day entry. */
  start: string;
  end: string;
  location: string;
  notes: string;
}

/** Read-only. The `list` methods reject without permission. */
export interface DeviceCalendar extends PermissionControl {
  listCalendars(): Promise<DeviceCalendarInfo[]>;
  /**
   * Returns the entries that overlap the interval, given in milliseconds since the epoch.
   * Null means that they are unknown, because the calendar is hidden or no longer listed.
   */
  listEntries(
    calendarId: string,
    startTime: number,
    endTime: number,
  ): Promise<DeviceEntry[] | null>;
}
