import { parseFrontMatter } from '../../../src/services/import/markdown/frontMatter';
import { setTimeZone } from '../../support/setTimeZone';

function parseYaml(yaml: string) {
  return parseFrontMatter(`---\n${yaml}\n---\nBody`, () => null);
}

test.each([
  ['7', 7],
  ['-4.50', -4.5],
  ['1.5e3', 1500],
  ['"7"', '7'],
  ['00420', '00420'],
  ['1234567890123456789', '1234567890123456789'],
  ['+441234567890', '+441234567890'],
  ['0x1F', '0x1F'],
  ['True', true],
  ['no', 'no'],
  ['', null],
  ['2027-03-05', '2027-03-05'],
  ['2027-03-05T10:30:00+02:00', '2027-03-05T08:30:00.000Z'],
  ['2027-03-05 10:30:00 +0200', '2027-03-05T08:30:00.000Z'],
  ['2027-02-30T10:30', '2027-02-30T10:30'],
  ['[clay, 2]', ['clay', 2]],
  ['\n  - clay\n  -\n  - glaze', ['clay', 'glaze']],
  ['\n  city: Kyoto\n  zip: 00420', 'city: Kyoto\nzip: 00420'],
  ['\n  - a: 1\n    b: 2', ['a: 1\nb: 2']],
  ['|-\n  # One\n  Two', '# One\nTwo'],
  ['{{date}}', '{{date}}'],
  ['"[[Missing]]"', '[[Missing]]'],
])('converts the value %j', (source, expected) => {
  expect(parseYaml(`value: ${source}`)).toEqual({
    fields: { value: expected },
    text: 'Body',
    warning: null,
  });
});

test('reads a time without an offset in the time zone of the device', () => {
  setTimeZone('America/Denver');

  expect(parseYaml('at: 2027-03-05T21:30').fields).toEqual({
    at: '2027-03-06T04:30:00.000Z',
  });
});

test('resolves a YAML alias', () => {
  expect(parseYaml('a: &size 12\nb: *size').fields).toEqual({ a: 12, b: 12 });
});

test.each([
  'a: [1',
  'title: Dune: Part Two',
  'a: 1\na: 2',
  '__proto__: 1',
  'A sentence',
])('retains the invalid front matter %j as text', yaml => {
  expect(parseYaml(yaml)).toEqual({
    fields: {},
    text: `---\n${yaml}\n---\nBody`,
    warning: 'invalidFrontMatter',
  });
});

test('retains front matter with a comment as text beside its fields', () => {
  expect(parseYaml('topic: Issue #42')).toEqual({
    fields: { topic: 'Issue' },
    text: '---\ntopic: Issue #42\n---\nBody',
    warning: 'frontMatterComments',
  });
});

test('only blank lines after the front matter give empty text', () => {
  const { text } = parseFrontMatter('---\nyear: 1982\n---\n\n\n', () => null);

  expect(text).toBe('');
});
