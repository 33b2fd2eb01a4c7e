import {
  clampNumber,
  getDistance,
  interpolatePoints,
  type Point,
} from '../../models/geometry';
import {
  alignPoints,
  convertToCanvas,
  type ScaleRange,
  type ViewportTransform,
} from './transform';

/** Screen points that a finger may move during a tap. */
const TAP_TOLERANCE = 6;

/** Handles one-finger drags. The functions are worklets, and receive canvas coordinates. */
export interface ViewportTool {
  /** Starts on contact, as a pen does. By default the finger must move first. */
  startsOnTouch?: boolean;
  /** Receives the point of contact. Returning false makes the drag pan the viewport. */
  onStart: (point: Point) => boolean;
  onMove: (point: Point) => void;
  /** `isCanceled` is true when a second finger or the system interrupts the drag. */
  onEnd: (isCanceled: boolean) => void;
}

export interface Pointer extends Point {
  id: number;
}

export interface TouchState {
  /** A `pending` touch is a tap unless it moves. */
  phase: 'idle' | 'pending' | 'tool' | 'navigating';
  /** In screen coordinates. While `pending`, this is the point of contact. */
  pointers: Pointer[];
}

export const IDLE_TOUCH_STATE: TouchState = { phase: 'idle', pointers: [] };

/** Keeps the canvas points under the first two of `previousPointers` under the same fingers. */
export function followPointers(
  transform: ViewportTransform,
  previousPointers: readonly Pointer[],
  pointers: readonly Pointer[],
  scaleRange: ScaleRange,
): ViewportTransform {
  'worklet';
  const previousPair = [
    previousPointers[0],
    previousPointers[1] ?? previousPointers[0],
  ];
  const pair = previousPair.map(
    previous => pointers.find(({ id }) => id === previous.id) ?? previous,
  );
  const previousSpan = getDistance(previousPair[0], previousPair[1]);
  const scale =
    previousSpan === 0
      ? transform.scale
      : clampNumber(
          (transform.scale * getDistance(pair[0], pair[1])) / previousSpan,
          scaleRange.min,
          scaleRange.max,
        );
  const previousFocus = interpolatePoints(
    previousPair[0],
    previousPair[1],
    0.5,
  );
  return alignPoints(
    convertToCanvas(previousFocus, transform),
    interpolatePoints(pair[0], pair[1], 0.5),
    scale,
  );
}

export function trackTouchDown(
  state: TouchState,
  pointers: Pointer[],
  transform: ViewportTransform,
  tool?: ViewportTool,
): TouchState {
  'worklet';
  if (state.phase === 'tool') {
    tool?.onEnd(true);
  }
  if (pointers.length > 1) {
    return { phase: 'navigating', pointers };
  }
  const isToolStarted =
    tool?.startsOnTouch &&
    tool.onStart(convertToCanvas(pointers[0], transform));
  return { phase: isToolStarted ? 'tool' : 'pending', pointers };
}

export function trackTouchMove(
  state: TouchState,
  pointers: Pointer[],
  transform: ViewportTransform,
  tool?: ViewportTool,
): TouchState {
  'worklet';
  let { phase } = state;
  if (phase === 'pending') {
    const contact = state.pointers[0];
    if (getDistance(contact, pointers[0]) < TAP_TOLERANCE) {
      return state;
    }
    phase = tool?.onStart(convertToCanvas(contact, transform))
      ? 'tool'
      : 'navigating';
  }
  if (phase === 'tool') {
    tool?.onMove(convertToCanvas(pointers[0], transform));
  }
  return { phase, pointers };
}
