import {
  advanceFrame,
  createFrame,
  getEasingFactor,
} from '../../../src/components/drag/dragFrame';
import type {
  DragFrame,
  GestureState,
} from '../../../src/components/drag/types';
import { listLayout } from '../../support/dragLayouts';

const initialFrame = createFrame(listLayout.source, listLayout.originInArea);

function advanceListFrame(
  frame: DragFrame,
  phase: GestureState['phase'],
  easingFactor: number,
  page = 0,
) {
  const gesture = { phase, translation: { x: 0, y: 80 } };
  return advanceFrame(frame, listLayout, gesture, { page }, easingFactor);
}

const liftedFrame = advanceListFrame(initialFrame, 'dragging', 1);

test('keeps the item under the pointer while its area scrolls', () => {
  const frame = advanceListFrame(liftedFrame, 'dragging', 0.25, 30);

  expect(frame.origin).toEqual({ x: 0, y: 110 });
});

test('opens the target gap by as much as the source gap closes', () => {
  const frame = advanceListFrame(initialFrame, 'dragging', 0.25);

  expect(frame.gaps).toEqual([
    { zoneId: 'rows', index: 0, fraction: 0.75 },
    { zoneId: 'rows', index: 1, fraction: 0.25 },
  ]);
});

test('eases a released item towards its target', () => {
  const frame = advanceListFrame(liftedFrame, 'released', 0.5);

  expect(frame).toMatchObject({ origin: { y: 90 }, isFinished: false });
});

test('finishes when a released item reaches its target', () => {
  const frame = advanceListFrame(liftedFrame, 'released', 1);

  expect(frame).toMatchObject({ origin: { y: 100 }, isFinished: true });
});

test('keeps the drop target when the page scrolls after the release', () => {
  const releasedFrame = advanceListFrame(liftedFrame, 'released', 0.5);

  const frame = advanceListFrame(releasedFrame, 'released', 0.5, 250);

  expect(frame.dropTarget).toEqual({ zoneId: 'rows', index: 1 });
});

test('returns the item to its source when the gesture is canceled', () => {
  const frame = advanceListFrame(liftedFrame, 'canceled', 1);

  expect(frame).toMatchObject({ origin: { y: 0 }, dropTarget: { index: 0 } });
});

test('completes each transition in one frame under reduced motion', () => {
  expect(getEasingFactor(16, true)).toBe(1);
});
