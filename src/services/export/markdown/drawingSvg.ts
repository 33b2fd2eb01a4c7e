import type { InkColor, Stroke } from '../../../models/objectTypes/drawing';
import { formatPathData, smoothPoints } from '../../drawings/polylines';
import { getCenterLine, getDrawingBounds } from '../../drawings/strokeGeometry';
import { sortInPaintOrder } from '../../drawings/strokes';

/** A file has no theme, so each ink takes the nearest CSS colour. */
const CSS_COLORS: Record<InkColor, string> = {
  ink: 'black',
  slate: 'slategray',
  blue: 'royalblue',
  emerald: 'seagreen',
  amber: 'goldenrod',
  orange: 'darkorange',
  pink: 'deeppink',
  violet: 'blueviolet',
};
const OPACITIES = { pen: 1, highlighter: 0.35 };

function formatStroke(stroke: Stroke): string {
  const { color, tool, width } = stroke;
  const pathData = formatPathData(smoothPoints(getCenterLine(stroke)));
  return `<path d="${pathData}" stroke="${CSS_COLORS[color]}" stroke-width="${width}" opacity="${OPACITIES[tool]}"/>`;
}

/** Returns null for a drawing without strokes. */
export function formatDrawingSvg(strokes: readonly Stroke[]): string | null {
  const bounds = getDrawingBounds(strokes);
  if (bounds === null) {
    return null;
  }
  const { x, y, w, h } = bounds;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${x} ${y} ${w} ${h}" width="${w}" height="${h}" fill="none" stroke-linecap="round" stroke-linejoin="round">`,
    `<rect x="${x}" y="${y}" width="${w}" height="${h}" fill="white"/>`,
    ...sortInPaintOrder(strokes).map(formatStroke),
    '</svg>',
  ].join('\n');
}
