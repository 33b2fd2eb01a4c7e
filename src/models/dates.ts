import moment from 'moment';

export const CALENDAR_DAY_FORMAT = 'YYYY-MM-DD';
const CALENDAR_DAY_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const INSTANT_PATTERN = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$/;

export const MILLISECONDS_PER_DAY = 86_400_000;

/** `Date.parse` rolls 30 February over to March, so compare the day of the month. */
function isExistingDate(text: string): boolean {
  return new Date(text).getUTCDate() === Number(text.slice(8, 10));
}

/** A calendar day, such as `2027-03-05`, is the same day in every time zone. */
export function isCalendarDay(text: string): boolean {
  return CALENDAR_DAY_PATTERN.test(text) && isExistingDate(text);
}

/** An instant is stored in the form that `Date.prototype.toISOString` returns. */
export function isInstant(text: string): boolean {
  return INSTANT_PATTERN.test(text) && isExistingDate(text);
}

export function isDateText(text: string): boolean {
  return isCalendarDay(text) || isInstant(text);
}

/** Returns the calendar day of `date` in the device's time zone. A calendar day is returned unchanged. */
export function getLocalDay(date: Date | number | string): string {
  return moment(date).format(CALENDAR_DAY_FORMAT);
}

/** A calendar day becomes its first moment in the device's time zone. */
export function convertToLocalDate(dateText: string): Date {
  return moment(dateText).toDate();
}

export function addDays(day: string, dayCount: number): string {
  return moment.utc(day).add(dayCount, 'days').format(CALENDAR_DAY_FORMAT);
}

/** Negative when `endDay` is before `startDay`. */
export function countDaysBetween(startDay: string, endDay: string): number {
  return moment.utc(endDay).diff(moment.utc(startDay), 'days');
}

/** Moves `dateText` to `day`. An instant keeps its local time. */
export function replaceDay(dateText: string | null, day: string): string {
  if (dateText === null || !isInstant(dateText)) {
    return day;
  }
  const dayCount = countDaysBetween(getLocalDay(dateText), day);
  return moment(dateText).add(dayCount, 'days').toISOString();
}
