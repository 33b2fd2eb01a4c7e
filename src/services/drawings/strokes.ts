import simplify from 'simplify-js';
import { UserFacingError } from '../../models/errors';
import type { Point } from '../../models/geometry';
import { MAX_OBJECT_BYTES } from '../../models/limits';
import type {
  Brush,
  DrawingBody,
  InkTool,
  Stroke,
} from '../../models/objectTypes/drawing';
import { encodePoints, smoothPoints } from './polylines';

/** Screen points by which the stored line may differ from the drawn one. */
const SIMPLIFY_TOLERANCE = 0.3;
/** The remainder is for the title and fields, so that a full drawing can be renamed. */
const MAX_STROKES_BYTES = MAX_OBJECT_BYTES - 20_000;

/** `touchPoints` are canvas coordinates, sampled while the viewport's zoom was `scale`. */
export function createStroke(
  id: string,
  brush: Brush,
  touchPoints: readonly Point[],
  scale: number = 1,
): Stroke {
  const points = simplify(
    [...smoothPoints(touchPoints)],
    SIMPLIFY_TOLERANCE / scale,
    true,
  );
  return { id, ...brush, points: encodePoints(points) };
}

/** Throws `UserFacingError` when the drawing would be too large to store. */
export function addStroke(body: DrawingBody, stroke: Stroke): DrawingBody {
  const strokes = [...body.strokes, stroke];
  // Strokes are ASCII, so a character is a byte.
  const byteCount = JSON.stringify(strokes).length;
  if (byteCount > MAX_STROKES_BYTES) {
    throw new UserFacingError(
      `Drawing is too large: byteCount=${byteCount}, limit=${MAX_STROKES_BYTES}`,
      'drawing.full',
    );
  }
  return { strokes };
}

export function removeStrokes(
  body: DrawingBody,
  strokeIds: ReadonlySet<string>,
): DrawingBody {
  const strokes = body.strokes.filter(({ id }) => !strokeIds.has(id));
  return strokes.length === body.strokes.length ? body : { strokes };
}

export function filterByTool(
  strokes: readonly Stroke[],
  tool: InkTool,
): Stroke[] {
  return strokes.filter(stroke => stroke.tool === tool);
}

/** A pen draws above all earlier strokes. A highlighter draws below them, so it never dims the ink. */
export function sortInPaintOrder(strokes: readonly Stroke[]): Stroke[] {
  return [
    ...filterByTool(strokes, 'highlighter').reverse(),
    ...filterByTool(strokes, 'pen'),
  ];
}
