import { createExcerpt, foldText } from '../../src/models/text';

test.each([
  ['Hélène', 'helene'],
  ['МОСКВА', 'москва'],
  ['Straße', 'strasse'],
  ['Łódź', 'lodz'],
  ['İstanbul', 'istanbul'],
  ['ＡＢＣ', 'abc'],
  ['がぎ', 'がぎ'],
])('folds %s to %s', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test('puts an excerpt on one line', () => {
  expect(createExcerpt('\n First\n\nsecond ')).toBe('First second');
});
