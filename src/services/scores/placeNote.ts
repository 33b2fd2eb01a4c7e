import {
  listChords,
  replaceChords,
  sumTicks,
  type Chord,
} from '../../models/score/chords';
import {
  countMeasureTicks,
  countTicks,
  splitAtBarLines,
  splitIntoValues,
} from '../../models/score/durations';
import type {
  ScoreBody,
  ScoreNote,
  TimeSignature,
} from '../../models/score/notes';
import { clampStep, getStaffPitch, getStep } from '../../models/score/pitches';
import type { Placement } from '../../models/score/placement';
import { resetAlter } from './noteEdits';

export type NoteInput = Pick<ScoreNote, 'id' | 'duration' | 'isRest'>;

/** The ids of the rests derive from the id of `note`, which is new. */
function createRests(
  note: ScoreNote,
  startTick: number,
  endTick: number,
  timeSignature: TimeSignature,
): Chord[] {
  return (
    splitAtBarLines(startTick, endTick, timeSignature)
      // Short rests come first, so that the long ones start on a beat.
      .flatMap(tickCount => splitIntoValues(tickCount).reverse())
      .map((value, index) => [
        { ...note, ...value, id: `${note.id}-${index}`, isRest: true },
      ])
  );
}

/** The note takes its time from consecutive rests, so that later notes keep their beats. */
function replaceRests(
  chords: Chord[],
  chordIndex: number,
  note: ScoreNote,
  timeSignature: TimeSignature,
): Chord[] {
  const leadingChords = [...chords.slice(0, chordIndex), [note]];
  const noteEndTick = sumTicks(leadingChords);
  let restEndTick = noteEndTick - countTicks(note);
  let endIndex = chordIndex;
  while (restEndTick < noteEndTick && chords[endIndex]?.[0].isRest) {
    restEndTick += countTicks(chords[endIndex][0]);
    endIndex += 1;
  }
  return [
    ...leadingChords,
    ...createRests(note, noteEndTick, restEndTick, timeSignature),
    ...chords.slice(endIndex),
  ];
}

function joinChord(chord: Chord, note: ScoreNote): Chord {
  const { duration, isDotted } = chord[0];
  return chord.some(member => getStep(member) === getStep(note))
    ? chord
    : [...chord, { ...note, duration, isDotted }];
}

function addToStaff(
  chords: Chord[],
  target: Placement['target'],
  note: ScoreNote,
  timeSignature: TimeSignature,
): Chord[] {
  if (target.kind === 'append') {
    const measureStartTick =
      target.measureIndex * countMeasureTicks(timeSignature);
    const rests = createRests(
      note,
      sumTicks(chords),
      measureStartTick,
      timeSignature,
    );
    return [...chords, ...rests, [note]];
  }
  const { kind, chordIndex } = target;
  const targetChord = kind === 'merge' ? chords[chordIndex] : undefined;
  if (targetChord?.[0].isRest) {
    return replaceRests(chords, chordIndex, note, timeSignature);
  }
  if (targetChord && !note.isRest) {
    return chords.map(chord =>
      chord === targetChord ? joinChord(chord, note) : chord,
    );
  }
  return [...chords.slice(0, chordIndex), [note], ...chords.slice(chordIndex)];
}

/** Adds a note or a rest. The note follows the key signature and the measure's earlier accidentals. */
export function placeNote(
  body: ScoreBody,
  { clef, step, target }: Placement,
  input: NoteInput,
): ScoreBody {
  const note: ScoreNote = {
    ...input,
    ...getStaffPitch(clampStep(clef, step)),
    clef,
    index: 0,
    alter: 0,
    isDotted: false,
  };
  const chords = addToStaff(
    listChords(body, clef),
    target,
    note,
    body.timeSignature,
  );
  return resetAlter(replaceChords(body, clef, chords), note.id);
}
