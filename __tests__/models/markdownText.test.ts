import { extractMarkdownText } from '../../src/models/markdownText';

test.each([
  ['## What we agreed', 'What we agreed'],
  ['> - [x] Test the stamp', 'Test the stamp'],
  ['**Made** by *hand* in `#B9603F`', 'Made by hand in #B9603F'],
  ['See [[Sci-fi]] and [[Blade Runner|the film]]', 'See Sci-fi and the film'],
  ['[[Noir]][[Sci-fi]]', 'Noir Sci-fi'],
  ['[Kiln](https://kiln.example)', 'Kiln'],
  ['```js\nrun()\n```', '\nrun()\n'],
  [
    '2 * 3 * 4, 2*3*4, snake_case_name, #tag',
    '2 * 3 * 4, 2*3*4, snake_case_name, #tag',
  ],
])('the visible text of %j is %j', (source, expected) => {
  expect(extractMarkdownText(source).visibleText).toBe(expected);
});

test('lists the targets that link labels hide', () => {
  const { linkTargets } = extractMarkdownText(
    '[[Blade Runner|film]] [[Sci-fi]] [Kiln](https://kiln.example)',
  );

  expect(linkTargets).toEqual(['Blade Runner', 'https://kiln.example']);
});
