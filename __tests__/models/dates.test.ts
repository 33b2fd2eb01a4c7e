import { isCalendarDay, isInstant } from '../../src/models/dates';

test.each([
  ['2027-03-05', true],
  ['2027-02-30', false],
  ['2027-13-01', false],
  ['2027-03-05T21:30:00.000Z', false],
])('isCalendarDay(%s) is %s', (text, expected) => {
  expect(isCalendarDay(text)).toBe(expected);
});

test.each([
  ['2027-03-05T21:30:00.000Z', true],
  ['2027-03-05T25:30:00.000Z', false],
  ['2027-03-05', false],
])('isInstant(%s) is %s', (text, expected) => {
  expect(isInstant(text)).toBe(expected);
});
