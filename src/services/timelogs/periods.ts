import {
  addDays,
  convertToLocalDate,
  countDaysBetween,
} from '../../models/dates';
import type { DayRange } from '../../models/eventRange';
import { DAYS_PER_WEEK } from '../../models/weeks';
import { getMonthIndex, getMonthRange, getWeekStart } from '../calendar/months';

export const PERIOD_UNITS = ['day', 'week', 'month', 'range'] as const;

export type PeriodUnit = (typeof PERIOD_UNITS)[number];

export interface Period extends DayRange {
  unit: PeriodUnit;
}

/** Milliseconds since the epoch. Includes `start` and excludes `end`. */
export interface Interval {
  start: number;
  end: number;
}

function buildPeriod(
  unit: PeriodUnit,
  firstDay: string,
  dayCount: number,
): Period {
  return { unit, firstDay, lastDay: addDays(firstDay, dayCount - 1) };
}

export function createMonthPeriod(day: string): Period {
  return { unit: 'month', ...getMonthRange(getMonthIndex(day)) };
}

/** Returns the period that contains `day`. A range is the 7 days up to it. `firstDayOfWeek` is 0 for Sunday. */
export function createPeriod(
  unit: PeriodUnit,
  day: string,
  firstDayOfWeek: number,
): Period {
  switch (unit) {
    case 'day':
      return buildPeriod(unit, day, 1);
    case 'week':
      return buildPeriod(
        unit,
        getWeekStart(day, firstDayOfWeek),
        DAYS_PER_WEEK,
      );
    case 'month':
      return createMonthPeriod(day);
    case 'range':
      return buildPeriod(unit, addDays(day, 1 - DAYS_PER_WEEK), DAYS_PER_WEEK);
  }
}

export function countDays({ firstDay, lastDay }: Period): number {
  return countDaysBetween(firstDay, lastDay) + 1;
}

export function shiftPeriod(period: Period, direction: -1 | 1): Period {
  const { unit, firstDay, lastDay } = period;
  if (unit === 'month') {
    return createMonthPeriod(
      addDays(direction === 1 ? lastDay : firstDay, direction),
    );
  }
  const dayCount = countDays(period);
  return buildPeriod(unit, addDays(firstDay, direction * dayCount), dayCount);
}

/** A bound that passes the other one moves it too. */
export function setPeriodBound(
  period: Period,
  bound: 'firstDay' | 'lastDay',
  day: string,
): Period {
  const updated = { ...period, [bound]: day };
  return updated.firstDay <= updated.lastDay
    ? updated
    : buildPeriod(period.unit, day, 1);
}

export function containsDay(period: Period, day: string): boolean {
  return period.firstDay <= day && day <= period.lastDay;
}

/** In the device's time zone. */
export function getPeriodInterval({ firstDay, lastDay }: Period): Interval {
  return {
    start: convertToLocalDate(firstDay).getTime(),
    end: convertToLocalDate(addDays(lastDay, 1)).getTime(),
  };
}
