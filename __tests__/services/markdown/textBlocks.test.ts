import { listTextBlocks } from '../../../src/services/markdown/textBlocks';

test.each([
  ['## Plan', 'Plan', ['bold']],
  ['~~*old*~~', 'old', ['strikethrough', 'italic']],
  ['`[[a]]`', '[[a]]', ['code']],
  ['[[Plan|the plan]]', 'the plan', ['link']],
  ['<div>a</div>', '<div>a</div>', []],
])('%s is one span', (markdown, text, formats) => {
  expect(listTextBlocks(markdown)).toEqual([{ spans: [{ text, formats }] }]);
});

test('list items carry their markers', () => {
  const blocks = listTextBlocks('- a\n- [ ] b\n- [x] c\n\n3. d');

  expect(blocks.map(({ marker, spans }) => [marker, spans[0].text])).toEqual([
    ['bullet', 'a'],
    ['open', 'b'],
    ['done', 'c'],
    [3, 'd'],
  ]);
});

test('a block in a quote is marked as quoted', () => {
  expect(listTextBlocks('> a')).toMatchObject([{ isQuoted: true }]);
});
