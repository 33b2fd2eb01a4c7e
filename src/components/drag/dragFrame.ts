import { subtractPoints } from '../../models/geometry';
import {
  findDropTarget,
  getCurrentRect,
  getDraggedOrigin,
  getDroppedOrigin,
  isSamePosition,
} from './geometry';
import type {
  DragFrame,
  DragLayout,
  DropPosition,
  Gap,
  GestureState,
  Point,
  ScrollOffsets,
} from './types';

const EASING_TIME_CONSTANT_MS = 45;
const FRACTION_TOLERANCE = 0.02;
const POINT_TOLERANCE = 1;

/** Returns the share of its remaining distance that a value covers in a frame. */
export function getEasingFactor(
  elapsedMs: number,
  isMotionReduced: boolean,
): number {
  'worklet';
  return isMotionReduced
    ? 1
    : 1 - Math.exp(-elapsedMs / EASING_TIME_CONSTANT_MS);
}

function easeValue(
  from: number,
  to: number,
  easingFactor: number,
  tolerance: number,
): number {
  'worklet';
  const value = from + (to - from) * easingFactor;
  return Math.abs(to - value) < tolerance ? to : value;
}

export function getGapFraction(gaps: Gap[], position: DropPosition): number {
  'worklet';
  return gaps.find(gap => isSamePosition(gap, position))?.fraction ?? 0;
}

/**
 * Opens the gap at `target` by as much as the others close. The fractions sum
 * to 1, so a list keeps its height while an item moves within it.
 */
function advanceGaps(
  gaps: Gap[],
  target: DropPosition,
  easingFactor: number,
): Gap[] {
  'worklet';
  if (getGapFraction(gaps, target) === 1) {
    return gaps;
  }
  const closingGaps = gaps
    .map(gap => ({
      ...gap,
      fraction: easeValue(gap.fraction, 0, easingFactor, FRACTION_TOLERANCE),
    }))
    .filter(gap => gap.fraction > 0 && !isSamePosition(gap, target));
  const fraction = closingGaps.reduce((rest, gap) => rest - gap.fraction, 1);
  return [...closingGaps, { ...target, fraction }];
}

export function createFrame(source: DropPosition, origin: Point): DragFrame {
  'worklet';
  const gaps = [{ ...source, fraction: 1 }];
  return { origin, lift: 0, gaps, dropTarget: null, isFinished: false };
}

export function advanceFrame(
  frame: DragFrame,
  layout: DragLayout,
  gesture: Pick<GestureState, 'phase' | 'translation'>,
  offsets: ScrollOffsets,
  easingFactor: number,
): DragFrame {
  'worklet';
  const { phase, translation } = gesture;
  const area = getCurrentRect(layout.area, offsets);

  if (phase === 'dragging') {
    const target = findDropTarget(layout, translation, offsets);
    const pageOrigin = getDraggedOrigin(layout, translation, offsets);
    return {
      origin: subtractPoints(pageOrigin, area),
      lift: easeValue(frame.lift, 1, easingFactor, FRACTION_TOLERANCE),
      gaps: advanceGaps(frame.gaps, target, easingFactor),
      dropTarget: null,
      isFinished: false,
    };
  }

  const dropTarget =
    phase === 'canceled'
      ? layout.source
      : frame.dropTarget ?? findDropTarget(layout, translation, offsets);
  const end = subtractPoints(
    getDroppedOrigin(layout, dropTarget, offsets),
    area,
  );
  const x = easeValue(frame.origin.x, end.x, easingFactor, POINT_TOLERANCE);
  const y = easeValue(frame.origin.y, end.y, easingFactor, POINT_TOLERANCE);
  const lift = easeValue(frame.lift, 0, easingFactor, FRACTION_TOLERANCE);
  const gaps = advanceGaps(frame.gaps, dropTarget, easingFactor);
  const isFinished =
    x === end.x && y === end.y && lift === 0 && gaps.length === 1;
  return { origin: { x, y }, lift, gaps, dropTarget, isFinished };
}
