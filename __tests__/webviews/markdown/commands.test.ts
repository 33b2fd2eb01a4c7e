import {
  createCommandEdit,
  listActiveFormats,
} from '../../../src/webviews/markdown/commands';
import { insertLineBreak } from '../../../src/webviews/markdown/commands/insertLineBreak';
import { createEditor } from './createEditor';

test.each([
  ['bold', 'a ‸', 'a **‸**'],
  ['bold', 'a **‸**', 'a ‸'],
  ['bold', 'wo‸rd', '**wo‸rd**'],
  ['bold', '‸one ‸two', '**‸one** ‸two'],
  ['bold', '**wo‸rd**', 'wo‸rd'],
  ['bold', '__wo‸rd__', 'wo‸rd'],
  ['bold', '**‸word‸**', '‸word‸'],
  ['bold', '**word‸**', '**word**‸'],
  ['bold', '**word ‸**', '**word** ‸'],
  ['bold', '‸- a\n- b‸', '‸- **a**\n- **b‸**'],
  ['italic', 'a **‸**', 'a ***‸***'],
  ['italic', '**a *b‸***', '**a *b*‸**'],
  ['italic', '*a **b**‸*', '*a **b***‸'],
  ['italic', '***wo‸rd***', '**wo‸rd**'],
  ['strikethrough', '‸old‸', '~~‸old‸~~'],
  ['strikethrough', '~~‸~~', '‸'],
  ['code', '‸x‸', '`‸x‸`'],
  ['code', '‸a\nb‸', '```\n‸a\nb‸\n```'],
  ['code', '```js\na‸\n```', 'a‸'],
  ['heading', '‸', '## ‸'],
  ['heading', '## Plan‸', '### Plan‸'],
  ['heading', '### Plan‸', 'Plan‸'],
  ['quote', '- a‸', '> - a‸'],
  ['quote', '> a‸', 'a‸'],
  ['bulletList', '‸', '- ‸'],
  ['bulletList', '- a‸', 'a‸'],
  ['task', '- a‸', '- [ ] a‸'],
  ['task', '‸- [x] a\nb‸', '‸- [x] a\n- [ ] b‸'],
  ['numberedList', '‸a\n\nb‸', '1. ‸a\n\n2. b‸'],
  ['numberedList', '4. a\nb‸', '4. a\n5. b‸'],
  ['indent', '- [ ] a\n- [ ] b‸\n  - c', '- [ ] a\n  - [ ] b‸\n    - c'],
  ['indent', '1. a\n2. b‸\n3. c', '1. a\n   1. b‸\n2. c'],
  ['indent', '- a‸', '- a‸'],
  ['outdent', '1. a\n   1. b‸\n2. c', '1. a\n2. b‸\n3. c'],
  ['outdent', '- a\n\t- b‸', '- a\n- b‸'],
] as const)('%s turns %j into %j', (command, text, expected) => {
  const editor = createEditor(text);

  editor.applyEdit(createCommandEdit(editor.state, command));

  expect(editor.getMarkedText()).toBe(expected);
});

test.each([
  ['a‸', 'a\n‸'],
  ['- a‸', '- a\n- ‸'],
  ['1. a‸\n2. b', '1. a\n2. ‸\n3. b'],
  ['- [x] a‸', '- [x] a\n- [ ] ‸'],
  ['> a‸', '> a\n> ‸'],
  ['- a\n- ‸', '- a\n\n‸'],
  ['> a\n> ‸', '> a\n\n‸'],
  ['- a\n  - b\n  - ‸', '- a\n  - b\n- ‸'],
  ['- **a‸**', '- **a**\n- ‸'],
  ['```\n- ‸\n```', '```\n- \n‸\n```'],
])('Return turns %j into %j', (text, expected) => {
  const editor = createEditor(text);

  insertLineBreak(editor);

  expect(editor.getMarkedText()).toBe(expected);
});

test.each([
  ['plain‸', []],
  ['**a**‸', []],
  ['2 * 3 ‸* 4', []],
  ['- **a ‸**', ['bold', 'bulletList']],
  ['> ### *a‸b*', ['italic', 'subheading', 'quote']],
  ['```\na‸\n```', ['code']],
])('the active formats of %j are %j', (text, expected) => {
  expect(listActiveFormats(createEditor(text).state)).toEqual(expected);
});
