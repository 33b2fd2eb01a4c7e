import { countTicks, TICK_COUNTS } from '../../models/score/durations';
import {
  buildMeasures,
  countUnusedTicks,
  createEmptyMeasure,
  type Measure,
  type Segment,
} from '../../models/score/measures';
import {
  CLEFS,
  type Clef,
  type ScoreBody,
  type ScoreNote,
  type TimeSignature,
} from '../../models/score/notes';
import {
  getLineOffset,
  getMiddleLineStep,
  getStep,
} from '../../models/score/pitches';

// Lengths are in VexFlow's units. A system's `scale` converts them to CSS pixels.
export const LINE_SPACING = 10;
export const STAFF_HEIGHT = 4 * LINE_SPACING;
export const TOP_LINE_Y: Record<Clef, number> = { treble: 50, bass: 170 };
export const SYSTEM_HEIGHT = 256;

const DEFAULT_SCALE = 1.1;
const LEFT_MARGIN = 22;
const RIGHT_MARGIN = 12;
const CLEF_WIDTH = 44;
const TIME_SIGNATURE_WIDTH = 28;
const ACCIDENTAL_WIDTH = 11;
const DOT_WIDTH = 5;
const COLUMN_WIDTH = 27;
const SHORT_COLUMN_WIDTH = 21;
const MEASURE_PADDING = 16;
const MIN_MEASURE_WIDTH = 80;
/** The space that an incomplete measure leaves for the next tap. */
const ENTRY_WIDTH = 64;

export interface MeasureBox {
  measure: Measure;
  x: number;
  width: number;
}

/** One row of measures across both staves. */
export interface System extends Omit<ScoreBody, 'notes'> {
  boxes: MeasureBox[];
  width: number;
  scale: number;
  /** In CSS pixels. */
  top: number;
}

export function getSystemBottom({ top, scale }: System): number {
  return top + SYSTEM_HEIGHT * scale;
}

export function getNoteY(note: ScoreNote): number {
  const step = note.isRest ? getMiddleLineStep(note.clef) : getStep(note);
  return TOP_LINE_Y[note.clef] + getLineOffset(note.clef, step) * LINE_SPACING;
}

function sumWidths(widths: number[]): number {
  return widths.reduce((total, width) => total + width, 0);
}

function hasFullStaff(measure: Measure, timeSignature: TimeSignature): boolean {
  return CLEFS.some(
    clef => countUnusedTicks(measure[clef], timeSignature) === 0,
  );
}

function estimateSegmentWidth(segment: Segment): number {
  return (
    (countTicks(segment) < TICK_COUNTS.quarter
      ? SHORT_COLUMN_WIDTH
      : COLUMN_WIDTH) +
    (segment.isDotted ? DOT_WIDTH : 0) +
    segment.accidentalNoteIds.length * ACCIDENTAL_WIDTH
  );
}

function estimateMeasureWidth(
  measure: Measure,
  timeSignature: TimeSignature,
): number {
  const widthsByTick = new Map<number, number>();
  for (const segment of [...measure.treble, ...measure.bass]) {
    const otherWidth = widthsByTick.get(segment.startTick) ?? 0;
    widthsByTick.set(
      segment.startTick,
      Math.max(otherWidth, estimateSegmentWidth(segment)),
    );
  }
  const entryWidth = hasFullStaff(measure, timeSignature) ? 0 : ENTRY_WIDTH;
  return Math.max(
    MIN_MEASURE_WIDTH,
    sumWidths([MEASURE_PADDING, entryWidth, ...widthsByTick.values()]),
  );
}

function estimateHeaderWidth(
  keySignature: number,
  measureIndex: number,
): number {
  return (
    CLEF_WIDTH +
    Math.abs(keySignature) * ACCIDENTAL_WIDTH +
    (measureIndex === 0 ? TIME_SIGNATURE_WIDTH : 0)
  );
}

/** The last measure always has capacity on both staves. */
function listEditableMeasures(body: ScoreBody): Measure[] {
  const measures = buildMeasures(body);
  const hasCapacity =
    measures.length > 0 &&
    !hasFullStaff(measures[measures.length - 1], body.timeSignature);
  return hasCapacity
    ? measures
    : [...measures, createEmptyMeasure(measures.length)];
}

/** Returns the widths from `startIndex` that fit in `availableWidth`, and at least one. */
function takeFittingWidths(
  widths: number[],
  startIndex: number,
  availableWidth: number,
): number[] {
  let endIndex = startIndex + 1;
  while (
    endIndex < widths.length &&
    sumWidths(widths.slice(startIndex, endIndex + 1)) <= availableWidth
  ) {
    endIndex += 1;
  }
  return widths.slice(startIndex, endIndex);
}

/** Wraps the score from estimated widths, so that a system is engraved only when it is in view. */
export function layOutSystems(body: ScoreBody, pageWidth: number): System[] {
  const { keySignature, timeSignature } = body;
  const measures = listEditableMeasures(body);
  const minWidths = measures.map(measure =>
    estimateMeasureWidth(measure, timeSignature),
  );
  const systems: System[] = [];
  let startIndex = 0;
  let top = 0;

  while (startIndex < measures.length) {
    const headerWidth = estimateHeaderWidth(keySignature, startIndex);
    const fixedWidth = LEFT_MARGIN + headerWidth + RIGHT_MARGIN;
    const widths = takeFittingWidths(
      minWidths,
      startIndex,
      pageWidth / DEFAULT_SCALE - fixedWidth,
    );
    // A measure that is wider than the page shrinks its system.
    const scale = Math.min(
      DEFAULT_SCALE,
      pageWidth / (fixedWidth + sumWidths(widths)),
    );
    const stretchFactor = (pageWidth / scale - fixedWidth) / sumWidths(widths);

    const boxes: MeasureBox[] = [];
    let x = LEFT_MARGIN;
    for (const [offset, minWidth] of widths.entries()) {
      const width = minWidth * stretchFactor + (offset === 0 ? headerWidth : 0);
      boxes.push({ measure: measures[startIndex + offset], x, width });
      x += width;
    }
    const system = {
      keySignature,
      timeSignature,
      boxes,
      width: pageWidth / scale,
      scale,
      top,
    };
    systems.push(system);
    startIndex += boxes.length;
    top = getSystemBottom(system);
  }
  return systems;
}
