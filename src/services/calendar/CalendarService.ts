import type {
  CalendarEvent,
  EventFilter,
  EventHeader,
} from '../../models/calendar';
import { convertToLocalDate, MILLISECONDS_PER_DAY } from '../../models/dates';
import { getEventRange, overlapsDays } from '../../models/eventRange';
import type { ObjectHeader } from '../../models/records';
import { EventRepository } from '../../repositories/EventRepository';
import type { DataStore } from '../objects/DataStore';

function sortByStart(events: readonly CalendarEvent[]): CalendarEvent[] {
  return events
    .map(event => ({
      event,
      startTime: convertToLocalDate(event.range.start).getTime(),
    }))
    .sort((left, right) => left.startTime - right.startTime)
    .map(({ event }) => event);
}

/** Returns the `headers` that fall on any of the filter's local days, ordered by start. */
export function selectEvents(
  headers: readonly EventHeader[],
  filter: EventFilter,
): CalendarEvent[] {
  return sortByStart(
    headers.flatMap(header => {
      const range = getEventRange(header.fields);
      return range && overlapsDays(range, filter) ? { ...header, range } : [];
    }),
  );
}

export class CalendarService {
  private readonly dataStore: DataStore;

  constructor(dataStore: DataStore) {
    this.dataStore = dataStore;
  }

  listCalendars(universeId: string): Promise<ObjectHeader[]> {
    return this.dataStore.runRead(sql =>
      new EventRepository(sql).listCalendars(universeId),
    );
  }

  /** Returns the events that fall on any of the filter's local days, ordered by start, then title. */
  async listEvents(filter: EventFilter): Promise<CalendarEvent[]> {
    // The index is in UTC, from which a local day differs by less than one day.
    const startTime = Date.parse(filter.firstDay) - MILLISECONDS_PER_DAY;
    const endTime = Date.parse(filter.lastDay) + 2 * MILLISECONDS_PER_DAY;
    const headers = await this.dataStore.runRead(sql =>
      new EventRepository(sql).listOverlappingEvents(
        filter.calendarId,
        startTime,
        endTime,
      ),
    );
    return selectEvents(headers, filter);
  }
}
