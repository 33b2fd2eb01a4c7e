import {
  formatName,
  tokenizeQuery,
} from '../../../src/services/query/tokenizer';

test('classifies each span of an unfinished query', () => {
  const tokens = tokenizeQuery(
    'select task WHERE ("Day rate">=-2.5 today+7 # \'op',
  );

  expect(tokens.map(({ kind, text }) => [kind, text])).toEqual([
    ['keyword', 'select'],
    ['type', 'task'],
    ['keyword', 'WHERE'],
    ['punctuation', '('],
    ['field', '"Day rate"'],
    ['operator', '>='],
    ['number', '-2.5'],
    ['constant', 'today+7'],
    ['invalid', '#'],
    ['string', "'op"],
  ]);
});

test.each([
  ['Größe', 'Größe'],
  ['Day rate', '"Day rate"'],
  ['Order', '"Order"'],
  ['Size (")', '"Size ("")"'],
])('spells the name %s as %s', (name, expectedText) => {
  expect(formatName(name)).toBe(expectedText);
});
