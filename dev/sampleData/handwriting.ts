import { v4 as createUuid } from 'uuid';
import type { Stroke } from '../../src/models/objectTypes/drawing';
import { createStroke } from '../../src/services/drawings/strokes';

/** One second of input at 60 Hz. */
const TOUCH_SAMPLE_COUNT = 60;

/** Returns strokes of three cursive loops, spread over one phone screen, for size and speed measurements. */
export function createHandwriting(strokeCount: number): Stroke[] {
  return Array.from({ length: strokeCount }, (_stroke, strokeIndex) => {
    const points = Array.from(
      { length: TOUCH_SAMPLE_COUNT },
      (_point, index) => ({
        x: ((strokeIndex * 37) % 251) + index + 10 * Math.cos(index / 3),
        y: ((strokeIndex * 53) % 461) + 14 * Math.sin(index / 3),
      }),
    );
    return createStroke(
      createUuid(),
      { tool: 'pen', color: 'blue', width: 3 },
      points,
    );
  });
}
