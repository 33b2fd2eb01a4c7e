import type { ViewportTransform } from './transform';
import { clampNumber, type Size } from '../../models/geometry';

function confineOffset(offset: number, freeLength: number): number {
  'worklet';
  return freeLength >= 0 ? freeLength / 2 : clampNumber(offset, freeLength, 0);
}

/** On each axis, centres content that is smaller than the view, and keeps larger content covering it. */
export function confineTransform(
  { x, y, scale }: ViewportTransform,
  contentSize: Size,
  viewSize: Size,
): ViewportTransform {
  'worklet';
  return {
    x: confineOffset(x, viewSize.w - contentSize.w * scale),
    y: confineOffset(y, viewSize.h - contentSize.h * scale),
    scale,
  };
}
