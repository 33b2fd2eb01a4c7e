import type {
  Shape,
  ShapeKind,
  ShapeStyle,
} from '../../src/models/objectTypes/diagram';
import { createEdge } from '../../src/services/diagrams/edges';
import { createShape } from '../../src/services/diagrams/shapes';
import type { SampleWriter } from './SampleWriter';

type SampleShape = [
  id: string,
  kind: ShapeKind,
  centerX: number,
  centerY: number,
  fill: ShapeStyle['fill'],
  text: string,
];

const FLOW_SHAPES: SampleShape[] = [
  ['enquiry', 'rounded', 72, 20, 'none', 'Enquiry'],
  ['discovery', 'rectangle', 72, 108, 'violet', 'Discovery\nBrief and quote'],
  ['concepts', 'rectangle', 72, 204, 'violet', 'Concepts\nThree routes'],
  ['revise', 'rectangle', 256, 204, 'violet', 'Revise\nTwo rounds'],
  ['approved', 'diamond', 72, 320, 'amber', 'Approved?'],
  ['artwork', 'rectangle', 72, 460, 'violet', 'Final artwork\nFiles and guide'],
  ['invoice', 'rounded', 72, 548, 'emerald', 'Invoice'],
];

const FLOW_EDGES = [
  ['enquiry', 'discovery', ''],
  ['discovery', 'concepts', ''],
  ['concepts', 'approved', ''],
  ['approved', 'revise', 'No'],
  ['revise', 'concepts', ''],
  ['approved', 'artwork', 'Yes'],
  ['artwork', 'invoice', ''],
];

function buildShape([id, kind, x, y, fill, text]: SampleShape): Shape {
  const shape = createShape(id, kind, { x, y });
  return { ...shape, text, style: { ...shape.style, fill } };
}

export async function addDiagrams(writer: SampleWriter): Promise<void> {
  const body = {
    shapes: FLOW_SHAPES.map(buildShape),
    edges: FLOW_EDGES.map(([fromId, toId, label]) => ({
      ...createEdge(`${fromId}-${toId}`, fromId, toId),
      label,
    })),
  };
  await writer.addObjects('Studio', 'diagram', [
    { title: 'Project flow', body },
  ]);
}
