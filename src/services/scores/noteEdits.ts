import { upsertById } from '../../models/arrays';
import { isJsonEqual } from '../../models/json';
import {
  findChordIndex,
  listChords,
  replaceChords,
  type Chord,
} from '../../models/score/chords';
import type { NoteValue } from '../../models/score/durations';
import type { Alter, ScoreBody, ScoreNote } from '../../models/score/notes';
import { clampStep, getStaffPitch, getStep } from '../../models/score/pitches';
import { getImpliedAlter } from './impliedAlter';

/** Returns `body` itself if the note is missing or the chord is unchanged. */
function updateChord(
  body: ScoreBody,
  noteId: string,
  applyUpdate: (chord: Chord, note: ScoreNote, chordIndex: number) => Chord,
): ScoreBody {
  const note = body.notes.find(({ id }) => id === noteId);
  if (!note) {
    return body;
  }
  const chords = listChords(body, note.clef);
  const chordIndex = findChordIndex(chords, noteId);
  const chord = applyUpdate(chords[chordIndex], note, chordIndex);
  if (isJsonEqual(chord, chords[chordIndex])) {
    return body;
  }
  chords[chordIndex] = chord;
  return replaceChords(body, note.clef, chords);
}

/** Deleting a chord's last note moves the later notes of its staff earlier. */
export function deleteNote(body: ScoreBody, noteId: string): ScoreBody {
  return updateChord(body, noteId, chord =>
    chord.filter(({ id }) => id !== noteId),
  );
}

/** Changes the note's whole chord. */
export function setNoteValue(
  body: ScoreBody,
  noteId: string,
  value: Partial<NoteValue>,
): ScoreBody {
  return updateChord(body, noteId, chord =>
    chord.map(note => ({ ...note, ...value })),
  );
}

/** Removes the note's written accidental. */
export function resetAlter(body: ScoreBody, noteId: string): ScoreBody {
  return updateChord(body, noteId, (chord, note, chordIndex) => {
    const alter = getImpliedAlter(body, note.clef, chordIndex, getStep(note));
    return upsertById(chord, { ...note, alter });
  });
}

/** Applies `alter`, or makes the note natural if it already has it. */
export function toggleAlter(
  body: ScoreBody,
  noteId: string,
  alter: Alter,
): ScoreBody {
  return updateChord(body, noteId, (chord, note) =>
    upsertById(chord, { ...note, alter: note.alter === alter ? 0 : alter }),
  );
}

function isStepUsed(chord: Chord, step: number): boolean {
  return chord.some(note => getStep(note) === step);
}

/** Changes nothing for a rest, or if the chord already has a note at `targetStep`. */
export function setNoteStep(
  body: ScoreBody,
  noteId: string,
  targetStep: number,
): ScoreBody {
  return updateChord(body, noteId, (chord, note, chordIndex) => {
    const step = clampStep(note.clef, targetStep);
    if (note.isRest || isStepUsed(chord, step)) {
      return chord;
    }
    const alter = getImpliedAlter(body, note.clef, chordIndex, step);
    return upsertById(chord, { ...note, ...getStaffPitch(step), alter });
  });
}

/** Moves `note` up (1) or down (-1) to the next line or space that its chord does not use. */
export function moveNote(
  body: ScoreBody,
  note: ScoreNote,
  direction: 1 | -1,
): ScoreBody {
  const chords = listChords(body, note.clef);
  const chord = chords[findChordIndex(chords, note.id)] ?? [];
  let step = getStep(note) + direction;
  while (isStepUsed(chord, step)) {
    step += direction;
  }
  return setNoteStep(body, note.id, step);
}
