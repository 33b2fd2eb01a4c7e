import { createHandwriting } from '../../../dev/sampleData/handwriting';
import {
  drawingType,
  type DrawingBody,
} from '../../../src/models/objectTypes/drawing';
import { getCenterLine } from '../../../src/services/drawings/strokeGeometry';
import {
  addStroke,
  createStroke,
  removeStrokes,
  sortInPaintOrder,
} from '../../../src/services/drawings/strokes';
import { createTestContext } from '../../support/createTestContext';
import { createTestStroke, PEN } from '../../support/createTestStroke';
import { openSession, waitUntilIdle } from '../../support/editingSessions';

/** A body whose one stroke has `characterCount` characters of points. */
function createLargeBody(characterCount: number) {
  return {
    strokes: [
      { ...createTestStroke('large'), points: 'A'.repeat(characterCount) },
    ],
  };
}

test('a straight line is stored as its two ends', () => {
  const points = Array.from({ length: 51 }, (_, index) => ({
    x: index * 2,
    y: -7.5,
  }));

  const stroke = createStroke('a', PEN, points);

  expect(getCenterLine(stroke)).toEqual([
    { x: 0, y: -7.5 },
    { x: 100, y: -7.5 },
  ]);
});

test('a tap is stored as one point, to a tenth of a unit', () => {
  const stroke = createStroke('a', PEN, [{ x: 12.34, y: 56.78 }]);

  expect(getCenterLine(stroke)).toEqual([{ x: 12.3, y: 56.8 }]);
});

test.each([
  [0.25, 2],
  [1, 3],
])('at scale %d, a slight bend keeps %d points', (scale, expectedCount) => {
  const points = [
    { x: 0, y: 0 },
    { x: 50, y: 0.5 },
    { x: 100, y: 0 },
  ];

  const stroke = createStroke('a', PEN, points, scale);

  expect(getCenterLine(stroke)).toHaveLength(expectedCount);
});

test('2,000 handwritten strokes take less than two thirds of the size limit', () => {
  const body = drawingType.bodySchema.parse({
    strokes: createHandwriting(2000),
  });

  expect(JSON.stringify(body).length).toBeLessThan(666_000);
});

test('a stroke past the size limit is rejected with its own message', () => {
  const body = createLargeBody(979_900);

  expect(() => addStroke(body, createTestStroke('a'))).toThrow(
    expect.objectContaining({ messageKey: 'drawing.full' }),
  );
});

test('a full drawing can be stored with the longest title', async () => {
  const { createObject } = await createTestContext();
  const body = addStroke(createLargeBody(979_800), createTestStroke('a'));

  const drawing = await createObject('drawing', '窯'.repeat(500), { body });

  expect(drawing.title).toHaveLength(500);
});

test.each(['', 'A', 'AA_', 'A A', 'é?'])(
  'the schema rejects the points %j',
  points => {
    const body = { strokes: [{ ...createTestStroke('a'), points }] };

    expect(drawingType.bodySchema.safeParse(body).success).toBe(false);
  },
);

test('erasing nothing returns the same body, which makes no undo step', () => {
  const body = { strokes: [createTestStroke('a')] };

  expect(removeStrokes(body, new Set(['b']))).toBe(body);
});

test('highlighter strokes are painted below all earlier strokes', () => {
  const strokes = [
    createTestStroke('pen-1'),
    createTestStroke('highlighter-1', 0, { tool: 'highlighter' }),
    createTestStroke('pen-2'),
    createTestStroke('highlighter-2', 0, { tool: 'highlighter' }),
  ];

  expect(sortInPaintOrder(strokes).map(({ id }) => id)).toEqual([
    'highlighter-2',
    'highlighter-1',
    'pen-1',
    'pen-2',
  ]);
});

test('undo removes the own stroke and keeps one written externally', async () => {
  const context = await createTestContext();
  const { id: objectId } = await context.createObject('drawing', 'Sketch');
  const { session } = await openSession(context, { objectId });
  session.updateBody(body =>
    addStroke(body as DrawingBody, createTestStroke('own')),
  );
  await session.flushDraft();
  await context.objectService.updateObject(objectId, object => ({
    ...object,
    body: addStroke(object.body as DrawingBody, createTestStroke('external')),
  }));
  await waitUntilIdle(session);

  await session.applyUndoStep('undo');
  await session.flushDraft();

  expect(await context.objectService.findObject(objectId)).toMatchObject({
    body: { strokes: [{ id: 'external' }] },
  });
});
