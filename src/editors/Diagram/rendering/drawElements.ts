// These worklets draw the canvas, the elements that follow a drag on the UI thread, and the PNG.
import {
  PaintStyle,
  Skia,
  StrokeJoin,
  type SkCanvas,
  type SkParagraph,
} from '@shopify/react-native-skia';
import { getShapeColors } from '../../../cards/shapeColors';
import {
  centerFrame,
  expandFrame,
  getCenter,
  type Point,
} from '../../../models/geometry';
import type { DiagramEdge, Shape } from '../../../models/objectTypes/diagram';
import { getConnectorPaths } from '../../../services/diagrams/connectorPaths';
import {
  getOutlinePath,
  type Outline,
} from '../../../services/diagrams/outlines';
import {
  getLabelCenter,
  routeConnector,
  type RouteEnds,
} from '../../../services/diagrams/routing';
import { layOutLabel, layOutShapeText } from './paragraphs';
import type { RenderContext } from './RenderContext';

const STROKE_WIDTHS = { label: 1, border: 1.25, connector: 1.5, emphasis: 2.5 };
const DASH_INTERVALS = [5, 4];
const LABEL_PADDING = { w: 7, h: 3 };
const HIGHLIGHT_MARGIN = 3;

interface Stroke {
  width: number;
  isDashed?: boolean;
}

type DrawnConnector = RouteEnds &
  Pick<DiagramEdge, 'label' | 'line' | 'arrowheads'>;

/** Fills the path unless `stroke` is given. */
function drawPath(
  canvas: SkCanvas,
  pathData: string,
  color: string,
  stroke?: Stroke,
): void {
  'worklet';
  const path = Skia.Path.MakeFromSVGString(pathData);
  if (path === null) {
    throw new Error(`Invalid SVG path: pathData=${pathData}`);
  }
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  if (stroke) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeJoin(StrokeJoin.Round);
    paint.setStrokeWidth(stroke.width);
  }
  if (stroke?.isDashed) {
    paint.setPathEffect(Skia.PathEffect.MakeDash(DASH_INTERVALS));
  }
  canvas.drawPath(path, paint);
  paint.dispose();
  path.dispose();
}

/** Disposes of `paragraph`. */
function drawParagraph(
  canvas: SkCanvas,
  paragraph: SkParagraph,
  center: Point,
): void {
  'worklet';
  const { x, y } = centerFrame(
    { w: paragraph.getMaxWidth(), h: paragraph.getHeight() },
    center,
  );
  paragraph.paint(canvas, x, y);
  paragraph.dispose();
}

export function drawShape(
  canvas: SkCanvas,
  shape: Shape,
  context: RenderContext,
): void {
  'worklet';
  const { border } = shape.style;
  const colors = getShapeColors(shape, context.theme);
  const pathData = getOutlinePath(shape);
  drawPath(canvas, pathData, colors.background);
  drawPath(canvas, pathData, colors.tint);
  drawPath(canvas, pathData, colors.border, {
    width: border === 'thick' ? STROKE_WIDTHS.emphasis : STROKE_WIDTHS.border,
    isDashed: border === 'dashed',
  });
  drawParagraph(canvas, layOutShapeText(shape, context), getCenter(shape));
}

function drawLabel(
  canvas: SkCanvas,
  connector: DrawnConnector,
  textColor: string,
  context: RenderContext,
): void {
  'worklet';
  const { colors } = context.theme;
  const center = getLabelCenter(connector);
  const paragraph = layOutLabel(connector.label, textColor, context);
  const size = {
    w: paragraph.getLongestLine() + 2 * LABEL_PADDING.w,
    h: paragraph.getHeight() + 2 * LABEL_PADDING.h,
  };
  const pathData = getOutlinePath({
    kind: 'rectangle',
    ...centerFrame(size, center),
  });
  drawPath(canvas, pathData, colors.surface);
  drawPath(canvas, pathData, colors.border, { width: STROKE_WIDTHS.label });
  drawParagraph(canvas, paragraph, center);
}

export function drawConnector(
  canvas: SkCanvas,
  connector: DrawnConnector,
  context: RenderContext,
  isSelected: boolean = false,
): void {
  'worklet';
  const { colors } = context.theme;
  const color = isSelected ? colors.primaryStrong : colors.textSecondary;
  const paths = getConnectorPaths(
    routeConnector(connector),
    connector.arrowheads,
  );
  drawPath(canvas, paths.line, color, {
    width: isSelected ? STROKE_WIDTHS.emphasis : STROKE_WIDTHS.connector,
    isDashed: connector.line === 'dashed',
  });
  if (paths.arrowheads !== '') {
    drawPath(canvas, paths.arrowheads, color);
  }
  if (connector.label.trim() !== '') {
    drawLabel(canvas, connector, color, context);
  }
}

/** Marks a shape as an end of the connector that is being made. */
export function drawHighlight(
  canvas: SkCanvas,
  outline: Outline,
  { theme }: RenderContext,
): void {
  'worklet';
  const pathData = getOutlinePath({
    kind: outline.kind,
    ...expandFrame(outline, HIGHLIGHT_MARGIN),
  });
  drawPath(canvas, pathData, theme.colors.primary, {
    width: STROKE_WIDTHS.emphasis,
  });
}
