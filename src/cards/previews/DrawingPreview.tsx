import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../components';
import { expandFrame } from '../../models/geometry';
import { isJsonEqual } from '../../models/json';
import type {
  Brush,
  DrawingBody,
  Stroke,
} from '../../models/objectTypes/drawing';
import { formatPathData } from '../../services/drawings/polylines';
import {
  getCenterLine,
  getDrawingBounds,
} from '../../services/drawings/strokeGeometry';
import { sortInPaintOrder } from '../../services/drawings/strokes';
import { getInkStyle } from '../inkStyle';
import { PreviewPlaceholder } from './PreviewParts';
import type { PreviewProps } from './PreviewProps';

// Both are fractions of the drawing's longer side.
const MARGIN_FRACTION = 0.06;
const MIN_WIDTH_FRACTION = 0.004;
/** In canvas units. It keeps a single dot from filling the card. */
const MIN_VIEW_LENGTH = 160;

interface BrushPath {
  brush: Brush;
  pathData: string;
}

/** Joins consecutive strokes of one brush, because each SVG path is a native view. */
function joinStrokes(strokes: readonly Stroke[]): BrushPath[] {
  const paths: BrushPath[] = [];
  for (const stroke of sortInPaintOrder(strokes)) {
    const { tool, color, width } = stroke;
    const brush = { tool, color, width };
    const pathData = formatPathData(getCenterLine(stroke));
    const lastPath = paths.at(-1);
    if (lastPath && isJsonEqual(lastPath.brush, brush)) {
      lastPath.pathData += pathData;
    } else {
      paths.push({ brush, pathData });
    }
  }
  return paths;
}

export function DrawingPreview({
  object: { body },
}: PreviewProps<DrawingBody>): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const paths = useMemo(() => joinStrokes(body.strokes), [body.strokes]);
  const bounds = getDrawingBounds(body.strokes);

  if (bounds === null) {
    return <PreviewPlaceholder message={t('drawing.emptyTitle')} />;
  }
  const sideLength = Math.max(bounds.w, bounds.h);
  const margin = Math.max(
    sideLength * MARGIN_FRACTION,
    (MIN_VIEW_LENGTH - sideLength) / 2,
  );
  const { x, y, w, h } = expandFrame(bounds, margin);
  return (
    <Svg
      role="img"
      aria-label={t('drawing.canvas', { count: body.strokes.length })}
      width="100%"
      height="100%"
      viewBox={`${x} ${y} ${w} ${h}`}
    >
      {paths.map(({ brush, pathData }, index) => {
        const { color, opacity } = getInkStyle(brush, theme);
        return (
          <Path
            key={index}
            d={pathData}
            fill="none"
            stroke={color}
            strokeOpacity={opacity}
            strokeWidth={Math.max(brush.width, sideLength * MIN_WIDTH_FRACTION)}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        );
      })}
    </Svg>
  );
}
