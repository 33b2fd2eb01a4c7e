import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkPath,
} from '@shopify/react-native-skia';
import { getInkStyle } from '../../cards/inkStyle';
import type { Stroke } from '../../models/objectTypes/drawing';
import { cacheByIdentity } from '../../services/drawings/cacheByIdentity';
import { getPenOutline } from '../../services/drawings/penOutline';
import { getCenterLine } from '../../services/drawings/strokeGeometry';
import { sortInPaintOrder } from '../../services/drawings/strokes';
import type { Theme } from '../../theme';

const getStrokePath = cacheByIdentity((stroke: Stroke): SkPath => {
  if (stroke.tool === 'pen') {
    return Skia.Path.Polygon(getPenOutline(stroke), true);
  }
  // The repeated point gives a dot one segment, whose caps Skia draws.
  const points = getCenterLine(stroke);
  return Skia.Path.Polygon([points[0], ...points], false);
});

/** Draws in canvas coordinates, for the screen and for the exported PNG. */
export function drawStrokes(
  canvas: SkCanvas,
  strokes: readonly Stroke[],
  theme: Theme,
): void {
  const paint = Skia.Paint();
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  for (const stroke of sortInPaintOrder(strokes)) {
    const { color, opacity } = getInkStyle(stroke, theme);
    paint.setStyle(stroke.tool === 'pen' ? PaintStyle.Fill : PaintStyle.Stroke);
    paint.setStrokeWidth(stroke.width);
    paint.setColor(Skia.Color(color));
    paint.setAlphaf(opacity);
    canvas.drawPath(getStrokePath(stroke), paint);
  }
  paint.dispose();
}
