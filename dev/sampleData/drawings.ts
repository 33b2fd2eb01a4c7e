import { splitIntoChunks } from '../../src/models/arrays';
import { interpolatePoints, type Point } from '../../src/models/geometry';
import type { Brush, InkColor } from '../../src/models/objectTypes/drawing';
import { createStroke } from '../../src/services/drawings/strokes';
import type { SampleWriter } from './SampleWriter';

const SAMPLE_COUNT = 24;

function samplePoints(getPoint: (fraction: number) => Point): Point[] {
  return Array.from({ length: SAMPLE_COUNT + 1 }, (_, index) =>
    getPoint(index / SAMPLE_COUNT),
  );
}

function convertToPoints(coordinates: number[]): Point[] {
  return splitIntoChunks(coordinates, 2).map(([x, y]) => ({ x, y }));
}

function createLine(...coordinates: number[]): Point[] {
  const corners = convertToPoints(coordinates);
  return corners
    .slice(1)
    .flatMap((end, index) =>
      samplePoints(fraction =>
        interpolatePoints(corners[index], end, fraction),
      ),
    );
}

function evaluateBezier(controlPoints: Point[], fraction: number): Point {
  const points = controlPoints
    .slice(1)
    .map((point, index) =>
      interpolatePoints(controlPoints[index], point, fraction),
    );
  return points.length === 1 ? points[0] : evaluateBezier(points, fraction);
}

function createCurve(...coordinates: number[]): Point[] {
  return samplePoints(fraction =>
    evaluateBezier(convertToPoints(coordinates), fraction),
  );
}

function createCircle(x: number, y: number, radius: number): Point[] {
  return samplePoints(fraction => ({
    x: x + radius * Math.sin(2 * Math.PI * fraction),
    y: y - radius * Math.cos(2 * Math.PI * fraction),
  }));
}

function createPen(color: InkColor): Brush {
  return { tool: 'pen', color, width: 3 };
}

const VASE = [
  createCurve(84, 40, 104, 44, 122, 38),
  createCurve(84, 40, 118, 84, 24, 96, 88, 154),
  createCurve(122, 38, 100, 84, 188, 96, 131, 153),
  createCurve(88, 154, 110, 158, 131, 153),
];
const GLAZE = [
  createCurve(72, 106, 84, 88, 92, 140, 108, 66, 124, 140, 134, 90, 146, 107),
  createCurve(76, 124, 108, 133, 143, 122),
];
const STAMP = [
  createCircle(276, 100, 58),
  createLine(261, 71, 259, 132),
  createLine(295, 73, 262, 103, 298, 132),
];
const STAMP_DOTS = createCircle(276, 100, 46)
  .slice(1)
  .map(point => [point]);
const KILN = [
  createCurve(112, 362, 96, 184, 262, 184, 245, 362),
  createCurve(147, 362, 138, 246, 222, 246, 211, 362),
  createLine(98, 365, 260, 361),
  createLine(180, 230, 179, 274),
  createLine(141, 243, 160, 281),
  createLine(218, 243, 200, 281),
  createLine(118, 281, 150, 298),
  createLine(239, 281, 209, 298),
  createLine(113, 324, 146, 327),
  createLine(245, 323, 213, 326),
];
const FLAME = createCurve(178, 298, 118, 372, 240, 372, 178, 298);
const WORDMARK = [
  createLine(122, 395, 121, 427),
  createLine(141, 395, 122, 411, 141, 427),
  createLine(159, 394, 159, 426),
  createLine(177, 394, 177, 426, 196, 425),
  createLine(213, 425, 213, 393, 236, 424, 236, 391),
];
const ANNOTATIONS = [
  [
    ...createCurve(176, 190, 12, 196, 10, 456, 180, 463),
    ...createCurve(180, 463, 350, 460, 346, 192, 172, 188),
  ],
  createLine(
    346,
    194,
    352,
    210,
    369,
    210,
    356,
    221,
    361,
    238,
    346,
    228,
    332,
    238,
    337,
    221,
    324,
    210,
    341,
    210,
    346,
    194,
  ),
  createCurve(351, 249, 354, 292, 318, 318),
  createLine(322, 303, 317, 319, 333, 318),
];

const LINES_BY_BRUSH: [Brush, Point[][]][] = [
  [createPen('ink'), [...VASE, ...STAMP, ...KILN, ...WORDMARK]],
  [createPen('blue'), GLAZE],
  [createPen('slate'), STAMP_DOTS],
  [createPen('orange'), [FLAME]],
  [createPen('pink'), ANNOTATIONS],
  [
    { tool: 'highlighter', color: 'amber', width: 28 },
    [createLine(116, 412, 244, 407)],
  ],
];

export async function addDrawings(writer: SampleWriter): Promise<void> {
  const strokes = LINES_BY_BRUSH.flatMap(([brush, lines]) =>
    lines.map(points =>
      createStroke(writer.transaction.createId(), brush, points),
    ),
  );
  await writer.addObjects('Studio', 'drawing', [
    { title: 'Mark sketches', body: { strokes } },
  ]);
}
