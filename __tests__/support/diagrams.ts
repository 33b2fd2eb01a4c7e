import type { DiagramBody, Shape } from '../../src/models/objectTypes/diagram';
import { createEdge } from '../../src/services/diagrams/edges';

/** A 96 by 48 rectangle whose text is its id. */
export function buildShape(
  id: string,
  x: number,
  y: number,
  overrides: Partial<Shape> = {},
): Shape {
  return {
    id,
    kind: 'rectangle',
    x,
    y,
    w: 96,
    h: 48,
    text: id,
    style: { fill: 'violet', border: 'solid', textSize: 'medium' },
    ...overrides,
  };
}

/** Draft points down to Review. Archive, to the right of Review, has no connector. */
export const PLAN_BODY: DiagramBody = {
  shapes: [
    buildShape('Draft', 0, 0),
    buildShape('Review', 0, 160),
    buildShape('Archive', 200, 160),
  ],
  edges: [{ ...createEdge('edge', 'Draft', 'Review'), label: 'Send' }],
};
