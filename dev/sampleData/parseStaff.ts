import {
  DURATIONS,
  type Alter,
  type Clef,
  type Pitch,
  type ScoreNote,
} from '../../src/models/score/notes';

const ALTERS: Record<string, Alter> = { '#': 1, b: -1 };

/** Reads notation such as `G3+B3/2 F#4/8. r/4`: a half-note chord, a dotted eighth and a quarter rest. */
export function parseStaff(clef: Clef, notation: string): ScoreNote[] {
  return notation
    .split(' ')
    .filter(Boolean)
    .flatMap((token, index) => {
      const [names, value] = token.split('/');
      const isRest = names === 'r';
      return (isRest ? ['C4'] : names.split('+')).map((name, memberIndex) => ({
        id: `${clef}-${index}-${memberIndex}`,
        clef,
        pitch: name[0] as Pitch,
        octave: Number(name.slice(-1)),
        duration: DURATIONS[Math.log2(parseInt(value, 10))],
        index,
        alter: ALTERS[name[1]] ?? 0,
        isDotted: value.endsWith('.'),
        isRest,
      }));
    });
}
