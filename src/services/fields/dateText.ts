import moment from 'moment';
import { CALENDAR_DAY_FORMAT, isCalendarDay } from '../../models/dates';

/** How to read a date such as 03/04/2027. */
export type DateOrder = 'dayFirst' | 'monthFirst';

const UNAMBIGUOUS_DATE_FORMATS = [
  'YYYY/MM/DD',
  'YYYY/M/D',
  'D MMM YYYY',
  'DD MMM YYYY',
  'D MMMM YYYY',
  'MMM D, YYYY',
  'MMMM D, YYYY',
];
const NUMERIC_DATE_PATTERN = /^(\d{1,2})[./-] ?(\d{1,2})[./-] ?(\d{4})\.?$/;

/** Reads a formatted sample. Returns null for a locale that does not end a date with the Gregorian year. */
export function getDateOrder(languageTag: string): DateOrder | null {
  const sample = new Intl.DateTimeFormat(languageTag, {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    timeZone: 'UTC',
  }).format(Date.parse('2000-11-22'));
  switch (sample.match(/\d+/g)?.join(' ')) {
    case '22 11 2000':
      return 'dayFirst';
    case '11 22 2000':
      return 'monthFirst';
    default:
      return null;
  }
}

function reorderNumericDate(text: string, order: DateOrder | null): string {
  const match = NUMERIC_DATE_PATTERN.exec(text);
  if (match === null || order === null) {
    return text;
  }
  const [, first, second, year] = match;
  const [day, month] = order === 'dayFirst' ? [first, second] : [second, first];
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Returns a calendar day, or null. Without `order`, 03/04/2027 is not a date. */
export function parseDateText(
  text: string,
  order: DateOrder | null = null,
): string | null {
  const dayText = reorderNumericDate(text.trim(), order);
  // Trying each format is too slow for the thousands of cells of an import.
  if (/^\d{4}-/.test(dayText)) {
    return isCalendarDay(dayText) ? dayText : null;
  }
  const date = moment.utc(dayText, UNAMBIGUOUS_DATE_FORMATS, true);
  return date.isValid() ? date.format(CALENDAR_DAY_FORMAT) : null;
}

/** One date that is impossible in `order`, such as 03/25/2027, shows that the others may be misread. */
export function matchesDateOrder(
  texts: readonly string[],
  order: DateOrder | null,
): boolean {
  return texts
    .filter(text => NUMERIC_DATE_PATTERN.test(text))
    .every(text => parseDateText(text, order) !== null);
}
