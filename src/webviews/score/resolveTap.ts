import type { Point } from '../../models/geometry';
import type { Segment } from '../../models/score/measures';
import type { Clef } from '../../models/score/notes';
import { getStepAtLineOffset } from '../../models/score/pitches';
import type { Placement } from '../../models/score/placement';
import type { PageMessage } from './protocol';
import {
  getNoteY,
  LINE_SPACING,
  STAFF_HEIGHT,
  TOP_LINE_Y,
  type System,
} from './systems';

/** The horizontal centre of an engraved segment. */
export interface Column {
  clef: Clef;
  measureIndex: number;
  x: number;
  /** Null marks the start of the measure's unused time. */
  segment: Segment | null;
}

const STAFF_BOUNDARY_Y =
  (TOP_LINE_Y.treble + STAFF_HEIGHT + TOP_LINE_Y.bass) / 2;
const COLUMN_HIT_RADIUS = 16;
/** Reaches the adjacent line or space, but not a third, which builds a chord. */
const NOTE_HIT_RADIUS = 0.75 * LINE_SPACING;
const REST_HIT_RADIUS = 1.5 * LINE_SPACING;

function findNearest<Item>(
  items: Item[],
  maxDistance: number,
  getOffset: (item: Item) => number,
): Item | undefined {
  return items
    .filter(item => Math.abs(getOffset(item)) <= maxDistance)
    .sort((a, b) => Math.abs(getOffset(a)) - Math.abs(getOffset(b)))[0];
}

/** `columns` is one staff of one measure, and none of them is at `x`. */
function resolveGap(columns: Column[], x: number): Placement['target'] {
  const previous = columns.filter(column => column.x < x).pop();
  const { segment, measureIndex } = previous ?? columns[0];
  return segment
    ? { kind: 'insert', chordIndex: segment.chordIndex + (previous ? 1 : 0) }
    : { kind: 'append', measureIndex };
}

/** Decides whether a tap selects a note or places one. The point is in the system's units. */
export function resolveTap(
  { boxes }: System,
  systemColumns: Column[],
  { x, y }: Point,
  selectedId: string | null,
): PageMessage {
  const clef = y < STAFF_BOUNDARY_Y ? 'treble' : 'bass';
  const step = getStepAtLineOffset(clef, (y - TOP_LINE_Y[clef]) / LINE_SPACING);
  const { measure } = boxes.filter(box => box.x <= x).pop() ?? boxes[0];
  const columns = systemColumns.filter(
    column => column.clef === clef && column.measureIndex === measure.index,
  );
  const segment = findNearest(
    columns,
    COLUMN_HIT_RADIUS,
    column => column.x - x,
  )?.segment;
  if (!segment) {
    return {
      type: 'place',
      placement: { clef, step, target: resolveGap(columns, x) },
    };
  }

  const { chord, chordIndex, isRest } = segment;
  const note = findNearest(
    chord,
    isRest ? REST_HIT_RADIUS : NOTE_HIT_RADIUS,
    member => getNoteY(member) - y,
  );
  // A rest covers the middle of the staff, so a second tap on it places a note there.
  if (note && !(isRest && note.id === selectedId)) {
    return { type: 'select', noteId: note.id };
  }
  return {
    type: 'place',
    placement: { clef, step, target: { kind: 'merge', chordIndex } },
  };
}
