import { listChords, sumTicks } from '../../models/score/chords';
import { countMeasureTicks, countTicks } from '../../models/score/durations';
import type { Alter, Clef, ScoreBody } from '../../models/score/notes';
import {
  getKeyAlter,
  getStaffPitch,
  getStep,
} from '../../models/score/pitches';

/** Returns how a note at `step` and `chordIndex` sounds if it is written without an accidental. */
export function getImpliedAlter(
  body: ScoreBody,
  clef: Clef,
  chordIndex: number,
  step: number,
): Alter {
  const earlierChords = listChords(body, clef).slice(0, chordIndex);
  let tickInMeasure =
    sumTicks(earlierChords) % countMeasureTicks(body.timeSignature);
  for (const chord of earlierChords.reverse()) {
    tickInMeasure -= countTicks(chord[0]);
    if (tickInMeasure < 0) {
      break;
    }
    const match = chord.find(note => !note.isRest && getStep(note) === step);
    if (match) {
      return match.alter;
    }
  }
  return getKeyAlter(body.keySignature, getStaffPitch(step).pitch);
}
