import moment from 'moment';
import { parseDateText } from '../fields/dateText';
import { parseInstant } from '../import/markdown/scalarValues';
import type { CellReadings } from './CellReadings';

const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
const MAX_DATE_LENGTH = 60;
/** Two-digit years from this one are in the 20th century. */
const PIVOT_YEAR = 50;

const TIME_PATTERN =
  /(?:T|,? (?:at )?)(\d{1,2})(:\d\d(?::\d\d(?:\.\d+)?)?)\s?([ap]\.?m\.?)?\s?(.*)$/i;
const ZONE_PATTERN = /^\(?(?:Z|UTC|GMT)?(?:([+-])(\d{1,2}):?(\d\d)?)?\)?$/;
const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /i;
const SHORT_YEAR_PATTERN =
  /^(\d\d?\/\d\d?\/|\d\d?-\d\d?-|\d\d\.\d\d\.|\d\d?[ -][a-z]{3}[ -])(\d\d)(?=$|,? )/i;
const TWO_DIGIT_TRIPLE_PATTERN = /^(\d\d)[./-](\d\d)[./-](\d\d)$/;

/** Spreadsheets count days from this one. */
const SERIAL_EPOCH = '1899-12-30';
const SERIAL_PATTERN = /^[1-7]\d{4}([.,]\d+)?$/;
const SECONDS_PER_DAY = 86_400;

export function isDateSerial(text: string): boolean {
  return SERIAL_PATTERN.test(text);
}

/** Returns a date serial, such as 46450.5, as a day with an optional local time. Other text is unchanged. */
function expandSerial(text: string): string {
  if (!isDateSerial(text)) {
    return text;
  }
  const dayCount = Number(text.replace(',', '.'));
  return moment
    .utc(SERIAL_EPOCH)
    .add(Math.round(dayCount * SECONDS_PER_DAY), 'seconds')
    .format(Number.isInteger(dayCount) ? 'YYYY-MM-DD' : 'YYYY-MM-DD HH:mm:ss');
}

export function hasTwoDigitYear(text: string): boolean {
  return SHORT_YEAR_PATTERN.test(text);
}

/** Such as "40-11-18", which is also how codes are written. */
export function isTwoDigitTriple(text: string): boolean {
  return TWO_DIGIT_TRIPLE_PATTERN.test(text);
}

function expandYear(year: string): string {
  return `${Number(year) < PIVOT_YEAR ? 20 : 19}${year}`;
}

/** Rewrites spellings such as "Thu, 04-Mar-27" as one that `parseDateText` reads. */
function normalizeDay(text: string): string {
  const dayText = text
    .replace(WEEKDAY_PATTERN, '')
    .replace(
      SHORT_YEAR_PATTERN,
      (_match, start: string, year: string) => start + expandYear(year),
    );
  if (!/[a-z]/i.test(dayText)) {
    return dayText.replace(
      /^(\d{4})[./-](\d\d?)[./-](\d\d?)$/,
      (_match, year: string, month: string, day: string) =>
        `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`,
    );
  }
  return dayText
    .replace(/[\s,./-]+/g, ' ')
    .replace(/\b0?(\d\d?)(?:st|nd|rd|th)?\b/, '$1')
    .replace(/\bSept\b/i, 'Sep')
    .replace(/(\d) (\d{4})$/, '$1, $2');
}

/** Reads "27-03-25" as 25 March 2027. Returns null for any other spelling. */
function parseYearFirstDay(text: string): string | null {
  const match = TWO_DIGIT_TRIPLE_PATTERN.exec(
    text.replace(WEEKDAY_PATTERN, ''),
  );
  if (match === null) {
    return null;
  }
  const [, year, month, day] = match;
  return parseDateText(`${expandYear(year)}-${month}-${day}`);
}

/** Returns the part of an ISO 8601 instant that follows the day, or null for an unknown time zone. */
function formatIsoTime([, hourText, minutes, meridiem, zone]: RegExpExecArray):
  | string
  | null {
  const zoneMatch = ZONE_PATTERN.exec(zone);
  if (zoneMatch === null) {
    return null;
  }
  const [, sign = '+', offsetHours = '0', offsetMinutes = '00'] = zoneMatch;
  const offset =
    zone === ''
      ? ''
      : `${sign}${offsetHours.padStart(2, '0')}:${offsetMinutes}`;
  const hour = meridiem
    ? (Number(hourText) % 12) + (/p/i.test(meridiem) ? 12 : 0)
    : hourText;
  return `T${String(hour).padStart(2, '0')}${minutes}${offset}`;
}

/** Reads a calendar day or an instant. A time without an offset is in the device's time zone. */
export function readDateCell(cell: string): CellReadings {
  const text = expandSerial(cell);
  if (text.length > MAX_DATE_LENGTH || !/\d\D+\d/.test(text)) {
    return [];
  }
  const timeMatch = TIME_PATTERN.exec(text);
  const time = timeMatch === null ? '' : formatIsoTime(timeMatch);
  const sourceDayText = text.slice(0, timeMatch?.index);
  const dayText = normalizeDay(sourceDayText);
  if (time === null || !/^\d{4}-|\D\d{4}\.?$/.test(dayText)) {
    return [];
  }
  return DATE_ORDERS.flatMap(convention => {
    const day =
      convention === 'yearFirst'
        ? parseYearFirstDay(sourceDayText)
        : parseDateText(dayText, convention);
    const value = day === null || time === '' ? day : parseInstant(day + time);
    return value === null ? [] : [{ convention, value }];
  });
}
