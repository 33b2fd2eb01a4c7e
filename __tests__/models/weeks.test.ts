import { getFirstDayOfWeek } from '../../src/models/weeks';

test.each([
  ['en-GB', 1],
  ['en-US', 0],
  ['hi-IN', 0],
  ['ar-EG', 6],
  ['dv-MV', 5],
  ['zh-Hant-TW', 0],
  ['zh-Hans-CN', 1],
  ['de', 1],
])('the week of %s starts on day %i', (languageTag, expectedDay) => {
  expect(getFirstDayOfWeek(languageTag)).toBe(expectedDay);
});
