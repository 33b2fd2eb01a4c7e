import type { Brush } from '../../src/models/objectTypes/drawing';
import { createStroke } from '../../src/services/drawings/strokes';

export const PEN: Brush = { tool: 'pen', color: 'ink', width: 4 };

/** A horizontal line from x = 0 to x = 100. */
export function createTestStroke(
  id: string,
  y = 0,
  brush: Partial<Brush> = {},
) {
  return createStroke(id, { ...PEN, ...brush }, [
    { x: 0, y },
    { x: 100, y },
  ]);
}
