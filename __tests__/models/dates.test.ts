import {
  addDays,
  getLocalDay,
  isCalendarDay,
  isInstant,
  replaceDay,
} from '../../src/models/dates';
import { setTimeZone } from '../support/setTimeZone';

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

test.each([
  ['America/Denver', '2027-03-06T04:30:00.000Z', '2027-03-05'],
  ['America/Denver', '2027-03-06', '2027-03-06'],
  ['Asia/Kolkata', '2027-03-05T21:30:00.000Z', '2027-03-06'],
])('in %s, the local day of %s is %s', (timeZone, dateText, expected) => {
  setTimeZone(timeZone);

  expect(getLocalDay(dateText)).toBe(expected);
});

test('adds days across the end of a month', () => {
  expect(addDays('2027-02-25', 7)).toBe('2027-03-04');
});

test('keeps the local time of an instant that moves across a clock change', () => {
  setTimeZone('America/Denver');

  expect(replaceDay('2027-03-13T16:00:00.000Z', '2027-03-15')).toBe(
    '2027-03-15T15:00:00.000Z',
  );
});
