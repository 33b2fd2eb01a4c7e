import type { EventFilter } from '../models/calendar';
import { api } from './api';
import { defineQuery } from './defineQuery';
import { tags } from './tags';

export const { useListCalendarEventsQuery, useListCalendarsQuery } =
  api.injectEndpoints({
    endpoints: build => ({
      listCalendars: defineQuery(build, {
        read: ({ calendarService }, universeId: string) =>
          calendarService.listCalendars(universeId),
        getTags: () => [tags.objectsOfType('calendar')],
      }),
      listCalendarEvents: defineQuery(build, {
        read: ({ calendarService }, filter: EventFilter) =>
          calendarService.listEvents(filter),
        // An event shows the title of a linked object, which can be any object.
        getTags: () => [tags.recordKind('object'), tags.recordKind('link')],
      }),
    }),
  });
