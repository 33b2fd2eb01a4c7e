import { UserFacingError } from '../../models/errors';
import {
  centerFrame,
  expandFrame,
  intersectsFrame,
  snapToGrid,
  type Point,
  type Size,
} from '../../models/geometry';
import type {
  DiagramBody,
  Shape,
  ShapeKind,
  ShapeStyle,
} from '../../models/objectTypes/diagram';

export const GRID_SIZE = 8;
export const MIN_SHAPE_SIZE: Size = { w: 32, h: 32 };

/** The space between a new shape and the shape above it. It fits a connector. */
const SHAPE_GAP = 40;
const DUPLICATE_OFFSET = 2 * GRID_SIZE;

// Widths are even multiples of the grid, so that shapes of any kind can share a centre line.
const DEFAULT_SIZES: Record<ShapeKind, Size> = {
  rectangle: { w: 144, h: 56 },
  rounded: { w: 112, h: 40 },
  ellipse: { w: 128, h: 80 },
  diamond: { w: 144, h: 96 },
  text: { w: 144, h: 40 },
};

export class ShapeNotFoundError extends UserFacingError {
  constructor(shapeId: string) {
    super(`Shape not found: shapeId=${shapeId}`, 'diagram.shapeNotFound');
  }
}

export function createShape(id: string, kind: ShapeKind, center: Point): Shape {
  const { x, y, w, h } = centerFrame(DEFAULT_SIZES[kind], center);
  const style: ShapeStyle =
    kind === 'text'
      ? { fill: 'none', border: 'none', textSize: 'medium' }
      : { fill: 'violet', border: 'solid', textSize: 'medium' };
  return {
    id,
    kind,
    x: snapToGrid(x, GRID_SIZE),
    y: snapToGrid(y, GRID_SIZE),
    w,
    h,
    text: '',
    style,
  };
}

/** A shape keeps its id through every edit, and in copies of the diagram. */
export function listShapeIds(body: DiagramBody): string[] {
  return body.shapes.map(({ id }) => id);
}

export function findShape(
  body: DiagramBody,
  shapeId: string | null,
): Shape | undefined {
  return body.shapes.find(({ id }) => id === shapeId);
}

/** Adds `shape`, moved down to the first position where it is clear of the others. */
export function addShape(body: DiagramBody, shape: Shape): DiagramBody {
  const newShape = { ...shape };
  for (const other of [...body.shapes].sort((a, b) => a.y - b.y)) {
    if (intersectsFrame(expandFrame(newShape, GRID_SIZE), other)) {
      newShape.y = snapToGrid(other.y + other.h + SHAPE_GAP, GRID_SIZE);
    }
  }
  return { ...body, shapes: [...body.shapes, newShape] };
}

export function updateShape(
  body: DiagramBody,
  shapeId: string,
  changes: Partial<Omit<Shape, 'id'>>,
): DiagramBody {
  return {
    ...body,
    shapes: body.shapes.map(shape =>
      shape.id === shapeId ? { ...shape, ...changes } : shape,
    ),
  };
}

function getShape(body: DiagramBody, shapeId: string): Shape {
  const shape = findShape(body, shapeId);
  if (shape === undefined) {
    throw new ShapeNotFoundError(shapeId);
  }
  return shape;
}

/** Throws `ShapeNotFoundError`. */
export function styleShape(
  body: DiagramBody,
  shapeId: string,
  changes: Partial<ShapeStyle>,
): DiagramBody {
  const { style } = getShape(body, shapeId);
  return updateShape(body, shapeId, { style: { ...style, ...changes } });
}

/** The copy has no connectors. Throws `ShapeNotFoundError`. */
export function duplicateShape(
  body: DiagramBody,
  shapeId: string,
  copyId: string,
): DiagramBody {
  const shape = getShape(body, shapeId);
  const copy = {
    ...shape,
    id: copyId,
    x: shape.x + DUPLICATE_OFFSET,
    y: shape.y + DUPLICATE_OFFSET,
  };
  return { ...body, shapes: [...body.shapes, copy] };
}

export function removeShape(body: DiagramBody, shapeId: string): DiagramBody {
  return {
    shapes: body.shapes.filter(({ id }) => id !== shapeId),
    edges: body.edges.filter(
      ({ fromId, toId }) => fromId !== shapeId && toId !== shapeId,
    ),
  };
}
