import type {
  Reference,
  TextPart,
} from '../../../../src/models/automations/parameters';
import {
  inferTextEdit,
  listSegments,
  replaceSpan,
} from '../../../../src/services/automations/editing/mixedText';

const DATE: Reference = { source: 'previous' };
const DROP: Reference = { source: 'trigger' };

function createSegments(parts: TextPart[]) {
  return listSegments(parts, reference =>
    reference === DATE ? '[Date]' : '[Drop]',
  );
}

test.each<[string, TextPart[], string, TextPart[]]>([
  ['typing before a reference keeps it', [DATE], 'On [Date]', ['On ', DATE]],
  ['typing after a reference keeps it', [DATE], '[Date]!', [DATE, '!']],
  ['typing inside a reference goes after it', [DATE], '[Daxte]', [DATE, 'x']],
  [
    'a bracket typed before a reference stays before it',
    [DATE],
    '[[Date]',
    ['[', DATE],
  ],
  [
    'deleting one character of a reference removes all of it',
    ['a', DATE, 'b'],
    'a[Dateb',
    ['ab'],
  ],
  [
    'deleting one of two adjacent references keeps the other',
    [DATE, DROP],
    '[Drop]',
    [DROP],
  ],
  ['text that spells a label stays text', [], '[Date]', ['[Date]']],
  [
    'replacing an emoji keeps its surrogate pair whole',
    ['😀', DATE],
    '😁[Date]',
    ['😁', DATE],
  ],
  ['clearing the input removes every part', ['a', DATE], '', []],
])('%s', (_name, parts, nextText, expectedParts) => {
  const segments = createSegments(parts);

  const edit = inferTextEdit(segments, nextText);

  expect(replaceSpan(segments, edit, edit.replacement).parts).toEqual(
    expectedParts,
  );
});

test('inserting a reference splits the text at the cursor', () => {
  const { parts } = replaceSpan(
    createSegments(['ab']),
    { start: 1, end: 1 },
    DATE,
  );

  expect(parts).toEqual(['a', DATE, 'b']);
});
