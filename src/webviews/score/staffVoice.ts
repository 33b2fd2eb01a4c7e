import {
  Accidental,
  Beam,
  Dot,
  Fraction,
  GhostNote,
  StaveNote,
  Voice,
  type Stave,
} from 'vexflow/bravura';
import {
  countMeasureTicks,
  countTicks,
  splitIntoWrittenValues,
  TICK_COUNTS,
  type NoteValue,
  type WrittenDuration,
} from '../../models/score/durations';
import { countUnusedTicks, type Segment } from '../../models/score/measures';
import type { Alter, TimeSignature } from '../../models/score/notes';

const ACCIDENTAL_CODES: Record<Alter, string> = { [-1]: 'b', 0: 'n', 1: '#' };

// VexFlow positions a rest by a pitch on the treble staff.
const WHOLE_REST_KEY = 'd/5';
const REST_KEY = 'b/4';

/** The VexFlow objects for one staff of one measure. */
export interface StaffVoice {
  voice: Voice;
  /** One per segment. */
  notes: StaveNote[];
  /** Invisible notes that fill the unused time. */
  spacers: GhostNote[];
  beams: Beam[];
}

function convertValue({ duration, isDotted }: NoteValue<WrittenDuration>): {
  duration: string;
  dots: number;
} {
  return {
    duration: String(TICK_COUNTS.whole / TICK_COUNTS[duration]),
    dots: isDotted ? 1 : 0,
  };
}

function createChord(segment: Segment): StaveNote {
  const { chord, accidentalNoteIds } = segment;
  const staveNote = new StaveNote({
    ...convertValue(segment),
    clef: chord[0].clef,
    keys: chord.map(({ pitch, octave }) => `${pitch}/${octave}`),
    autoStem: true,
  });
  chord.forEach(({ id, alter }, index) => {
    if (accidentalNoteIds.includes(id)) {
      staveNote.addModifier(new Accidental(ACCIDENTAL_CODES[alter]), index);
    }
  });
  return staveNote;
}

function createRest(segment: Segment): StaveNote {
  const key = segment.duration === 'whole' ? WHOLE_REST_KEY : REST_KEY;
  return new StaveNote({ ...convertValue(segment), type: 'r', keys: [key] });
}

/** A silent measure has a centred whole rest in every time signature. */
function createMeasureRest(tickCount: number): StaveNote {
  return new StaveNote({
    duration: '1',
    type: 'r',
    keys: [WHOLE_REST_KEY],
    alignCenter: true,
    durationOverride: new Fraction(tickCount, TICK_COUNTS.whole),
  });
}

function createStaveNote(
  segment: Segment,
  timeSignature: TimeSignature,
): StaveNote {
  if (
    segment.isRest &&
    countTicks(segment) === countMeasureTicks(timeSignature)
  ) {
    return createMeasureRest(countTicks(segment));
  }
  const staveNote = segment.isRest ? createRest(segment) : createChord(segment);
  if (segment.isDotted) {
    Dot.buildAndAttach([staveNote], { all: true });
  }
  return staveNote;
}

/** In 3/4, eighths are beamed across the beats unless the measure has shorter notes. */
function getBeamGroups(
  segments: Segment[],
  timeSignature: TimeSignature,
): Fraction[] {
  const hasShortNotes = segments.some(
    segment => countTicks(segment) < TICK_COUNTS.eighth,
  );
  return timeSignature === '3/4' && !hasShortNotes
    ? [new Fraction(3, 4)]
    : Beam.getDefaultBeamGroups(timeSignature);
}

/** One spacer per quarter keeps the notes near their final positions while the measure fills. */
function createSpacers(tickCount: number): GhostNote[] {
  const quarterCount = Math.floor(tickCount / TICK_COUNTS.quarter);
  return [
    tickCount % TICK_COUNTS.quarter,
    ...new Array<number>(quarterCount).fill(TICK_COUNTS.quarter),
  ]
    .flatMap(splitIntoWrittenValues)
    .map(value => new GhostNote(convertValue(value)));
}

export function createStaffVoice(
  segments: Segment[],
  stave: Stave,
  timeSignature: TimeSignature,
): StaffVoice {
  const notes = segments.map(segment =>
    createStaveNote(segment, timeSignature),
  );
  const spacers = createSpacers(countUnusedTicks(segments, timeSignature));
  const tickables = [...notes, ...spacers];
  tickables.forEach(tickable => tickable.setStave(stave));
  const voice = new Voice(timeSignature)
    .setMode(Voice.Mode.SOFT)
    .addTickables(tickables);
  const beams = Beam.generateBeams(notes, {
    groups: getBeamGroups(segments, timeSignature),
  });
  return { voice, notes, spacers, beams };
}
