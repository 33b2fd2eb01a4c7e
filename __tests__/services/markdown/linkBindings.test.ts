import { listInlineLinks } from '../../../src/models/inlineLinks';
import {
  chooseLinkTarget,
  sanitizeLinkName,
} from '../../../src/services/markdown/linkBindings';

const body = {
  text: '',
  links: [
    { target: 'Plan', objectId: 'first' },
    { target: 'Plan (2)', objectId: 'second' },
  ],
  images: [{ target: 'a.png', assetKey: 'key' }],
};

test.each([
  ['a]]b', 'a b'],
  ['This | that', 'This that'],
  ['Issue #4', 'Issue 4'],
  ['`code` in C:\\', 'code in C:'],
])('the title %s reads back as the name %s', (title, expected) => {
  const [link] = listInlineLinks(`[[${sanitizeLinkName(title)}]]`);

  expect(link.target).toBe(expected);
});

test.each([
  ['Plan', 'first', 'Plan'],
  ['Plan', 'second', 'Plan (2)'],
  ['Plan', 'third', 'Plan (3)'],
  ['a.png', 'first', 'a.png (2)'],
])('the name %s for the %s object is %s', (name, objectId, expected) => {
  expect(chooseLinkTarget(body, name, objectId)).toBe(expected);
});
