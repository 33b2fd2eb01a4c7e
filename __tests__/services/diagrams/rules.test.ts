import {
  diagramType,
  listConnectors,
  SHAPE_KINDS,
} from '../../../src/models/objectTypes/diagram';
import {
  addEdge,
  createEdge,
  removeEdge,
  reverseEdge,
} from '../../../src/services/diagrams/edges';
import { findElementIdAt } from '../../../src/services/diagrams/hitTesting';
import {
  addShape,
  createShape,
  duplicateShape,
  listShapeIds,
  removeShape,
  ShapeNotFoundError,
  styleShape,
  updateShape,
} from '../../../src/services/diagrams/shapes';
import { createTestContext } from '../../support/createTestContext';
import { buildShape, PLAN_BODY } from '../../support/diagrams';

describe('shapes', () => {
  test.each(SHAPE_KINDS)('a new %s shape passes the body schema', kind => {
    const body = addShape(PLAN_BODY, createShape('new', kind, { x: 3, y: 3 }));

    expect(diagramType.bodySchema.safeParse(body).success).toBe(true);
  });

  test('a new shape snaps to the grid', () => {
    expect(createShape('new', 'rectangle', { x: 101, y: 99 })).toMatchObject({
      x: 32,
      y: 72,
    });
  });

  test('a shape added on top of another goes below it', () => {
    const body = addShape(PLAN_BODY, buildShape('new', 0, 0));

    expect(body.shapes[3]).toMatchObject({ x: 0, y: 88 });
  });

  test('an added shape skips a gap that is too small for it', () => {
    const body = addShape(PLAN_BODY, buildShape('new', 0, 0, { h: 96 }));

    expect(body.shapes[3]).toMatchObject({ x: 0, y: 248 });
  });

  test('an edit keeps the ids and their order', () => {
    const body = updateShape(PLAN_BODY, 'Draft', { x: 80, text: 'Sketch' });

    expect(listShapeIds(body)).toEqual(['Draft', 'Review', 'Archive']);
  });

  test('a copy of the diagram keeps the shape ids', async () => {
    const context = await createTestContext();
    const { id } = await context.createObject('diagram', 'Plan', {
      body: PLAN_BODY,
    });

    const copy = await context.objectTransferService.duplicateObject(
      id,
      'Copy',
    );

    expect(copy.body).toEqual(PLAN_BODY);
  });

  test('styling changes only the given properties', () => {
    const body = styleShape(PLAN_BODY, 'Review', { fill: 'emerald' });

    expect(body.shapes[1].style).toEqual({
      fill: 'emerald',
      border: 'solid',
      textSize: 'medium',
    });
  });

  test('styling an unknown shape throws', () => {
    expect(() => styleShape(PLAN_BODY, 'missing', { fill: 'blue' })).toThrow(
      ShapeNotFoundError,
    );
  });

  test('a duplicate is offset from its original', () => {
    const body = duplicateShape(PLAN_BODY, 'Draft', 'copy');

    expect(body.shapes[3]).toMatchObject({
      id: 'copy',
      x: 16,
      y: 16,
      text: 'Draft',
    });
  });

  test.each(['Draft', 'Review'])(
    'removing %s removes its connector',
    shapeId => {
      expect(removeShape(PLAN_BODY, shapeId).edges).toEqual([]);
    },
  );
});

describe('edges', () => {
  test.each([
    ['Review', 'Archive', 2],
    ['Review', 'Draft', 2],
    ['Draft', 'Review', 1],
    ['Draft', 'Draft', 1],
  ])('connecting %s to %s gives %i edges', (fromId, toId, expectedCount) => {
    expect(
      addEdge(PLAN_BODY, createEdge('new', fromId, toId)).edges,
    ).toHaveLength(expectedCount);
  });

  test('reversing swaps the ends', () => {
    expect(reverseEdge(PLAN_BODY, PLAN_BODY.edges[0]).edges).toMatchObject([
      { fromId: 'Review', toId: 'Draft' },
    ]);
  });

  test('an edge with an opposite is not reversed', () => {
    const body = addEdge(PLAN_BODY, createEdge('back', 'Review', 'Draft'));

    expect(reverseEdge(body, body.edges[0])).toBe(body);
  });

  test('removing an edge keeps its shapes', () => {
    expect(removeEdge(PLAN_BODY, 'edge')).toEqual({
      shapes: PLAN_BODY.shapes,
      edges: [],
    });
  });

  test('an edge whose shape is missing is not listed', () => {
    expect(
      listConnectors({ ...PLAN_BODY, shapes: PLAN_BODY.shapes.slice(1) }),
    ).toEqual([]);
  });
});

test.each([
  [{ x: 10, y: 10 }, 1, 'Draft'],
  [{ x: 48, y: 40 }, 1, 'Draft'],
  [{ x: 68, y: 70 }, 1, 'edge'],
  [{ x: 68, y: 70 }, 2, null],
  [{ x: 76, y: 104 }, 1, 'edge'],
  [{ x: 200, y: 20 }, 1, null],
])('a tap at %j and scale %d selects %s', (point, scale, expectedId) => {
  expect(findElementIdAt(PLAN_BODY, point, scale)).toBe(expectedId);
});

test('the search text has the shapes and the labels', () => {
  expect(diagramType.getSearchText(PLAN_BODY)).toBe(
    'Draft\nReview\nArchive\nSend',
  );
});

test('the Markdown lists the shapes and the connectors', () => {
  expect(diagramType.convertToMarkdown(PLAN_BODY)).toBe(
    '- Draft\n- Review\n- Archive\n- Draft → Review: Send',
  );
});
