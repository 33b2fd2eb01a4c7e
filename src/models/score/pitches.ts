import { clampNumber } from '../geometry';
import {
  MAX_KEY_ACCIDENTAL_COUNT,
  PITCHES,
  type Alter,
  type Clef,
  type Pitch,
  type ScoreNote,
} from './notes';

// A step is a diatonic pitch number: 0 is C0, and each line or space adds 1.

export type StaffPitch = Pick<ScoreNote, 'pitch' | 'octave'>;

/** The steps from a staff's bottom line to its top line. */
const STAFF_STEP_COUNT = 8;
/** Four ledger lines. */
const MAX_LEDGER_STEP_COUNT = 8;

const SHARP_ORDER: Pitch[] = ['F', 'C', 'G', 'D', 'A', 'E', 'B'];
const ALTER_SYMBOLS: Record<Alter, string> = { [-1]: '♭', 0: '', 1: '♯' };
const CIRCLE_OF_FIFTHS = 'C♭ G♭ D♭ A♭ E♭ B♭ F C G D A E B F♯ C♯ G♯ D♯ A♯'.split(
  ' ',
);
const RELATIVE_MINOR_OFFSET = 3;

export function getStep({ pitch, octave }: StaffPitch): number {
  return octave * PITCHES.length + PITCHES.indexOf(pitch);
}

export function getStaffPitch(step: number): StaffPitch {
  return {
    pitch: PITCHES[step % PITCHES.length],
    octave: Math.floor(step / PITCHES.length),
  };
}

const TOP_LINE_STEPS: Record<Clef, number> = {
  treble: getStep({ pitch: 'F', octave: 5 }),
  bass: getStep({ pitch: 'A', octave: 3 }),
};

export function getMiddleLineStep(clef: Clef): number {
  return TOP_LINE_STEPS[clef] - STAFF_STEP_COUNT / 2;
}

/** Limits `step` to the staff and its ledger lines. */
export function clampStep(clef: Clef, step: number): number {
  const maxStep = TOP_LINE_STEPS[clef] + MAX_LEDGER_STEP_COUNT;
  const minStep =
    TOP_LINE_STEPS[clef] - STAFF_STEP_COUNT - MAX_LEDGER_STEP_COUNT;
  return clampNumber(step, minStep, maxStep);
}

/** `lineOffset` is the distance below the top line, in staff spaces. */
export function getStepAtLineOffset(clef: Clef, lineOffset: number): number {
  return clampStep(clef, TOP_LINE_STEPS[clef] - Math.round(lineOffset * 2));
}

export function getLineOffset(clef: Clef, step: number): number {
  return (TOP_LINE_STEPS[clef] - step) / 2;
}

/** Returns the step of `pitch` that is at most a fourth from `referenceStep`, or an octave inwards if that is out of range. */
export function findNearestStep(
  clef: Clef,
  pitch: Pitch,
  referenceStep: number,
): number {
  const { octave } = getStaffPitch(clampStep(clef, referenceStep));
  return [octave - 1, octave, octave + 1]
    .map(candidate => getStep({ pitch, octave: candidate }))
    .filter(step => step === clampStep(clef, step))
    .sort(
      (a, b) => Math.abs(a - referenceStep) - Math.abs(b - referenceStep),
    )[0];
}

export function getKeyAlter(keySignature: number, pitch: Pitch): Alter {
  const sharpIndex = SHARP_ORDER.indexOf(pitch);
  if (sharpIndex < keySignature) {
    return 1;
  }
  // Flats are added in the reverse order of sharps.
  return sharpIndex >= SHARP_ORDER.length + keySignature ? -1 : 0;
}

export function getKeyTonics(keySignature: number): {
  major: string;
  minor: string;
} {
  const index = keySignature + MAX_KEY_ACCIDENTAL_COUNT;
  return {
    major: CIRCLE_OF_FIFTHS[index],
    minor: CIRCLE_OF_FIFTHS[index + RELATIVE_MINOR_OFFSET],
  };
}

/** Returns scientific pitch notation, such as "F♯4". */
export function formatPitch({ pitch, alter, octave }: ScoreNote): string {
  return `${pitch}${ALTER_SYMBOLS[alter]}${octave}`;
}
