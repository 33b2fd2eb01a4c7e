import {
  formatNumberText,
  getNumberSymbols,
  parseNumberText,
} from '../../../src/services/fields/numberText';

test.each([
  ['en-GB', '-12.5', -12.5],
  ['en-GB', '\u221212', -12],
  ['en-GB', '.5', 0.5],
  ['en-GB', '1.', 1],
  ['en-GB', ' 1,234.5 ', 1234.5],
  ['en-GB', '0.30000000000000004', 0.30000000000000004],
  ['en-GB', '1e-7', 0.0000001],
  ['en-IN', '1,23,456', 123456],
  ['de-DE', '3,75', 3.75],
  ['de-DE', '3.75', 3.75],
  ['de-DE', '1.234', 1234],
  ['fr-FR', '1 234,5', 1234.5],
])('in %s, "%s" is the number %d', (languageTag, text, expected) => {
  expect(parseNumberText(text, getNumberSymbols(languageTag))).toBe(expected);
});

test.each([
  '',
  '-',
  'tbc',
  '00420',
  '3,75',
  '1.2.3',
  '0x10',
  'Infinity',
  '1234567890123456789',
])('in en-GB, "%s" is not a number', text => {
  expect(parseNumberText(text, getNumberSymbols('en-GB'))).toBeNull();
});

test('formats a number with the decimal mark of the locale and no grouping', () => {
  expect(formatNumberText(-1234.5, getNumberSymbols('de-DE'))).toBe('-1234,5');
});
