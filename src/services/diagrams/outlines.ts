import { getCenter, type Frame } from '../../models/geometry';
import type { ShapeKind } from '../../models/objectTypes/diagram';

const RECTANGLE_RADIUS = 6;
const MAX_ROUNDED_RADIUS = 24;

export interface Outline extends Frame {
  kind: ShapeKind;
}

/** Every kind but the diamond is a rectangle with elliptical corners of these radii. */
function getCornerRadii({ kind, w, h }: Outline): { rx: number; ry: number } {
  'worklet';
  if (kind === 'ellipse') {
    return { rx: w / 2, ry: h / 2 };
  }
  const radius = Math.min(
    kind === 'rounded' ? MAX_ROUNDED_RADIUS : RECTANGLE_RADIUS,
    w / 2,
    h / 2,
  );
  return { rx: radius, ry: radius };
}

/** Returns SVG path data. */
export function getOutlinePath(outline: Outline): string {
  'worklet';
  const { x, y } = outline;
  const right = x + outline.w;
  const bottom = y + outline.h;
  if (outline.kind === 'diamond') {
    const center = getCenter(outline);
    return `M${center.x} ${y}L${right} ${center.y}L${center.x} ${bottom}L${x} ${center.y}Z`;
  }
  const { rx, ry } = getCornerRadii(outline);
  const arc = `A${rx} ${ry} 0 0 1`;
  return [
    `M${x + rx} ${y}`,
    `H${right - rx}${arc} ${right} ${y + ry}`,
    `V${bottom - ry}${arc} ${right - rx} ${bottom}`,
    `H${x + rx}${arc} ${x} ${bottom - ry}`,
    `V${y + ry}${arc} ${x + rx} ${y}Z`,
  ].join('');
}

/** Returns the distance from the horizontal centre line to the outline at `x`. */
export function getHalfHeightAt(outline: Outline, x: number): number {
  'worklet';
  const { kind, w, h } = outline;
  const sideDistance = Math.max(0, w / 2 - Math.abs(x - getCenter(outline).x));
  if (kind === 'diamond') {
    return (sideDistance * h) / w;
  }
  const { rx, ry } = getCornerRadii(outline);
  const cornerFraction = Math.max(0, 1 - sideDistance / rx);
  return h / 2 - ry + ry * Math.sqrt(1 - cornerFraction ** 2);
}
