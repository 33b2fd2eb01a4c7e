import {
  clampNumber,
  getCenter,
  type Frame,
  type Point,
  type Size,
} from '../../models/geometry';

/** screen = canvas * scale + (x, y). Screen coordinates start at the viewport's top left corner. */
export interface ViewportTransform extends Point {
  scale: number;
}

export interface ScaleRange {
  min: number;
  max: number;
}

export const IDENTITY_TRANSFORM: ViewportTransform = { x: 0, y: 0, scale: 1 };

export function convertToCanvas(
  point: Point,
  { x, y, scale }: ViewportTransform,
): Point {
  'worklet';
  return { x: (point.x - x) / scale, y: (point.y - y) / scale };
}

export function convertFrameToScreen(
  frame: Frame,
  { x, y, scale }: ViewportTransform,
): Frame {
  'worklet';
  return {
    x: frame.x * scale + x,
    y: frame.y * scale + y,
    w: frame.w * scale,
    h: frame.h * scale,
  };
}

/** Returns the transform that shows `canvasPoint` at `screenPoint`. */
export function alignPoints(
  canvasPoint: Point,
  screenPoint: Point,
  scale: number,
): ViewportTransform {
  'worklet';
  return {
    x: screenPoint.x - canvasPoint.x * scale,
    y: screenPoint.y - canvasPoint.y * scale,
    scale,
  };
}

export function centerOnPoint(
  canvasPoint: Point,
  size: Size,
  scale: number,
): ViewportTransform {
  return alignPoints(canvasPoint, { x: size.w / 2, y: size.h / 2 }, scale);
}

/** Centres `bounds` with at least `padding` screen points around it. The scale is between `minScale` and 1. */
export function fitBounds(
  bounds: Frame,
  size: Size,
  padding: number,
  minScale: number = 0,
): ViewportTransform {
  const scale = Math.min(
    Math.max(size.w - 2 * padding, 1) / bounds.w,
    Math.max(size.h - 2 * padding, 1) / bounds.h,
  );
  return centerOnPoint(
    getCenter(bounds),
    size,
    clampNumber(scale, minScale, 1),
  );
}

/** Pans by the shortest distance that shows `frame`, or its top left part when it is too large. */
export function panToFrame(
  transform: ViewportTransform,
  frame: Frame,
  size: Size,
  padding: number,
): ViewportTransform {
  const { x, y, w, h } = convertFrameToScreen(frame, transform);
  return {
    x: transform.x + Math.max(Math.min(x, size.w - padding - w), padding) - x,
    y: transform.y + Math.max(Math.min(y, size.h - padding - h), padding) - y,
    scale: transform.scale,
  };
}
