import { z } from 'zod';
import { indexById } from '../arrays';
import { TYPE_COLORS } from '../records';
import { formatListItem } from './markdownList';
import type { ObjectTypeDefinition } from './ObjectTypeDefinition';

export const SHAPE_KINDS = [
  'rectangle',
  'rounded',
  'ellipse',
  'diamond',
  'text',
] as const;
/** Styles are stored as names, which each theme maps to its own colours. */
export const SHAPE_FILLS = ['none', ...TYPE_COLORS] as const;
export const SHAPE_BORDERS = ['solid', 'thick', 'dashed', 'none'] as const;
export const TEXT_SIZES = ['small', 'medium', 'large'] as const;
export const EDGE_LINES = ['solid', 'dashed'] as const;
export const EDGE_ARROWHEADS = ['end', 'both', 'none'] as const;

const shapeSchema = z.object({
  id: z.string(),
  kind: z.enum(SHAPE_KINDS),
  x: z.number(),
  y: z.number(),
  w: z.number().positive(),
  h: z.number().positive(),
  text: z.string(),
  style: z.object({
    fill: z.enum(SHAPE_FILLS),
    border: z.enum(SHAPE_BORDERS),
    textSize: z.enum(TEXT_SIZES),
  }),
});

const edgeSchema = z.object({
  id: z.string(),
  fromId: z.string(),
  toId: z.string(),
  label: z.string(),
  line: z.enum(EDGE_LINES),
  arrowheads: z.enum(EDGE_ARROWHEADS),
});

const diagramBodySchema = z.object({
  /** Later shapes are on top. */
  shapes: z.array(shapeSchema),
  edges: z.array(edgeSchema),
});

export type Shape = z.infer<typeof shapeSchema>;
export type ShapeKind = Shape['kind'];
export type ShapeStyle = Shape['style'];
export type DiagramEdge = z.infer<typeof edgeSchema>;
export type DiagramBody = z.infer<typeof diagramBodySchema>;

/** An edge with its two shapes. */
export interface Connector extends DiagramEdge {
  from: Shape;
  to: Shape;
  /** Whether another edge joins the same shapes in the other direction. */
  hasOpposite: boolean;
}

/** Omits an edge whose shape is missing, which a merge can produce. */
export function listConnectors({ shapes, edges }: DiagramBody): Connector[] {
  const shapesById = indexById(shapes);
  const directions = new Set(edges.map(edge => `${edge.fromId} ${edge.toId}`));
  return edges.flatMap(edge => {
    const from = shapesById.get(edge.fromId);
    const to = shapesById.get(edge.toId);
    const hasOpposite = directions.has(`${edge.toId} ${edge.fromId}`);
    return from && to ? [{ ...edge, from, to, hasOpposite }] : [];
  });
}

/** The first line of the shape's text. */
export function getShapeTitle(shape: Shape): string {
  'worklet';
  return shape.text.trim().split('\n')[0];
}

const ARROW_SYMBOLS = { end: '→', both: '↔', none: '—' };

function formatConnector({ from, to, arrowheads, label }: Connector): string {
  const [fromTitle, toTitle] = [from, to].map(
    shape => getShapeTitle(shape) || '…',
  );
  const suffix = label === '' ? '' : `: ${label}`;
  return `${fromTitle} ${ARROW_SYMBOLS[arrowheads]} ${toTitle}${suffix}`;
}

export const diagramType: ObjectTypeDefinition<DiagramBody> = {
  group: 'arrange',
  icon: 'sitemap-outline',
  fields: [],
  bodySchema: diagramBodySchema,
  createBody: () => ({ shapes: [], edges: [] }),
  getSearchText: body =>
    [
      ...body.shapes.map(({ text }) => text),
      ...listConnectors(body).map(({ label }) => label),
    ]
      .filter(text => text !== '')
      .join('\n'),
  getSummary: body => ({ itemCount: body.shapes.length }),
  convertToMarkdown: body =>
    [
      ...body.shapes.map(({ text }) => text.trim() || '…'),
      ...listConnectors(body).map(formatConnector),
    ]
      .map(formatListItem)
      .join('\n'),
};
