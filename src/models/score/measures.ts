import { findChordIndex, listChords, sumTicks, type Chord } from './chords';
import {
  countMeasureTicks,
  countTicks,
  splitAtBarLines,
  splitIntoWrittenValues,
  type NoteValue,
  type WrittenDuration,
} from './durations';
import {
  CLEFS,
  type Alter,
  type Clef,
  type ScoreBody,
  type ScoreNote,
  type TimeSignature,
} from './notes';
import { getKeyAlter, getStep } from './pitches';

/** One written chord or rest. A chord that crosses a bar line has several, joined by ties. */
export interface Segment extends NoteValue<WrittenDuration> {
  chord: Chord;
  chordIndex: number;
  /** Counted from the start of the score. */
  startTick: number;
  isRest: boolean;
  isTiedToPrevious: boolean;
  isTiedToNext: boolean;
  /** The notes of `chord` that are written with an accidental. */
  accidentalNoteIds: string[];
}

export interface Measure extends Record<Clef, Segment[]> {
  index: number;
}

function listSegments(body: ScoreBody, clef: Clef): Segment[] {
  const segments: Segment[] = [];
  let startTick = 0;
  listChords(body, clef).forEach((chord, chordIndex) => {
    const { isRest } = chord[0];
    const endTick = startTick + countTicks(chord[0]);
    const values = splitAtBarLines(
      startTick,
      endTick,
      body.timeSignature,
    ).flatMap(splitIntoWrittenValues);
    values.forEach((value, valueIndex) => {
      segments.push({
        ...value,
        chord,
        chordIndex,
        startTick,
        isRest,
        isTiedToPrevious: !isRest && valueIndex > 0,
        isTiedToNext: !isRest && valueIndex < values.length - 1,
        accidentalNoteIds: [],
      });
      startTick += countTicks(value);
    });
  });
  return segments;
}

/** An accidental holds for its line or space until the bar line. A tied note does not repeat it. */
function markAccidentals(segments: Segment[], keySignature: number): void {
  const altersByStep = new Map<number, Alter>();
  for (const segment of segments) {
    if (segment.isRest || segment.isTiedToPrevious) {
      continue;
    }
    for (const note of segment.chord) {
      const impliedAlter =
        altersByStep.get(getStep(note)) ??
        getKeyAlter(keySignature, note.pitch);
      if (note.alter !== impliedAlter) {
        segment.accidentalNoteIds.push(note.id);
        altersByStep.set(getStep(note), note.alter);
      }
    }
  }
}

/** Divides both staves into measures. A staff's last measures can be incomplete or empty. */
export function buildMeasures(body: ScoreBody): Measure[] {
  const measureTickCount = countMeasureTicks(body.timeSignature);
  const measures: Measure[] = [];
  for (const clef of CLEFS) {
    for (const segment of listSegments(body, clef)) {
      const index = Math.floor(segment.startTick / measureTickCount);
      measures[index] ??= createEmptyMeasure(index);
      measures[index][clef].push(segment);
    }
    measures.forEach(measure =>
      markAccidentals(measure[clef], body.keySignature),
    );
  }
  return measures;
}

export function createEmptyMeasure(index: number): Measure {
  return { index, treble: [], bass: [] };
}

/** `segments` is one staff of one measure. */
export function countUnusedTicks(
  segments: Segment[],
  timeSignature: TimeSignature,
): number {
  return segments.reduce(
    (remainder, segment) => remainder - countTicks(segment),
    countMeasureTicks(timeSignature),
  );
}

/** Returns the index of the measure in which `note` starts. */
export function getMeasureIndex(body: ScoreBody, note: ScoreNote): number {
  const chords = listChords(body, note.clef);
  const startTick = sumTicks(chords.slice(0, findChordIndex(chords, note.id)));
  return Math.floor(startTick / countMeasureTicks(body.timeSignature));
}
