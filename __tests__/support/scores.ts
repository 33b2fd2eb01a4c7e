import { parseStaff } from '../../dev/sampleData/parseStaff';
import { listChords } from '../../src/models/score/chords';
import {
  DURATIONS,
  type Clef,
  type ScoreBody,
} from '../../src/models/score/notes';
import { formatPitch } from '../../src/models/score/pitches';

/** A score in C major and 4/4, with `notation` on the treble staff. */
export function createScore(
  notation: string,
  overrides: Partial<ScoreBody> = {},
): ScoreBody {
  return {
    keySignature: 0,
    timeSignature: '4/4',
    notes: parseStaff('treble', notation),
    ...overrides,
  };
}

/** The inverse of `parseStaff`. */
export function formatStaff(body: ScoreBody, clef: Clef = 'treble') {
  return listChords(body, clef)
    .map(chord => {
      const { isRest, duration, isDotted } = chord[0];
      const names = isRest ? 'r' : chord.map(formatPitch).join('+');
      return `${names}/${2 ** DURATIONS.indexOf(duration)}${
        isDotted ? '.' : ''
      }`;
    })
    .join(' ')
    .replaceAll('♯', '#')
    .replaceAll('♭', 'b');
}
