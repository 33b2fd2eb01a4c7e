import {
  createDefaultRange,
  getDayRange,
  getEventRange,
  moveStart,
  toggleAllDay,
} from '../../src/models/eventRange';
import {
  createReminderTrigger,
  getTriggerTime,
} from '../../src/models/reminders';
import { setTimeZone } from '../support/setTimeZone';

function createInstant(time: string) {
  return new Date(time).toISOString();
}

// Each day has a clock change, except in Kolkata. The offsets are those before and after it.
describe.each([
  ['America/Los_Angeles', '2027-03-14', '2027-03-15', '-08:00', '-07:00'],
  ['America/Los_Angeles', '2027-11-07', '2027-11-08', '-07:00', '-08:00'],
  ['Asia/Kolkata', '2027-05-12', '2027-05-13', '+05:30', '+05:30'],
  ['Pacific/Auckland', '2027-04-04', '2027-04-05', '+13:00', '+12:00'],
  ['Pacific/Auckland', '2027-09-26', '2027-09-27', '+12:00', '+13:00'],
])('in %s on %s', (timeZone, day, nextDay, offsetBefore, offsetAfter) => {
  const midnight = createInstant(`${day}T00:00${offsetBefore}`);

  beforeEach(() => setTimeZone(timeZone));

  test('an event from midnight to midnight covers one day', () => {
    const end = createInstant(`${nextDay}T00:00${offsetAfter}`);

    expect(getDayRange({ start: midnight, end })).toEqual({
      firstDay: day,
      lastDay: day,
    });
  });

  test('switching all-day on keeps the local days', () => {
    const end = createInstant(`${nextDay}T00:01${offsetAfter}`);

    expect(toggleAllDay({ start: midnight, end })).toEqual({
      start: day,
      end: nextDay,
    });
  });

  test('switching all-day off gives 09:00 to 10:00', () => {
    expect(toggleAllDay({ start: day, end: day })).toEqual({
      start: createInstant(`${day}T09:00${offsetAfter}`),
      end: createInstant(`${day}T10:00${offsetAfter}`),
    });
  });

  test('moving an all-day event keeps its number of days', () => {
    expect(moveStart({ start: '2027-01-01', end: '2027-01-02' }, day)).toEqual({
      start: day,
      end: nextDay,
    });
  });

  test('moving a timed event keeps its elapsed time', () => {
    const range = {
      start: '2027-01-01T10:00:00.000Z',
      end: '2027-01-01T15:00:00.000Z',
    };

    expect(moveStart(range, midnight).end).toBe(
      createInstant(`${day}T05:00${offsetBefore}`),
    );
  });

  test('the reminder of the next day is at 09:00 local time', () => {
    const trigger = createReminderTrigger(nextDay, '1 day before');

    expect(getTriggerTime(trigger)).toBe(
      Date.parse(`${day}T09:00${offsetAfter}`),
    );
  });
});

test.each([
  ['2027-03-05T14:20Z', '2027-03-05T15:00:00.000Z'],
  ['2027-03-05T23:20Z', '2027-03-05T23:00:00.000Z'],
  ['2027-03-01T14:20Z', '2027-03-05T09:00:00.000Z'],
])(
  'at %s, a new event on 5 March starts at %s',
  (currentTime, expectedStart) => {
    expect(
      createDefaultRange('2027-03-05', Date.parse(currentTime)).start,
    ).toBe(expectedStart);
  },
);

test.each([
  [null, '2027-03-05'],
  ['tbc', '2027-03-05'],
  ['2027-03-01', '2027-03-05'],
  ['2027-03-07T10:00:00.000Z', '2027-03-07'],
])('an all-day event with the stored end %j ends on %s', (end, expectedEnd) => {
  expect(getEventRange({ start: '2027-03-05', end })?.end).toBe(expectedEnd);
});
