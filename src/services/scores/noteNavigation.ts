import { findChordIndex, listChords } from '../../models/score/chords';
import type {
  Clef,
  Pitch,
  ScoreBody,
  ScoreNote,
} from '../../models/score/notes';
import {
  findNearestStep,
  getMiddleLineStep,
  getStep,
} from '../../models/score/pitches';
import type { Placement } from '../../models/score/placement';

/** The pitches nearest to this many steps above a note are all higher than that note. */
const CHORD_REFERENCE_OFFSET = 4;

/** Without a note of this staff, the next note is the first and the previous note is the last. */
export function findAdjacentNote(
  body: ScoreBody,
  clef: Clef,
  noteId: string | null,
  direction: 1 | -1,
): ScoreNote | undefined {
  const notes = listChords(body, clef).flat();
  const index = notes.findIndex(({ id }) => id === noteId);
  if (index === -1) {
    return direction === 1 ? notes[0] : notes[notes.length - 1];
  }
  return notes[index + direction];
}

export interface NamedNote {
  clef: Clef;
  pitch: Pitch;
  isChordMember: boolean;
}

/** Places a note that is entered by name after the selected chord, or else after the staff's last. */
export function createNamedPlacement(
  body: ScoreBody,
  { clef, pitch, isChordMember }: NamedNote,
  selectedId: string | null,
): Placement {
  const chords = listChords(body, clef);
  const selectedIndex =
    selectedId === null ? -1 : findChordIndex(chords, selectedId);
  const chordIndex = selectedIndex === -1 ? chords.length - 1 : selectedIndex;
  const chord = chords[chordIndex];
  const hasPitch = chord !== undefined && !chord[0].isRest;
  const topStep = hasPitch
    ? Math.max(...chord.map(getStep))
    : getMiddleLineStep(clef);

  return isChordMember && hasPitch
    ? {
        clef,
        step: findNearestStep(clef, pitch, topStep + CHORD_REFERENCE_OFFSET),
        target: { kind: 'merge', chordIndex },
      }
    : {
        clef,
        step: findNearestStep(clef, pitch, topStep),
        target: { kind: 'insert', chordIndex: chordIndex + 1 },
      };
}
