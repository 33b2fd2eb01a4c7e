import { advanceScrollOffsets } from '../../../src/components/drag/autoScroll';
import {
  boardLayout,
  boardOffsets,
  listLayout,
} from '../../support/dragLayouts';

const contentLengths = {
  page: 2000,
  board: 320,
  todo: 100,
  doing: 700,
  done: 0,
};

test.each([
  ['does not scroll away from the edges', 100, 100, 100],
  ['scrolls at half speed halfway to the bottom edge', 248, 100, 106],
  ['scrolls at full speed beyond the bottom edge', 600, 100, 112],
  ['scrolls back at the top edge', -120, 100, 88],
  ['stops once the end of the list is in view', 280, 260, 264],
  ['stops once the start of the list is in view', -120, 40, 36],
  ['keeps an offset that is already past the list', 280, 300, 300],
])('%s', (_name, y, page, expectedOffset) => {
  const state = { offsets: { page }, contentLengths };

  const offsets = advanceScrollOffsets(listLayout, { x: 0, y }, state, 16);

  expect(offsets).toEqual({ page: expectedOffset });
});

test('does not scroll when an item is lifted at an edge', () => {
  const layout = { ...listLayout, pointer: { x: 150, y: 390 } };
  const state = { offsets: { page: 0 }, contentLengths };

  const offsets = advanceScrollOffsets(layout, { x: 0, y: 2 }, state, 16);

  expect(offsets).toEqual({ page: 0 });
});

test('scrolls the board and only the nearest column at a corner', () => {
  const state = { offsets: boardOffsets, contentLengths };

  const offsets = advanceScrollOffsets(
    boardLayout,
    { x: 154, y: 350 },
    state,
    16,
  );

  expect(offsets).toEqual({ board: 6, todo: 0, doing: 12, done: 0 });
});

test('stops at the end of the content', () => {
  const state = { offsets: { ...boardOffsets, doing: 295 }, contentLengths };

  const offsets = advanceScrollOffsets(
    boardLayout,
    { x: 80, y: 350 },
    state,
    16,
  );

  expect(offsets.doing).toBe(300);
});

test('does not scroll content that fits its viewport', () => {
  const state = { offsets: boardOffsets, contentLengths };

  const offsets = advanceScrollOffsets(
    boardLayout,
    { x: 0, y: 350 },
    state,
    16,
  );

  expect(offsets.todo).toBe(0);
});
