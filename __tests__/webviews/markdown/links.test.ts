import { syntaxTree } from '@codemirror/language';
import page from '../../../src/webviews/generated/markdown.json';
import {
  insertLink,
  isLinkTrigger,
} from '../../../src/webviews/markdown/commands/linkInsertion';
import { LinkResolver } from '../../../src/webviews/markdown/links';
import { createEditor } from './createEditor';

const resolver = new LinkResolver({
  links: [
    {
      target: 'My plan',
      isDeleted: false,
      object: { title: 'Roadmap', iconCodePoint: 1, color: 'red' },
    },
    { target: 'Old', isDeleted: true },
  ],
  images: [{ target: 'a.png', assetKey: 'key' }],
});

function resolveLink(source: string) {
  const { state } = createEditor(`${source}‸`);
  return resolver.resolveNode(
    state.doc,
    syntaxTree(state).topNode.firstChild.firstChild,
  );
}

test.each([
  ['[[My plan]]', { kind: 'object', label: 'Roadmap' }],
  ['[[My plan|the plan]]', { label: 'the plan' }],
  ['[[My plan#Costs]]', { label: 'Roadmap › Costs' }],
  ['[see](My%20plan)', { kind: 'object', target: 'My plan', label: 'see' }],
  ['[[Old]]', { label: 'Old', binding: { isDeleted: true } }],
  ['[[Other]]', { label: 'Other', binding: undefined }],
  ['![[a.png|200]]', { kind: 'image', assetKey: 'key' }],
  ['![x](https://example.test/a.png)', { kind: 'image', assetKey: undefined }],
  [
    '[x](https://example.test/a%20b#c)',
    { url: 'https://example.test/a%20b#c' },
  ],
  ['[http://a.test](http://b.test)', { url: 'http://b.test' }],
  ['www.example.test', { url: 'https://www.example.test' }],
  ['ana@example.test', { url: 'mailto:ana@example.test' }],
])('resolves %s', (source, expected) => {
  expect(resolveLink(source)).toMatchObject(expected);
});

test.each([
  '[x](javascript:void(0))',
  '[x](file:///a)',
  '[x](asterism://run)',
  '[x](data:text/html,a)',
  '[x]',
])('%s is not a link', source => {
  expect(resolveLink(source)).toBeNull();
});

test.each([
  ['see [‸', true],
  ['see ‸', false],
  ['`a[‸`', false],
  ['```\n[‸\n```', false],
])('typing a bracket in %j opens the picker: %s', (text, expected) => {
  const { state } = createEditor(text);

  const transaction = state.update(state.replaceSelection('['), {
    userEvent: 'input.type',
  });

  expect(isLinkTrigger(transaction)).toBe(expected);
});

test.each([
  ['see [[‸', 'see [[Plan]]‸'],
  ['see [[pl‸', 'see [[Plan]]‸'],
  ['[[Old]]‸', '[[Old]][[Plan]]‸'],
  ['see ‸this‸', 'see [[Plan|this]]‸'],
  ['‸a|b‸', 'a|b[[Plan]]‸'],
])('inserting a link turns %j into %j', (text, expected) => {
  const editor = createEditor(text);

  editor.applyEdit(insertLink(editor.state, 'Plan'));

  expect(editor.getMarkedText()).toBe(expected);
});

test('the page has no lookbehind, which would stop it loading in Safari 15', () => {
  expect(page.html.match(/\(\?<[!=].{20}/g)).toBeNull();
});
