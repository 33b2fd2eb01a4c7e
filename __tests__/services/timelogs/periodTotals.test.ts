import { MILLISECONDS_PER_HOUR } from '../../../src/models/durations';
import {
  createPeriod,
  setPeriodBound,
  shiftPeriod,
} from '../../../src/services/timelogs/periods';
import { computePeriodTotals } from '../../../src/services/timelogs/periodTotals';
import { setTimeZone } from '../../support/setTimeZone';

const MONDAY = 1;

/** `start` and `end` are local times. */
function computeTotals(
  start: string,
  end: string,
  firstDay: string,
  lastDay: string,
) {
  return computePeriodTotals(
    { sessions: [{ id: 'a', start: Date.parse(start), end: Date.parse(end) }] },
    { unit: 'range', firstDay, lastDay },
    Date.parse(end),
  );
}

describe.each(['America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Auckland'])(
  'in %s',
  timeZone => {
    test('a session across midnight counts toward both days', () => {
      setTimeZone(timeZone);

      const { buckets } = computeTotals(
        '2027-05-12T23:00',
        '2027-05-13T02:00',
        '2027-05-11',
        '2027-05-14',
      );

      expect(
        buckets.map(bucket => bucket.durationMs / MILLISECONDS_PER_HOUR),
      ).toEqual([0, 1, 2, 0]);
    });

    test('a month counts only its own part of a session', () => {
      setTimeZone(timeZone);

      const { durationMs } = computeTotals(
        '2027-04-30T22:00',
        '2027-05-01T00:30',
        '2027-05-01',
        '2027-05-31',
      );

      expect(durationMs / MILLISECONDS_PER_HOUR).toBe(0.5);
    });
  },
);

describe.each([
  ['America/Los_Angeles', '2027-03-14', 3, 23],
  ['America/Los_Angeles', '2027-11-07', 5, 25],
  ['Pacific/Auckland', '2027-09-26', 3, 23],
  ['Pacific/Auckland', '2027-04-04', 5, 25],
  ['Asia/Kolkata', '2027-03-14', 4, 24],
])('in %s on %s', (timeZone, day, sessionHours, dayHours) => {
  test(`a session from 01:00 to 05:00 lasts ${sessionHours} hours`, () => {
    setTimeZone(timeZone);

    const { durationMs } = computeTotals(
      `${day}T01:00`,
      `${day}T05:00`,
      day,
      day,
    );

    expect(durationMs / MILLISECONDS_PER_HOUR).toBe(sessionHours);
  });

  test(`the chart has ${dayHours} hours`, () => {
    setTimeZone(timeZone);

    const { buckets } = computeTotals(`${day}T01:00`, `${day}T05:00`, day, day);

    expect(buckets).toHaveLength(dayHours);
  });
});

test('an open session counts until now', () => {
  const { durationMs } = computePeriodTotals(
    { sessions: [{ id: 'a', start: Date.parse('2027-03-04T22:00') }] },
    createPeriod('day', '2027-03-05', MONDAY),
    Date.parse('2027-03-05T03:00'),
  );

  expect(durationMs / MILLISECONDS_PER_HOUR).toBe(3);
});

test('the daily average leaves out the days after today', () => {
  const { dailyAverageMs } = computeTotals(
    '2027-03-02T09:00',
    '2027-03-02T15:00',
    '2027-03-01',
    '2027-03-07',
  );

  expect(dailyAverageMs / MILLISECONDS_PER_HOUR).toBe(3);
});

test.each([
  ['2027-02-01', 'day', 33],
  ['2026-10-31', 'month', 6],
  ['2020-06-15', 'year', 8],
])(
  'a range from %s has a bar for each %s',
  (firstDay, bucketUnit, bucketCount) => {
    const totals = computeTotals(
      '2027-03-02T09:00',
      '2027-03-02T15:00',
      firstDay,
      '2027-03-05',
    );

    expect([totals.bucketUnit, totals.buckets.length]).toEqual([
      bucketUnit,
      bucketCount,
    ]);
  },
);

test.each([
  [0, '2027-03-07', '2027-03-13'],
  [1, '2027-03-01', '2027-03-07'],
  [6, '2027-03-06', '2027-03-12'],
])('a week starts on weekday %i', (firstDayOfWeek, firstDay, lastDay) => {
  expect(createPeriod('week', '2027-03-07', firstDayOfWeek)).toEqual({
    unit: 'week',
    firstDay,
    lastDay,
  });
});

test.each([
  ['day', -1, '2027-03-04', '2027-03-04'],
  ['week', 1, '2027-03-08', '2027-03-14'],
  ['month', -1, '2027-02-01', '2027-02-28'],
  ['month', 1, '2027-04-01', '2027-04-30'],
  ['range', -1, '2027-02-20', '2027-02-26'],
] as const)('shifts a %s by %i', (unit, direction, firstDay, lastDay) => {
  expect(
    shiftPeriod(createPeriod(unit, '2027-03-05', MONDAY), direction),
  ).toEqual({ unit, firstDay, lastDay });
});

test('a range cannot end before it starts', () => {
  const range = createPeriod('range', '2027-03-05', MONDAY);

  expect(setPeriodBound(range, 'lastDay', '2027-01-10').firstDay).toBe(
    '2027-01-10',
  );
});
