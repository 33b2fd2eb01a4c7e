import type { Shape } from '../../../src/models/objectTypes/diagram';
import { getConnectorPaths } from '../../../src/services/diagrams/connectorPaths';
import { createEdge } from '../../../src/services/diagrams/edges';
import { layOutConnectors } from '../../../src/services/diagrams/layOutConnectors';
import { getHalfHeightAt } from '../../../src/services/diagrams/outlines';
import {
  getLabelCenter,
  routeConnector,
} from '../../../src/services/diagrams/routing';
import { buildShape } from '../../support/diagrams';

const source = buildShape('source', 0, 0);

function connectTo(x: number, y: number, ...otherShapes: Shape[]) {
  const shapes = [source, buildShape('target', x, y), ...otherShapes];
  return layOutConnectors({
    shapes,
    edges: [createEdge('edge', 'source', 'target')],
  })[0];
}

function formatRoute(connector: Parameters<typeof routeConnector>[0]) {
  return routeConnector(connector)
    .map(({ x, y }) => `${x},${y}`)
    .join(' ');
}

test.each([
  [0, 160, '48,48 48,160'],
  [8, 160, '48,48 48,160'],
  [0, -160, '48,0 48,-112'],
  [200, 0, '96,24 200,24'],
  [-200, 0, '0,24 -104,24'],
  [200, 160, '96,24 248,24 248,160'],
  [40, 160, '48,48 48,104 88,104 88,160'],
  [200, 24, '96,24 148,24 148,48 200,48'],
])('a connector to a shape at %i,%i runs along %s', (x, y, expectedRoute) => {
  expect(formatRoute(connectTo(x, y))).toBe(expectedRoute);
});

test('a connector avoids a shape on its preferred route', () => {
  const connector = connectTo(200, 160, buildShape('obstacle', 200, 0));

  expect(formatRoute(connector)).toBe('48,48 48,104 248,104 248,160');
});

test('opposite connectors run side by side', () => {
  const connectors = layOutConnectors({
    shapes: [source, buildShape('target', 0, 160)],
    edges: [
      createEdge('down', 'source', 'target'),
      createEdge('up', 'target', 'source'),
    ],
  });

  expect(connectors.map(formatRoute)).toEqual(['56,48 56,160', '40,160 40,48']);
});

test.each([
  ['rectangle', 50],
  ['ellipse', 40],
  ['diamond', 20],
] as const)(
  'an off-centre connector meets the outline of a %s',
  (kind, expectedHalfHeight) => {
    expect(
      getHalfHeightAt({ kind, x: 0, y: 0, w: 100, h: 100 }, 80),
    ).toBeCloseTo(expectedHalfHeight);
  },
);

test('a label is halfway along the route', () => {
  expect(getLabelCenter(connectTo(200, 160))).toEqual({ x: 240, y: 24 });
});

test.each([
  ['none', { line: 'M0 0L0 72', arrowheads: '' }],
  ['end', { line: 'M0 0L0 63', arrowheads: 'M0 72L4.5 63L-4.5 63Z' }],
  [
    'both',
    {
      line: 'M0 9L0 63',
      arrowheads: 'M0 0L-4.5 9L4.5 9ZM0 72L4.5 63L-4.5 63Z',
    },
  ],
] as const)('draws the arrowheads for "%s"', (arrowheads, expectedPaths) => {
  expect(
    getConnectorPaths(
      [
        { x: 0, y: 0 },
        { x: 0, y: 72 },
      ],
      arrowheads,
    ),
  ).toEqual(expectedPaths);
});

test('shapes that touch have a valid path of zero length', () => {
  expect(getConnectorPaths(routeConnector(connectTo(0, 48)), 'end').line).toBe(
    'M48 48L48 48',
  );
});
