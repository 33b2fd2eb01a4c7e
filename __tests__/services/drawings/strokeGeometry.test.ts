import { getDistance } from '../../../src/models/geometry';
import { getPenOutline } from '../../../src/services/drawings/penOutline';
import {
  cutCorners,
  formatPathData,
} from '../../../src/services/drawings/polylines';
import {
  getDrawingBounds,
  listTouchedStrokes,
} from '../../../src/services/drawings/strokeGeometry';
import { createStroke } from '../../../src/services/drawings/strokes';
import { createTestStroke, PEN } from '../../support/createTestStroke';

const ORIGIN = { x: 0, y: 0 };

test('the bounds include the width of the strokes', () => {
  const strokes = [createTestStroke('a', -50), createTestStroke('b', 50)];

  expect(getDrawingBounds(strokes)).toEqual({ x: -2, y: -52, w: 104, h: 104 });
});

test.each([
  ['a fast move across the line', { x: 50, y: -300 }, { x: 50, y: 300 }, 1],
  ['a tap on the edge of the ink', { x: 50, y: 12 }, { x: 50, y: 12 }, 1],
  ['a move beside the line', { x: 0, y: 13 }, { x: 100, y: 13 }, 0],
])('the eraser tests %s', (_name, start, end, expectedCount) => {
  expect(
    listTouchedStrokes([createTestStroke('a')], start, end, 10),
  ).toHaveLength(expectedCount);
});

test('the eraser misses a stroke whose bounds alone contain it', () => {
  const diagonal = createStroke('a', PEN, [ORIGIN, { x: 100, y: 100 }]);
  const point = { x: 90, y: 10 };

  expect(listTouchedStrokes([diagonal], point, point, 10)).toEqual([]);
});

test('the eraser finds a dot', () => {
  const dot = createStroke('a', PEN, [{ x: 5, y: 5 }]);

  expect(listTouchedStrokes([dot], ORIGIN, ORIGIN, 10)).toEqual([dot]);
});

test('a sharp corner is cut by no more than the allowed deviation', () => {
  const corner = [ORIGIN, { x: 100, y: 0 }, { x: 100, y: 100 }];

  const points = cutCorners(corner, Math.SQRT1_2);

  expect(points.slice(2, 4)).toEqual([
    { x: expect.closeTo(99), y: 0 },
    { x: 100, y: expect.closeTo(1) },
  ]);
});

test('the path of a single point has a segment', () => {
  expect(formatPathData([{ x: 1, y: 2 }])).toBe('M1.00 2.00L1.00 2.00');
});

test('the outline of a straight line reaches the full width', () => {
  const outline = getPenOutline(createTestStroke('a'));

  expect(Math.max(...outline.map(({ y }) => y))).toBeCloseTo(2);
});

test.each([
  ['one point', [ORIGIN]],
  ['two equal points', [ORIGIN, ORIGIN]],
])('the outline of %s is a dot of the full width', (_name, points) => {
  const outline = getPenOutline(createStroke('a', PEN, points));

  const radii = outline.map(point => Math.round(getDistance(point, ORIGIN)));
  expect(new Set(radii)).toEqual(new Set([2]));
});
