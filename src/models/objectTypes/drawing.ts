import { z } from 'zod';
import type { ObjectTypeDefinition } from './ObjectTypeDefinition';

export const INK_TOOLS = ['pen', 'highlighter'] as const;

/** Each theme has its own value for a name. `ink` is the theme's text colour. */
export const INK_COLORS = [
  'ink',
  'slate',
  'blue',
  'emerald',
  'amber',
  'orange',
  'pink',
  'violet',
] as const;

/** One or more pairs of numbers. A number is up to five continuation characters and a final one. */
const ENCODED_POLYLINE_PATTERN = /^(?:(?:[_-~]{0,5}[?-^]){2})+$/;

const strokeSchema = z.object({
  id: z.string(),
  tool: z.enum(INK_TOOLS),
  color: z.enum(INK_COLORS),
  /** In canvas units. */
  width: z.number().positive(),
  /** The centre line as an encoded polyline, which takes about four bytes a point. */
  points: z.string().regex(ENCODED_POLYLINE_PATTERN),
});

const drawingBodySchema = z.object({ strokes: z.array(strokeSchema) });

export type DrawingBody = z.infer<typeof drawingBodySchema>;
export type Stroke = z.infer<typeof strokeSchema>;
export type InkTool = Stroke['tool'];
export type InkColor = Stroke['color'];
export type Brush = Pick<Stroke, 'tool' | 'color' | 'width'>;

function convertToMarkdown({ strokes: { length } }: DrawingBody): string {
  return length === 1 ? '1 stroke' : `${length} strokes`;
}

export const drawingType: ObjectTypeDefinition<DrawingBody> = {
  group: 'create',
  icon: 'draw',
  fields: [],
  bodySchema: drawingBodySchema,
  createBody: () => ({ strokes: [] }),
  getSearchText: () => '',
  getSummary: body => ({ itemCount: body.strokes.length }),
  convertToMarkdown,
};
