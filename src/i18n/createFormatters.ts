import moment, { type Moment } from 'moment';
import { isCalendarDay } from '../models/dates';
import { DAYS_PER_WEEK } from '../models/weeks';
import type { Clock } from '../platform/Clock';
import type { DeviceLocale } from '../platform/DeviceLocale';
import { i18n } from '.';

/** Milliseconds since the epoch, an ISO instant or a calendar day. */
export type DateInput = number | string;

/** The examples are for `en-GB`. A day in another year includes the year. */
export interface Formatters {
  /** "1,234.5" */
  formatNumber(value: number, options?: Intl.NumberFormatOptions): string;
  /** The parts that `options` selects, such as "January 2027". */
  formatDate(date: DateInput, options: Intl.DateTimeFormatOptions): string;
  /** "2 Jan" */
  formatDay(date: DateInput): string;
  /** "14:00" */
  formatTime(date: DateInput): string;
  /** "2 Jan, 14:00". A calendar day has no time. */
  formatDayAndTime(date: DateInput): string;
  /** "Tomorrow", "Today", "Yesterday", "Tuesday" in the past week, or "2 Jan". */
  formatRelativeDay(date: DateInput): string;
  /** "Today, 14:00". A calendar day has no time. */
  formatRelativeDayAndTime(date: DateInput): string;
  /** "just now", "2 min ago", "1 hour ago", "yesterday", "Tuesday" or "2 Jan". */
  formatRelativeTime(time: number): string;
}

const MESSAGE_KEY_BY_DAY_OFFSET = new Map([
  [-1, 'time.yesterday' as const],
  [0, 'time.today' as const],
  [1, 'time.tomorrow' as const],
]);

/** Constructing an Intl formatter costs far more than a call to `format`. */
function cacheByOptions<Options, Format>(
  createFormat: (options: Options) => Format,
): (options: Options) => Format {
  const formats = new Map<string, Format>();
  return options => {
    const cacheKey = JSON.stringify(options);
    const format = formats.get(cacheKey) ?? createFormat(options);
    formats.set(cacheKey, format);
    return format;
  };
}

/**
 * Returns the local date and time of `date` as UTC fields. Formatting those in
 * UTC keeps a cached formatter correct after the device changes time zone.
 */
function convertToLocalFields(date: DateInput): Moment {
  return hasTime(date) ? moment(date).utc(true) : moment.utc(date);
}

function hasTime(date: DateInput): boolean {
  return typeof date === 'number' || !isCalendarDay(date);
}

/** Intl's default rounds to 3 decimals. 15 digits hide only floating-point error. */
function getDefaultNumberOptions(value: number): Intl.NumberFormatOptions {
  return Number.isInteger(value) ? {} : { maximumSignificantDigits: 15 };
}

export function createFormatters(
  deviceLocale: DeviceLocale,
  clock: Clock,
): Formatters {
  const locale = deviceLocale.getLanguageTag();
  const timeOptions: Intl.DateTimeFormatOptions = deviceLocale.uses24HourClock()
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
  const getNumberFormat = cacheByOptions(
    (options: Intl.NumberFormatOptions) =>
      new Intl.NumberFormat(locale, options),
  );
  const getDateFormat = cacheByOptions(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }),
  );

  function formatNumber(
    value: number,
    options: Intl.NumberFormatOptions = getDefaultNumberOptions(value),
  ): string {
    return getNumberFormat(options).format(value);
  }

  function formatDate(
    date: DateInput,
    options: Intl.DateTimeFormatOptions,
  ): string {
    return getDateFormat(options).format(convertToLocalFields(date).toDate());
  }

  function getToday(): Moment {
    return convertToLocalFields(clock.getTime()).startOf('day');
  }

  function getDayOffset(date: DateInput): number {
    return convertToLocalFields(date).startOf('day').diff(getToday(), 'days');
  }

  function formatDay(date: DateInput): string {
    const isThisYear = convertToLocalFields(date).isSame(getToday(), 'year');
    return formatDate(date, {
      day: 'numeric',
      month: 'short',
      ...(isThisYear ? {} : { year: 'numeric' }),
    });
  }

  function formatTime(date: DateInput): string {
    return formatDate(date, timeOptions);
  }

  function appendTime(day: string, date: DateInput): string {
    return hasTime(date)
      ? i18n.t('time.dayAndTime', { day, time: formatTime(date) })
      : day;
  }

  function formatRelativeDay(date: DateInput): string {
    const dayOffset = getDayOffset(date);
    const messageKey = MESSAGE_KEY_BY_DAY_OFFSET.get(dayOffset);
    if (messageKey) {
      return i18n.t(messageKey);
    }
    return dayOffset < 0 && dayOffset > -DAYS_PER_WEEK
      ? formatDate(date, { weekday: 'long' })
      : formatDay(date);
  }

  function formatRelativeTime(time: number): string {
    const elapsed = moment.duration(clock.getTime() - time);
    // Includes future times, which come from a device whose clock is ahead.
    if (elapsed.asMinutes() < 1) {
      return i18n.t('time.justNow');
    }
    if (elapsed.asHours() < 1) {
      return i18n.t('time.minutesAgo', { count: elapsed.minutes() });
    }
    const dayOffset = getDayOffset(time);
    if (dayOffset === 0) {
      return i18n.t('time.hoursAgo', { count: Math.floor(elapsed.asHours()) });
    }
    return dayOffset === -1 ? i18n.t('time.dayAgo') : formatRelativeDay(time);
  }

  return {
    formatNumber,
    formatDate,
    formatDay,
    formatTime,
    formatDayAndTime: date => appendTime(formatDay(date), date),
    formatRelativeDay,
    formatRelativeDayAndTime: date => appendTime(formatRelativeDay(date), date),
    formatRelativeTime,
  };
}
