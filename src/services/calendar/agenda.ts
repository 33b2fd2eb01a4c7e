import type { CalendarEvent } from '../../models/calendar';
import {
  getDayRange,
  isAllDay,
  overlapsDays,
  type DayRange,
  type EventRange,
} from '../../models/eventRange';
import { listDays } from './months';

/** The part of an event that falls on one day. */
export type DaySegment = 'allDay' | 'end' | 'whole' | 'start';

export interface AgendaItem extends CalendarEvent {
  segment: DaySegment;
}

function getDaySegment(range: EventRange, day: string): DaySegment {
  if (isAllDay(range)) {
    return 'allDay';
  }
  const { firstDay, lastDay } = getDayRange(range);
  if (day === firstDay) {
    return day === lastDay ? 'whole' : 'start';
  }
  return day === lastDay ? 'end' : 'allDay';
}

/** Events that fill the day come first. Otherwise the order of `events` is kept. */
export function listAgendaItems(
  events: readonly CalendarEvent[],
  day: string,
): AgendaItem[] {
  const items = events
    .filter(({ range }) => overlapsDays(range, { firstDay: day, lastDay: day }))
    .map(event => ({ ...event, segment: getDaySegment(event.range, day) }));
  return [
    ...items.filter(item => item.segment === 'allDay'),
    ...items.filter(item => item.segment !== 'allDay'),
  ];
}

export function countEventsByDay(
  events: readonly CalendarEvent[],
  days: DayRange,
): Map<string, number> {
  const ranges = events.map(event => getDayRange(event.range));
  return new Map(
    listDays(days).map(day => [
      day,
      ranges.filter(
        ({ firstDay, lastDay }) => firstDay <= day && day <= lastDay,
      ).length,
    ]),
  );
}
