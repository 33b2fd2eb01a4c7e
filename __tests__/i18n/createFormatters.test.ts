import { createFormatters } from '../../src/i18n/createFormatters';
import { setTimeZone } from '../support/setTimeZone';

// A Friday.
const NOW = '2027-01-08T12:00:00.000Z';

function createTestFormatters({
  locale = 'en-GB',
  uses24HourClock = true,
  now = NOW,
} = {}) {
  return createFormatters(
    { getLanguageTag: () => locale, uses24HourClock: () => uses24HourClock },
    { getTime: () => Date.parse(now) },
  );
}

test.each([
  ['en-GB', 1234.5, '1,234.5'],
  ['de-DE', 1234.5, '1.234,5'],
  ['en-GB', 0.00042, '0.00042'],
  ['en-GB', 0.1 + 0.2, '0.3'],
  ['en-GB', 9007199254740991, '9,007,199,254,740,991'],
])('in %s formats the number %d as %s', (locale, value, expected) => {
  expect(createTestFormatters({ locale }).formatNumber(value)).toBe(expected);
});

test.each([
  ['en-GB', '2027-01-02', '2 Jan'],
  ['en-US', '2027-01-02', 'Jan 2'],
  ['en-GB', '2026-12-31', '31 Dec 2026'],
])('in %s formats the day %s as %s', (locale, day, expected) => {
  expect(createTestFormatters({ locale }).formatDay(day)).toBe(expected);
});

test.each([
  [true, /^14:00$/],
  [false, /^2:00\sPM$/],
])(
  'follows the device when its 24-hour setting is %s',
  (uses24HourClock, expected) => {
    const { formatTime } = createTestFormatters({
      locale: 'en-US',
      uses24HourClock,
    });

    expect(formatTime('2027-01-08T14:00:00.000Z')).toMatch(expected);
  },
);

test.each(['America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Kiritimati'])(
  'does not shift a calendar day in %s',
  timeZone => {
    setTimeZone(timeZone);

    expect(createTestFormatters().formatDay('2027-05-12')).toBe('12 May');
  },
);

test('formats an instant in the new time zone after the device changes zone', () => {
  const { formatDayAndTime } = createTestFormatters();
  formatDayAndTime('2027-03-06T04:30:00.000Z');

  setTimeZone('America/Denver');

  expect(formatDayAndTime('2027-03-06T04:30:00.000Z')).toBe('5 Mar, 21:30');
});

test('takes today from the local time zone', () => {
  setTimeZone('Pacific/Kiritimati');

  expect(createTestFormatters().formatRelativeDay('2027-01-09')).toBe('Today');
});

test('counts a 23-hour day as one day', () => {
  setTimeZone('Europe/London');
  const formatters = createTestFormatters({ now: '2027-03-29T09:00:00.000Z' });

  expect(formatters.formatRelativeDay('2027-03-28')).toBe('Yesterday');
});

test.each([
  ['2027-01-08T14:00:00.000Z', 'Today, 14:00'],
  ['2027-01-07T09:10:00.000Z', 'Yesterday, 09:10'],
  ['2027-01-04T11:42:00.000Z', 'Monday, 11:42'],
  ['2027-01-09', 'Tomorrow'],
  ['2027-01-11', '11 Jan'],
])('formats %s relative to today as %s', (date, expected) => {
  expect(createTestFormatters().formatRelativeDayAndTime(date)).toBe(expected);
});

test.each([
  ['2027-01-08T12:03:00Z', 'just now'],
  ['2027-01-08T11:59:01Z', 'just now'],
  ['2027-01-08T11:58:00Z', '2 min ago'],
  ['2027-01-08T11:00:00Z', '1 hour ago'],
  ['2027-01-08T00:00:00Z', '12 hours ago'],
  ['2027-01-07T23:59:00Z', 'yesterday'],
  ['2027-01-05T08:00:00Z', 'Tuesday'],
  ['2027-01-01T23:00:00Z', '1 Jan'],
])('formats the time since %s as %s', (instant, expected) => {
  const { formatRelativeTime } = createTestFormatters();

  expect(formatRelativeTime(Date.parse(instant))).toBe(expected);
});
