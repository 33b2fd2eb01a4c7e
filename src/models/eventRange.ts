import moment from 'moment';
import {
  addDays,
  countDaysBetween,
  getLocalDay,
  isCalendarDay,
  isDateText,
  replaceDay,
} from './dates';
import { UserFacingError } from './errors';
import type { FieldValue, FieldValues } from './fields';

/** Two instants, or the first and the last calendar day of an all-day event. */
export type EventRange = { start: string; end: string };

/** Calendar days, both inclusive. */
export interface DayRange {
  firstDay: string;
  lastDay: string;
}

const DEFAULT_START_HOUR = 9;
const LAST_HOUR = 23;

export class EndBeforeStartError extends UserFacingError {
  constructor({ start, end }: EventRange) {
    super(
      `Event ends before it starts: start=${start}, end=${end}`,
      'calendar.event.endBeforeStart',
    );
  }
}

export function getDateText(value: FieldValue | undefined): string | null {
  return typeof value === 'string' && isDateText(value) ? value : null;
}

export function isAllDay({ start }: EventRange): boolean {
  return isCalendarDay(start);
}

export function isEndBeforeStart({ start, end }: EventRange): boolean {
  return isCalendarDay(start) === isCalendarDay(end)
    ? end < start
    : getLocalDay(end) < getLocalDay(start);
}

/** Returns the dates as stored, which do not depend on the time zone. Null without a start. */
export function getStoredRange(fields: FieldValues): EventRange | null {
  const start = getDateText(fields.start);
  return start === null
    ? null
    : { start, end: getDateText(fields.end) ?? start };
}

export function assertValidRange(fields: FieldValues): void {
  const range = getStoredRange(fields);
  if (range !== null && isEndBeforeStart(range)) {
    throw new EndBeforeStartError(range);
  }
}

/** A field editor can set either date alone, so `end` is converted to the form of `start`. */
export function getEventRange(fields: FieldValues): EventRange | null {
  const range = getStoredRange(fields);
  if (range === null) {
    return null;
  }
  const { start } = range;
  const end =
    isCalendarDay(start) === isCalendarDay(range.end)
      ? range.end
      : replaceDay(start, getLocalDay(range.end));
  return { start, end: end < start ? start : end };
}

/** Returns the local days that `range` covers. An end at midnight adds no day. */
export function getDayRange(range: EventRange): DayRange {
  const { start, end } = range;
  if (isAllDay(range)) {
    return { firstDay: start, lastDay: end };
  }
  const startTime = Date.parse(start);
  return {
    firstDay: getLocalDay(startTime),
    lastDay: getLocalDay(Math.max(startTime, Date.parse(end) - 1)),
  };
}

export function overlapsDays(range: EventRange, days: DayRange): boolean {
  const { firstDay, lastDay } = getDayRange(range);
  return firstDay <= days.lastDay && lastDay >= days.firstDay;
}

function createInstant(day: string, localHour: number): string {
  return moment(day).hour(localHour).toISOString();
}

/** One hour on `day`: from the next full hour if that is today, and otherwise in the morning. */
export function createDefaultRange(
  day: string,
  currentTime: number,
): EventRange {
  const hour =
    day === getLocalDay(currentTime)
      ? Math.min(moment(currentTime).hour() + 1, LAST_HOUR)
      : DEFAULT_START_HOUR;
  const start = createInstant(day, hour);
  return { start, end: moment(start).add(1, 'hour').toISOString() };
}

/** Keeps the elapsed time, or the number of days. `start` has the form of `range.start`. */
export function moveStart(range: EventRange, start: string): EventRange {
  const end = isAllDay(range)
    ? addDays(start, countDaysBetween(range.start, range.end))
    : moment(start).add(moment(range.end).diff(range.start)).toISOString();
  return { start, end };
}

/** Converts between days and instants, and keeps the days that `range` covers. */
export function toggleAllDay(range: EventRange): EventRange {
  const { firstDay, lastDay } = getDayRange(range);
  return isAllDay(range)
    ? {
        start: createInstant(firstDay, DEFAULT_START_HOUR),
        end: createInstant(lastDay, DEFAULT_START_HOUR + 1),
      }
    : { start: firstDay, end: lastDay };
}
