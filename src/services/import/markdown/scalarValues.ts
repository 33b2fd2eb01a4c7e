import moment from 'moment';
import { MAX_EXACT_DIGIT_COUNT } from '../../fields/numberText';

// A leading zero or plus sign marks a code or a phone number, and "12e45" is more often a hash.
const NUMBER_PATTERN =
  /^-?(?:0|[1-9]\d*|(?=\.\d))(?:\.\d+(?:e[-+]?\d{1,2})?|e[-+]\d{1,2})?$/i;
const DATE_TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d[T ]\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(Z|[-+]\d\d(?::?\d\d)?)?$/;

/** Returns null unless a number holds every digit of `text`. */
export function parseExactNumber(text: string): number | null {
  const value = Number(text);
  if (!NUMBER_PATTERN.test(text) || Math.abs(value) > Number.MAX_SAFE_INTEGER) {
    return null;
  }
  const digitCount = text.replace(/\D/g, '').length;
  return digitCount <= MAX_EXACT_DIGIT_COUNT || String(value) === text
    ? value
    : null;
}

export function parseBoolean(text: string): boolean | null {
  return /^(true|false)$/i.test(text) ? text.toLowerCase() === 'true' : null;
}

/** A time without an offset is in the device's time zone. */
export function parseInstant(text: string): string | null {
  const match = DATE_TIME_PATTERN.exec(text);
  if (match === null) {
    return null;
  }
  const [, dateTime, offset = ''] = match;
  const instant = moment(dateTime + offset, moment.ISO_8601, true);
  return instant.isValid() ? instant.toISOString() : null;
}
