import { getStep } from '../../../src/models/score/pitches';
import {
  deleteNote,
  moveNote,
  setNoteValue,
  toggleAlter,
} from '../../../src/services/scores/noteEdits';
import { createNamedPlacement } from '../../../src/services/scores/noteNavigation';
import { placeNote } from '../../../src/services/scores/placeNote';
import { createScore, formatStaff } from '../../support/scores';

const FIRST_ID = 'treble-0-0';
const QUARTER = { id: 'new', duration: 'quarter', isRest: false } as const;
const F4 = {
  clef: 'treble',
  step: getStep({ pitch: 'F', octave: 4 }),
} as const;
const APPEND = { kind: 'append', measureIndex: 0 } as const;
const MERGE = { kind: 'merge', chordIndex: 0 } as const;

test.each([
  ['follows the last note', 'C5/4', APPEND, 'C5/4 F4/4'],
  [
    'fills skipped time with rests',
    'C5/2',
    { ...APPEND, measureIndex: 2 },
    'C5/2 r/2 r/1 F4/4',
  ],
  [
    'goes between two notes',
    'C5/4 D5/4',
    { kind: 'insert', chordIndex: 1 },
    'C5/4 F4/4 D5/4',
  ],
  ['takes the length of its chord', 'C5/2.', MERGE, 'F4+C5/2.'],
  ['does not repeat a pitch in a chord', 'F4/4', MERGE, 'F4/4'],
  ['shortens a longer rest', 'r/1 C5/4', MERGE, 'F4/4 r/2. C5/4'],
  ['replaces several shorter rests', 'r/8 r/8 C5/4', MERGE, 'F4/4 C5/4'],
  ['follows an accidental in its bar', 'F#4/4', APPEND, 'F#4/4 F#4/4'],
  ['ignores an accidental in an earlier bar', 'F#4/1', APPEND, 'F#4/1 F4/4'],
] as const)('a placed note %s', (_, notation, target, expected) => {
  const body = placeNote(createScore(notation), { ...F4, target }, QUARTER);

  expect(formatStaff(body)).toBe(expected);
});

test('a placed note follows the key signature', () => {
  const body = placeNote(
    createScore('', { keySignature: 1 }),
    { ...F4, target: APPEND },
    QUARTER,
  );

  expect(formatStaff(body)).toBe('F#4/4');
});

test('a rest that is placed on a chord goes before it', () => {
  const body = placeNote(
    createScore('C5/4'),
    { ...F4, target: MERGE },
    { ...QUARTER, isRest: true },
  );

  expect(formatStaff(body)).toBe('r/4 C5/4');
});

test.each([
  ['B4/4', 1, 'C5/4'],
  ['C5/4', -1, 'B4/4'],
  ['F#4/4', 1, 'G4/4'],
  ['C5+D5/4', 1, 'D5+E5/4'],
  ['G6/4', 1, 'G6/4'],
  ['D3/4', -1, 'D3/4'],
] as const)('moving %s by %i gives %s', (notation, direction, expected) => {
  const body = createScore(notation);

  expect(formatStaff(moveNote(body, body.notes[0], direction))).toBe(expected);
});

test.each([
  ['C5/4', 1, 'C#5/4'],
  ['C#5/4', 1, 'C5/4'],
  ['C#5/4', -1, 'Cb5/4'],
  ['C#5/4', 0, 'C5/4'],
] as const)('%s with accidental %i gives %s', (notation, alter, expected) => {
  expect(formatStaff(toggleAlter(createScore(notation), FIRST_ID, alter))).toBe(
    expected,
  );
});

test('a dot applies to the whole chord', () => {
  const body = setNoteValue(createScore('C5+E5/4'), FIRST_ID, {
    isDotted: true,
  });

  expect(body.notes.map(note => note.isDotted)).toEqual([true, true]);
});

test('deleting a note renumbers the later ones', () => {
  expect(deleteNote(createScore('C5/4 D5/4'), FIRST_ID).notes).toMatchObject([
    { pitch: 'D', index: 0 },
  ]);
});

test('deleting one note of a chord keeps the others', () => {
  expect(formatStaff(deleteNote(createScore('C5+E5/4'), FIRST_ID))).toBe(
    'E5/4',
  );
});

test.each([
  ['takes the nearest octave', false, 'A4/4 E4/4 B4/4'],
  ['joins a chord from above', true, 'A4+E5/4 B4/4'],
])('a note entered by name %s', (_, isChordMember, expected) => {
  const body = createScore('A4/4 B4/4');

  const placement = createNamedPlacement(
    body,
    { clef: 'treble', pitch: 'E', isChordMember },
    FIRST_ID,
  );

  expect(formatStaff(placeNote(body, placement, QUARTER))).toBe(expected);
});
