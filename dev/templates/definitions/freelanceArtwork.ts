import type {
  DiagramBody,
  DiagramEdge,
  Shape,
  ShapeStyle,
} from '../../../src/models/objectTypes/diagram';
import type { Picture } from '../../sampleData/drawPicture';
import {
  createArch,
  createBand,
  createEllipse,
} from '../../sampleData/pictures';

const CREAM = 0xfbf3e4;
const NAVY = 0x1f3a5f;
const GOLD = 0xe9a23b;
const SEA_GREEN = 0x6aa5a9;
const RUST = 0xc4573a;

/** A loaf on a round badge, above the colours of the brand. */
export const LOGO_PICTURE: Picture = {
  width: 720,
  height: 480,
  shapes: [
    [CREAM, createBand(0, 67)],
    [NAVY, createEllipse(50, 28, 21, 21)],
    [GOLD, createArch(50, 14, 18, 35)],
    ...[44, 50, 56].map((x): Picture['shapes'][number] => [
      CREAM,
      createEllipse(x, 26.5, 0.9, 3.4),
    ]),
    ...[NAVY, GOLD, SEA_GREEN, RUST].map(
      (color, index): Picture['shapes'][number] => [
        color,
        createEllipse(36.5 + 9 * index, 57, 3, 3),
      ],
    ),
  ],
};

function buildStage(
  text: string,
  x: number,
  y: number,
  fill: ShapeStyle['fill'],
): Shape {
  return {
    id: text,
    kind: 'rounded',
    x,
    y,
    w: 128,
    h: 56,
    text,
    style: { fill, border: 'solid', textSize: 'medium' },
  };
}

function buildEdge(fromId: string, toId: string, label = ''): DiagramEdge {
  return {
    id: `${fromId}-${toId}`,
    fromId,
    toId,
    label,
    line: 'solid',
    arrowheads: 'end',
  };
}

export const PROCESS_DIAGRAM: DiagramBody = {
  shapes: [
    buildStage('Brief', 0, 0, 'amber'),
    buildStage('Quote', 208, 0, 'amber'),
    buildStage('Design', 208, 128, 'violet'),
    buildStage('Review', 0, 128, 'violet'),
    buildStage('Deliver', 0, 256, 'emerald'),
    buildStage('Invoice', 208, 256, 'emerald'),
  ],
  edges: [
    buildEdge('Brief', 'Quote'),
    buildEdge('Quote', 'Design', 'deposit paid'),
    { ...buildEdge('Design', 'Review'), arrowheads: 'both' },
    buildEdge('Review', 'Deliver', 'approved'),
    buildEdge('Deliver', 'Invoice'),
  ],
};
