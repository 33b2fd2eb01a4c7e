import { listInlineLinks } from '../../src/models/inlineLinks';

function listTargets(markdown: string) {
  return listInlineLinks(markdown).map(link => link.target);
}

test.each([
  ['[[Kiln]]', ['Kiln']],
  ['[[ Kiln |the oven]]', ['Kiln']],
  ['| [[Kiln\\|the oven]] |', ['Kiln']],
  ['[[Kiln#Firing]]', ['Kiln']],
  ['![[kiln.png|300]]', ['kiln.png']],
  ['[a](My%20Kiln.md#firing "Title")', ['My Kiln.md']],
  ['[a](<My Kiln.md>)', ['My Kiln.md']],
  ['[a](Kiln%20(old).md)', ['Kiln (old).md']],
  ['[a](100%.md)', ['100%.md']],
  ['[`code`](Kiln.md)', ['Kiln.md']],
  ['[![photo](kiln.png)](Kiln.md)', ['kiln.png', 'Kiln.md']],
  ['[a][1]\n\n[1]: Kiln.md', ['Kiln.md']],
  ['<img width="9" src="kiln.png">', ['kiln.png']],
  ['- a\n\n    - [[Kiln]]', ['Kiln']],
  ['a ` b [[Kiln]]', ['Kiln']],
  ['```\ncode\n```\n[[Kiln]]', ['Kiln']],
  ['> ```\n> code\n\n[[Kiln]]', ['Kiln']],
])('finds the targets of %j', (markdown, expected) => {
  expect(listTargets(markdown)).toEqual(expected);
});

test.each([
  '`[[Kiln]]`',
  '`` a ` [[Kiln]] ``',
  '```sh\nif [[ -f x ]]\n```',
  '~~~\n[[Kiln]]',
  '````\n```\n[[Kiln]]\n````',
  '> ```\n> [[Kiln]]\n> ```',
  '- ```\n  [[Kiln]]\n  ```',
  'Text\n\n    [[Kiln]]',
  '\\[[Kiln]]',
  '[[#Heading]]',
])('finds no target in %j', markdown => {
  expect(listTargets(markdown)).toEqual([]);
});
