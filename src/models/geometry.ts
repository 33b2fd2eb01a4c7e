// A worklet captures the functions that it calls when it is defined, so callees
// precede their callers.

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  w: number;
  h: number;
}

/** A rectangle. `x` and `y` are its top left corner. */
export interface Frame extends Point, Size {}

export function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function addPoints(a: Point, b: Point): Point {
  'worklet';
  return { x: a.x + b.x, y: a.y + b.y };
}

export function subtractPoints(a: Point, b: Point): Point {
  'worklet';
  return { x: a.x - b.x, y: a.y - b.y };
}

export function getDistance(a: Point, b: Point): number {
  'worklet';
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** `fraction` is 0 at `start` and 1 at `end`. */
export function interpolatePoints(
  start: Point,
  end: Point,
  fraction: number,
): Point {
  'worklet';
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
  };
}

export function getDistanceToSegment(
  point: Point,
  start: Point,
  end: Point,
): number {
  'worklet';
  const segment = subtractPoints(end, start);
  const offset = subtractPoints(point, start);
  const squaredLength = segment.x ** 2 + segment.y ** 2;
  const fraction =
    squaredLength === 0
      ? 0
      : (offset.x * segment.x + offset.y * segment.y) / squaredLength;
  return getDistance(
    point,
    interpolatePoints(start, end, clampNumber(fraction, 0, 1)),
  );
}

export function snapToGrid(value: number, gridSize: number): number {
  'worklet';
  // Unlike Math.round, this never returns -0, which JSON does not preserve.
  return Math.floor(value / gridSize + 0.5) * gridSize;
}

export function getCenter(frame: Frame): Point {
  'worklet';
  return { x: frame.x + frame.w / 2, y: frame.y + frame.h / 2 };
}

export function centerFrame({ w, h }: Size, center: Point): Frame {
  'worklet';
  return { x: center.x - w / 2, y: center.y - h / 2, w, h };
}

export function expandFrame({ x, y, w, h }: Frame, margin: number): Frame {
  'worklet';
  return { x: x - margin, y: y - margin, w: w + 2 * margin, h: h + 2 * margin };
}

export function containsPoint(frame: Frame, { x, y }: Point): boolean {
  'worklet';
  return (
    x >= frame.x &&
    x <= frame.x + frame.w &&
    y >= frame.y &&
    y <= frame.y + frame.h
  );
}

export function intersectsFrame(a: Frame, b: Frame): boolean {
  'worklet';
  return (
    a.x < b.x + b.w && b.x < a.x + a.w && a.y < b.y + b.h && b.y < a.y + a.h
  );
}

/** Returns the topmost match. Later elements of `frames` are on top. */
export function findFrameAt<Item extends Frame>(
  frames: readonly Item[],
  point: Point,
): Item | undefined {
  'worklet';
  return frames.filter(frame => containsPoint(frame, point)).pop();
}

export function mergeFrames(a: Frame, b: Frame): Frame {
  'worklet';
  const x = Math.min(a.x, b.x);
  const y = Math.min(a.y, b.y);
  return {
    x,
    y,
    w: Math.max(a.x + a.w, b.x + b.w) - x,
    h: Math.max(a.y + a.h, b.y + b.h) - y,
  };
}

/** Returns the smallest frame that contains all `frames`, or null when there are none. */
export function getBounds(frames: readonly Frame[]): Frame | null {
  return frames.length === 0 ? null : frames.reduce(mergeFrames, frames[0]);
}
