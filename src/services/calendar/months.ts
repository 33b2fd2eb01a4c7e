import moment from 'moment';
import { splitIntoChunks } from '../../models/arrays';
import { addDays, countDaysBetween } from '../../models/dates';
import type { DayRange } from '../../models/eventRange';
import { DAYS_PER_WEEK } from '../../models/weeks';

const MONTHS_PER_YEAR = 12;

/** A month index counts the months since January of year 0. */
export function getMonthIndex(day: string): number {
  const date = moment.utc(day);
  return date.year() * MONTHS_PER_YEAR + date.month();
}

export function getMonthRange(monthIndex: number): DayRange {
  const date = moment.utc({
    year: Math.floor(monthIndex / MONTHS_PER_YEAR),
    month: monthIndex % MONTHS_PER_YEAR,
  });
  const firstDay = date.format(moment.HTML5_FMT.DATE);
  return { firstDay, lastDay: addDays(firstDay, date.daysInMonth() - 1) };
}

export function listDays({ firstDay, lastDay }: DayRange): string[] {
  const length = countDaysBetween(firstDay, lastDay) + 1;
  return Array.from({ length }, (_, index) => addDays(firstDay, index));
}

export function getWeekStart(day: string, firstDayOfWeek: number): string {
  const dayOffset = moment.utc(day).day() - firstDayOfWeek + DAYS_PER_WEEK;
  return addDays(day, -(dayOffset % DAYS_PER_WEEK));
}

/** Returns the whole weeks that cover `days`. */
export function listWeeks(days: DayRange, firstDayOfWeek: number): string[][] {
  const firstDay = getWeekStart(days.firstDay, firstDayOfWeek);
  const lastWeekStart = getWeekStart(days.lastDay, firstDayOfWeek);
  const lastDay = addDays(lastWeekStart, DAYS_PER_WEEK - 1);
  return splitIntoChunks(listDays({ firstDay, lastDay }), DAYS_PER_WEEK);
}
