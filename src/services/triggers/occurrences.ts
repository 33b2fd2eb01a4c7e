import moment from 'moment';
import type { Schedule } from '../../models/automations/triggers';
import { MILLISECONDS_PER_HOUR } from '../../models/durations';

// An occurrence is a local date and time without an offset, so it follows the device's time zone.
const OCCURRENCE_FORMAT = 'YYYY-MM-DDTHH:mm';

/** From UTC-12 to UTC+14. */
const MAX_ZONE_DIFFERENCE_MS = 26 * MILLISECONDS_PER_HOUR;

/** A time that daylight saving skips moves forward, and one that it repeats is the first. */
export function getOccurrenceTime(occurrence: string): number {
  return moment(occurrence, OCCURRENCE_FORMAT).valueOf();
}

/** Returns the first occurrence after `time`. */
export function getNextOccurrence(
  { weekdays, hour, minute }: Schedule,
  time: number,
): string {
  const candidate = moment(time).utc(true).set({ hour, minute });
  while (
    !weekdays.includes(candidate.day()) ||
    getOccurrenceTime(candidate.format(OCCURRENCE_FORMAT)) <= time
  ) {
    candidate.add(1, 'day');
  }
  return candidate.format(OCCURRENCE_FORMAT);
}

/**
 * Retains `storedOccurrence`, so that travelling west repeats no run. The exception
 * is a clock that was far ahead and has been corrected, which would suspend the schedule.
 */
export function getDueOccurrence(
  schedule: Schedule,
  storedOccurrence: string | undefined,
  currentTime: number,
): string {
  const maxOccurrence = getNextOccurrence(
    schedule,
    currentTime + MAX_ZONE_DIFFERENCE_MS,
  );
  return storedOccurrence !== undefined && storedOccurrence <= maxOccurrence
    ? storedOccurrence
    : getNextOccurrence(schedule, currentTime);
}

/** Returns the times of `count` consecutive occurrences. */
export function listOccurrenceTimes(
  schedule: Schedule,
  firstOccurrence: string,
  count: number,
): number[] {
  const times = [getOccurrenceTime(firstOccurrence)];
  while (times.length < count) {
    const previousTime = times[times.length - 1];
    times.push(getOccurrenceTime(getNextOccurrence(schedule, previousTime)));
  }
  return times;
}
