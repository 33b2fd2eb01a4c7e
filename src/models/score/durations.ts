import { DURATIONS, type Duration, type TimeSignature } from './notes';

/** A 32nd note arises only as the remainder of a dotted 16th. */
export type WrittenDuration = Duration | '32nd';

export interface NoteValue<Name extends WrittenDuration = Duration> {
  duration: Name;
  isDotted: boolean;
}

/** A tick is a 32nd note. */
export const TICK_COUNTS: Record<WrittenDuration, number> = {
  whole: 32,
  half: 16,
  quarter: 8,
  eighth: 4,
  '16th': 2,
  '32nd': 1,
};

/** Longest first. */
const NOTE_VALUES: NoteValue[] = DURATIONS.flatMap(duration => [
  { duration, isDotted: true },
  { duration, isDotted: false },
]);

export function countTicks({
  duration,
  isDotted,
}: NoteValue<WrittenDuration>): number {
  return TICK_COUNTS[duration] * (isDotted ? 1.5 : 1);
}

export function parseTimeSignature(timeSignature: TimeSignature): {
  beatCount: number;
  beatUnit: number;
} {
  const [beatCount, beatUnit] = timeSignature.split('/').map(Number);
  return { beatCount, beatUnit };
}

export function countMeasureTicks(timeSignature: TimeSignature): number {
  const { beatCount, beatUnit } = parseTimeSignature(timeSignature);
  return (beatCount * TICK_COUNTS.whole) / beatUnit;
}

/** Returns values that total `tickCount`, longest first, or none if `tickCount` is below 2. */
export function splitIntoValues(tickCount: number): NoteValue[] {
  // No value is one tick long, so a remainder of 1 is avoided.
  const value = NOTE_VALUES.find(candidate => {
    const remainder = tickCount - countTicks(candidate);
    return remainder === 0 || remainder > 1;
  });
  return value
    ? [value, ...splitIntoValues(tickCount - countTicks(value))]
    : [];
}

export function splitIntoWrittenValues(
  tickCount: number,
): NoteValue<WrittenDuration>[] {
  return tickCount === 1
    ? [{ duration: '32nd', isDotted: false }]
    : splitIntoValues(tickCount);
}

/** Returns the tick count that the span from `startTick` to `endTick` has in each measure. */
export function splitAtBarLines(
  startTick: number,
  endTick: number,
  timeSignature: TimeSignature,
): number[] {
  const measureTickCount = countMeasureTicks(timeSignature);
  const tickCounts: number[] = [];
  let tick = startTick;
  while (tick < endTick) {
    const tickCount = Math.min(
      endTick - tick,
      measureTickCount - (tick % measureTickCount),
    );
    tickCounts.push(tickCount);
    tick += tickCount;
  }
  return tickCounts;
}
