// A namespace import lets the page bundler drop the unused parts of zod.
import * as z from 'zod';

export const CLEFS = ['treble', 'bass'] as const;
export const PITCHES = ['C', 'D', 'E', 'F', 'G', 'A', 'B'] as const;
export const DURATIONS = [
  'whole',
  'half',
  'quarter',
  'eighth',
  '16th',
] as const;
export const TIME_SIGNATURES = [
  '2/4',
  '3/4',
  '4/4',
  '5/4',
  '2/2',
  '3/8',
  '6/8',
  '7/8',
  '9/8',
  '12/8',
] as const;
export const MAX_KEY_ACCIDENTAL_COUNT = 7;

const noteSchema = z.object({
  id: z.string(),
  clef: z.enum(CLEFS),
  pitch: z.enum(PITCHES),
  /** Middle C starts octave 4. */
  octave: z.int().min(0).max(8),
  duration: z.enum(DURATIONS),
  /** The position in the staff's sequence. Notes with one `clef` and `index` form a chord. */
  index: z.int().nonnegative(),
  /** The sounding offset from `pitch` in semitones, whatever the key signature. */
  alter: z.literal([-1, 0, 1]).default(0),
  isDotted: z.boolean().default(false),
  /** A rest ignores `pitch`, `octave` and `alter`. */
  isRest: z.boolean().default(false),
});

export const scoreBodySchema = z.object({
  /** The number of sharps, or of flats when negative. */
  keySignature: z
    .int()
    .min(-MAX_KEY_ACCIDENTAL_COUNT)
    .max(MAX_KEY_ACCIDENTAL_COUNT)
    .default(0),
  timeSignature: z.enum(TIME_SIGNATURES).default('4/4'),
  notes: z.array(noteSchema),
});

export type ScoreNote = z.infer<typeof noteSchema>;
export type ScoreBody = z.infer<typeof scoreBodySchema>;
export type Clef = ScoreNote['clef'];
export type Pitch = ScoreNote['pitch'];
export type Alter = ScoreNote['alter'];
export type Duration = ScoreNote['duration'];
export type TimeSignature = ScoreBody['timeSignature'];
