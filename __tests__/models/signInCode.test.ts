import { extractCode } from '../../src/models/signInCode';

test.each([
  ['a typed digit', '48', '482', '482'],
  ['a deleted digit', '482', '48', '48'],
  ['a typed letter', '48', '48x', '48'],
  ['a seventh digit', '482719', '4827190', '482719'],
  ['a pasted code with spaces', '', ' 482 719 ', '482719'],
  ['a pasted sentence', '', '482719 is valid for 10 minutes', '482719'],
  ['a code pasted after typed digits', '11', '11482719', '482719'],
])('extracts the code after %s', (_name, previousCode, text, expectedCode) => {
  expect(extractCode(previousCode, text)).toBe(expectedCode);
});
