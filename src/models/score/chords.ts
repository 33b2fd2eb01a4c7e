import { groupByKey } from '../arrays';
import { countTicks } from './durations';
import { CLEFS, type Clef, type ScoreBody, type ScoreNote } from './notes';
import { getStep } from './pitches';

/** One rest, or one or more notes from the lowest up. The first note's value applies to all. */
export type Chord = ScoreNote[];

/** A merge can give a rest the `index` of another note. The rest then follows that note. */
function separateRests(notes: ScoreNote[]): Chord[] {
  const pitchedNotes = notes
    .filter(note => !note.isRest)
    .sort((a, b) => getStep(a) - getStep(b));
  const rests = notes.filter(note => note.isRest).map(rest => [rest]);
  return pitchedNotes.length > 0 ? [pitchedNotes, ...rests] : rests;
}

export function listChords(body: ScoreBody, clef: Clef): Chord[] {
  const notes = body.notes
    .filter(note => note.clef === clef)
    .sort((a, b) => a.index - b.index);
  const notesByIndex = groupByKey(notes, note => note.index);
  return [...notesByIndex.values()].flatMap(separateRests);
}

/** Replaces the content of one staff, and renumbers its notes. */
export function replaceChords(
  body: ScoreBody,
  clef: Clef,
  chords: Chord[],
): ScoreBody {
  const staffNotes = chords
    .filter(chord => chord.length > 0)
    .flatMap((chord, index) =>
      chord.map(note => (note.index === index ? note : { ...note, index })),
    );
  const notes = CLEFS.flatMap(current =>
    current === clef
      ? staffNotes
      : body.notes.filter(note => note.clef === current),
  );
  return { ...body, notes };
}

export function findChordIndex(chords: Chord[], noteId: string): number {
  return chords.findIndex(chord => chord.some(note => note.id === noteId));
}

export function sumTicks(chords: Chord[]): number {
  return chords.reduce((total, [note]) => total + countTicks(note), 0);
}
