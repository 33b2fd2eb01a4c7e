import { getStaffPitch } from '../../../src/models/score/pitches';
import type { Placement } from '../../../src/models/score/placement';
import {
  resolveTap,
  type Column,
} from '../../../src/webviews/score/resolveTap';
import { layOutSystems } from '../../../src/webviews/score/systems';
import { createScore } from '../../support/scores';

/** The treble staff has B4 at x=100 and a rest at x=160, both on its middle line at y=70. */
function tapPoint(x: number, y: number, selectedId: string | null = null) {
  const [system] = layOutSystems(createScore('B4/4 r/4'), 390);
  const [note, rest] = system.boxes[0].measure.treble;
  const columns: Column[] = [
    { clef: 'treble', measureIndex: 0, x: 100, segment: note },
    { clef: 'treble', measureIndex: 0, x: 160, segment: rest },
    { clef: 'treble', measureIndex: 0, x: 220, segment: null },
    { clef: 'bass', measureIndex: 0, x: 100, segment: null },
  ];
  return resolveTap(system, columns, { x, y }, selectedId);
}

describe.each([
  [
    'treble',
    10,
    'G6 F6 E6 D6 C6 B5 A5 G5 F5 E5 D5 C5 B4 A4 G4 F4 E4 D4 C4 B3 A3 G3 F3 E3',
  ],
  [
    'bass',
    135,
    'A4 G4 F4 E4 D4 C4 B3 A3 G3 F3 E3 D3 C3 B2 A2 G2 F2 E2 D2 C2 B1 A1 G1 F1',
  ],
])('the %s staff', (clef, firstY, names) => {
  const cases = names
    .split(' ')
    .flatMap((name, index) =>
      [-2, 2].map(error => [firstY + index * 5 + error, name] as const),
    );

  test.each(cases)('a tap at y=%i places %s', (y, expected) => {
    const { placement } = tapPoint(300, y) as { placement: Placement };

    const { pitch, octave } = getStaffPitch(placement.step);
    expect([placement.clef, `${pitch}${octave}`]).toEqual([clef, expected]);
  });
});

test('a tap beside a note head selects it', () => {
  expect(tapPoint(112, 76)).toEqual({ type: 'select', noteId: 'treble-0-0' });
});

test('a tap on a rest selects it', () => {
  expect(tapPoint(160, 80)).toEqual({ type: 'select', noteId: 'treble-1-0' });
});

test('a tap on the selected rest places a note there', () => {
  expect(tapPoint(160, 70, 'treble-1-0')).toMatchObject({
    placement: { target: { kind: 'merge', chordIndex: 1 } },
  });
});

test.each([
  ['a third above a note', 100, 60, { kind: 'merge', chordIndex: 0 }],
  ['before the first note', 80, 60, { kind: 'insert', chordIndex: 0 }],
  ['between two notes', 130, 60, { kind: 'insert', chordIndex: 1 }],
  ['in the unused time', 300, 60, { kind: 'append', measureIndex: 0 }],
])('resolves a tap %s', (_, x, y, target) => {
  expect(tapPoint(x, y)).toMatchObject({ placement: { target } });
});
