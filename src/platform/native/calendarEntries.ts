import moment from 'moment';
import { Platform } from 'react-native';
import { getLocalDay } from '../../models/dates';
import type { DeviceEntry } from '../DeviceCalendar';

/** An event as react-native-calendar-events returns it. Its own types omit the nulls and `originalId`. */
export interface NativeEvent {
  id: string;
  calendar?: { id: string } | null;
  title: string | null;
  startDate: string;
  endDate?: string;
  allDay?: boolean;
  location?: string | null;
  recurrence?: string;
  /** The start that the series gave the occurrence. Android has it only with `originalId`. */
  occurrenceDate?: string;
  /** Android: the notes. */
  description?: string | null;
  /** Android: the series of an edited occurrence. */
  originalId?: string;
  /** iOS */
  notes?: string;
  /** iOS: an edited occurrence. */
  isDetached?: boolean;
}

/** An all-day event starts at midnight: in UTC on Android, and in local time on iOS. */
function convertTime(event: NativeEvent, time: number): string {
  if (!event.allDay) {
    return new Date(time).toISOString();
  }
  return Platform.OS === 'android'
    ? moment.utc(time).format(moment.HTML5_FMT.DATE)
    : getLocalDay(time);
}

/** All occurrences of a series share one id. */
function getSourceId(event: NativeEvent, hasSharedId: boolean): string {
  const { id, originalId, recurrence, isDetached } = event;
  if (!hasSharedId && !recurrence && !originalId && !isDetached) {
    return id;
  }
  const originalTime = Date.parse(event.occurrenceDate || event.startDate);
  return `${originalId ?? id}/${convertTime(event, originalTime)}`;
}

function convertEvent(event: NativeEvent, hasSharedId: boolean): DeviceEntry {
  const startTime = Date.parse(event.startDate);
  const endTime = Date.parse(event.endDate || event.startDate);
  // An all-day event may end at the midnight after its last day.
  const inclusiveEndTime = event.allDay ? endTime - 1 : endTime;
  return {
    sourceId: getSourceId(event, hasSharedId),
    title: event.title ?? '',
    start: convertTime(event, startTime),
    end: convertTime(event, Math.max(startTime, inclusiveEndTime)),
    location: event.location ?? '',
    notes: event.notes ?? event.description ?? '',
  };
}

/** `events` may hold an occurrence twice; the result holds it once. */
export function convertEvents(events: readonly NativeEvent[]): DeviceEntry[] {
  // A series that is a list of dates has no `recurrence` on Android.
  const lastStartById = new Map(
    events.map(event => [event.id, event.startDate]),
  );
  const sharedIds = new Set(
    events
      .filter(event => event.startDate !== lastStartById.get(event.id))
      .map(event => event.id),
  );
  const entries = events.map(event =>
    convertEvent(event, sharedIds.has(event.id)),
  );
  return [...new Map(entries.map(entry => [entry.sourceId, entry])).values()];
}
