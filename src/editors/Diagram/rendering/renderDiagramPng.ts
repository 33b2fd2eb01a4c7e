import { renderPng } from '../../../components/skia/renderPng';
import { centerFrame, getBounds } from '../../../models/geometry';
import type { DiagramBody } from '../../../models/objectTypes/diagram';
import { layOutConnectors } from '../../../services/diagrams/layOutConnectors';
import { getLabelCenter } from '../../../services/diagrams/routing';
import { drawConnector, drawShape } from './drawElements';
import { MAX_LABEL_SIZE } from './paragraphs';
import type { RenderContext } from './RenderContext';

export function renderDiagramPng(
  body: DiagramBody,
  context: RenderContext,
): Uint8Array {
  const connectors = layOutConnectors(body);
  const labelFrames = connectors
    .filter(({ label }) => label !== '')
    .map(connector => centerFrame(MAX_LABEL_SIZE, getLabelCenter(connector)));
  const bounds = getBounds([...body.shapes, ...labelFrames]);
  if (bounds === null) {
    throw new Error('Cannot export a diagram: shapeCount=0');
  }
  return renderPng(bounds, context.theme.colors.surface, canvas => {
    body.shapes.forEach(shape => drawShape(canvas, shape, context));
    connectors.forEach(connector => drawConnector(canvas, connector, context));
  });
}
