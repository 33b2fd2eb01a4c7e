import { listSyntaxSegments } from '../../../src/services/query/syntaxSegments';

test('the segments retain all white space', () => {
  expect(listSyntaxSegments(' select\n task ', null)).toEqual([
    { kind: 'plain', text: ' ' },
    { kind: 'keyword', text: 'select' },
    { kind: 'plain', text: '\n ' },
    { kind: 'type', text: 'task' },
    { kind: 'plain', text: ' ' },
  ]);
});

test('an error starts with one whole character', () => {
  expect(listSyntaxSegments('𠮷野', { start: 0, end: 3 })).toEqual([
    { kind: 'errorStart', text: '𠮷' },
    { kind: 'error', text: '野' },
  ]);
});

test('an error at the end of the text gets a marker', () => {
  expect(listSyntaxSegments('SELECT', { start: 6, end: 6 })).toEqual([
    { kind: 'keyword', text: 'SELECT' },
    { kind: 'errorStart', text: '\u00a0' },
  ]);
});
