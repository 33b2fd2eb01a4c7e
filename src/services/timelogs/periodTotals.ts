import moment from 'moment';
import { getLocalDay } from '../../models/dates';
import { MILLISECONDS_PER_HOUR } from '../../models/durations';
import {
  sortNewestFirst,
  type Timelog,
  type TimelogBody,
  type TimelogSession,
} from '../../models/objectTypes/timelog';
import {
  containsDay,
  countDays,
  getPeriodInterval,
  type Interval,
  type Period,
} from './periods';

export type BucketUnit = 'hour' | 'day' | 'month' | 'year';

// The longest period, in days, whose buckets of each unit fit a phone's width.
const BUCKET_LIMITS = [
  { unit: 'hour', maxDayCount: 1 },
  { unit: 'day', maxDayCount: 62 },
  { unit: 'month', maxDayCount: 3 * 366 },
] as const;

export interface Bucket extends Interval {
  durationMs: number;
}

export interface PeriodTotals {
  /** The sessions that lie wholly or partly in the period, newest first. */
  sessions: TimelogSession[];
  durationMs: number;
  /** Days after today do not lower it. */
  dailyAverageMs: number;
  bucketUnit: BucketUnit;
  buckets: Bucket[];
}

export interface TimelogTotal extends Pick<Timelog, 'id' | 'title'> {
  durationMs: number;
}

/** Counts only the part of each session that lies in `interval`. */
function sumDurationWithin(
  sessions: readonly TimelogSession[],
  interval: Interval,
  now: number,
): number {
  return sessions.reduce((total, { start, end = now }) => {
    const overlapMs =
      Math.min(end, interval.end) - Math.max(start, interval.start);
    return total + Math.max(0, overlapMs);
  }, 0);
}

function getNextBoundary(time: number, unit: BucketUnit): number {
  // Hours are elapsed time, so the day of a clock change has 23 or 25.
  return unit === 'hour'
    ? time + MILLISECONDS_PER_HOUR
    : moment(time).add(1, unit).startOf(unit).valueOf();
}

function splitInterval(interval: Interval, unit: BucketUnit): Interval[] {
  const parts: Interval[] = [];
  let { start } = interval;
  while (start < interval.end) {
    const end = Math.min(getNextBoundary(start, unit), interval.end);
    parts.push({ start, end });
    start = end;
  }
  return parts;
}

export function computePeriodTotals(
  body: TimelogBody,
  period: Period,
  now: number,
): PeriodTotals {
  const interval = getPeriodInterval(period);
  const sessions = body.sessions.filter(
    ({ start, end = Infinity }) => start < interval.end && end > interval.start,
  );
  const durationMs = sumDurationWithin(sessions, interval, now);
  const today = getLocalDay(now);
  const elapsedPeriod = containsDay(period, today)
    ? { ...period, lastDay: today }
    : period;
  const bucketUnit =
    BUCKET_LIMITS.find(({ maxDayCount }) => countDays(period) <= maxDayCount)
      ?.unit ?? 'year';

  return {
    sessions: sortNewestFirst(sessions),
    durationMs,
    dailyAverageMs: durationMs / countDays(elapsedPeriod),
    bucketUnit,
    buckets: splitInterval(interval, bucketUnit).map(part => ({
      ...part,
      durationMs: sumDurationWithin(sessions, part, now),
    })),
  };
}

/** Sessions of different timelogs that overlap each count in full. */
export function computeCombinedTotals(
  timelogs: readonly Timelog[],
  period: Period,
  now: number,
): PeriodTotals {
  const sessions = timelogs.flatMap(timelog => timelog.body.sessions);
  return computePeriodTotals({ sessions }, period, now);
}

/** Longest first, without the timelogs that have no time in `period`. */
export function listTimelogTotals(
  timelogs: readonly Timelog[],
  period: Period,
  now: number,
): TimelogTotal[] {
  const interval = getPeriodInterval(period);
  return timelogs
    .map(({ id, title, body }) => ({
      id,
      title,
      durationMs: sumDurationWithin(body.sessions, interval, now),
    }))
    .filter(total => total.durationMs > 0)
    .sort((left, right) => right.durationMs - left.durationMs);
}
