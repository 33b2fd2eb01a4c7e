import { MINUET } from '../../dev/sampleData/scores';
import { scoreType } from '../../src/models/objectTypes/score';
import { buildMeasures } from '../../src/models/score/measures';
import { getKeyTonics } from '../../src/models/score/pitches';
import { createScore, formatStaff } from '../support/scores';

test('a note that crosses a bar line is tied', () => {
  const [first, second] = buildMeasures(createScore('C5/2. D5/2'));

  expect([first.treble[1], second.treble[0]]).toMatchObject([
    { duration: 'quarter', isTiedToPrevious: false, isTiedToNext: true },
    { duration: 'quarter', isTiedToPrevious: true, isTiedToNext: false },
  ]);
});

test('a rest that crosses a bar line is split without a tie', () => {
  const [, second] = buildMeasures(createScore('C5/2. r/2'));

  expect(second.treble).toMatchObject([
    { isRest: true, duration: 'quarter', isTiedToPrevious: false },
  ]);
});

test('a dotted 16th can leave a 32nd in the next bar', () => {
  const [, second] = buildMeasures(createScore('C5/2. C5/8. C5/16.'));

  expect(second.treble).toMatchObject([{ duration: '32nd' }]);
});

test.each([
  ['a sharp in the key', 1, 'F#4/4', [0]],
  ['a flat in the key', -2, 'Bb4/4 Eb5/4 Ab4/4', [0, 0, 1]],
  ['a natural against the key', 1, 'F4/4', [1]],
  ['a repeat within the bar', 0, 'F#4/4 F#4/4 F4/4', [1, 0, 1]],
  ['another octave', 0, 'F#4/4 F#5/4', [1, 1]],
  ['a repeat in the next bar', 0, 'F#4/1 F#4/4', [1, 1]],
  ['a tie and the note after it', 0, 'F#4/1. F#4/4', [1, 0, 1]],
])('writes the accidentals for %s', (_, keySignature, notation, expected) => {
  const segments = buildMeasures(
    createScore(notation, { keySignature }),
  ).flatMap(measure => measure.treble);

  expect(segments.map(segment => segment.accidentalNoteIds.length)).toEqual(
    expected,
  );
});

test.each([
  [-7, 'C♭', 'A♭'],
  [0, 'C', 'A'],
  [7, 'C♯', 'A♯'],
])(
  'key signature %i is %s major and %s minor',
  (keySignature, major, minor) => {
    expect(getKeyTonics(keySignature)).toEqual({ major, minor });
  },
);

test('a rest and a note with one index are both kept', () => {
  const notes = createScore('r/4 C5/4').notes.map(note => ({
    ...note,
    index: 3,
  }));

  expect(formatStaff(createScore('', { notes }))).toBe('C5/4 r/4');
});

test('the summary counts bars', () => {
  expect(scoreType.getSummary(MINUET)).toEqual({ itemCount: 4 });
});

test('the search text names each pitch once', () => {
  expect(scoreType.getSearchText(createScore('C5/4 r/4 C5+E5/4'))).toBe(
    'C5 E5',
  );
});

test('the Markdown has a line per bar and staff', () => {
  expect(scoreType.convertToMarkdown(createScore('C5+E5/2. r/4 D5/8'))).toBe(
    '- C major, 4/4\n- Bar 1, treble: C5+E5 dotted half, rest quarter\n- Bar 2, treble: D5 eighth',
  );
});
