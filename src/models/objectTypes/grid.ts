import { z } from 'zod';
import { createExcerpt } from '../text';
import type { ObjectTypeDefinition, TitlesById } from './ObjectTypeDefinition';

export const GRID_AXES = ['row', 'col'] as const;
export type GridAxis = (typeof GRID_AXES)[number];

/** Every cell is mounted, so the size is bounded. */
export const MAX_GRID_SIZE: Record<GridAxis, number> = { row: 40, col: 10 };

const baseCellSchema = z.object({
  id: z.string(),
  row: z.int().min(0).lt(MAX_GRID_SIZE.row),
  col: z.int().min(0).lt(MAX_GRID_SIZE.col),
});

const gridCellSchema = z.discriminatedUnion('kind', [
  baseCellSchema.extend({
    kind: z.literal('object'),
    /** An object id. */
    ref: z.string(),
    /** The fields that the card shows. It is unset until the user chooses. */
    fieldKeys: z.array(z.string()).optional(),
  }),
  baseCellSchema.extend({
    kind: z.literal('header'),
    text: z.string(),
    detail: z.string().optional(),
  }),
  baseCellSchema.extend({
    kind: z.literal('image'),
    /** An asset key. */
    ref: z.string(),
  }),
]);

const gridBodySchema = z.object({
  rowCount: z.int().min(1).max(MAX_GRID_SIZE.row),
  columnCount: z.int().min(1).max(MAX_GRID_SIZE.col),
  cells: z.array(gridCellSchema),
  /** The id of each row and column, by index. Where it is unset, the id is the index. */
  trackIds: z
    .object({
      row: z.array(z.int()).length(MAX_GRID_SIZE.row),
      col: z.array(z.int()).length(MAX_GRID_SIZE.col),
    })
    .partial()
    .optional(),
});

export type GridBody = z.infer<typeof gridBodySchema>;
export type GridCell = z.infer<typeof gridCellSchema>;
export type CellOfKind<Kind> = Extract<GridCell, { kind: Kind }>;
export type GridPosition = Record<GridAxis, number>;

/** Returns the cells in reading order. */
export function listCells<Kind extends GridCell['kind']>(
  body: GridBody,
  kind: Kind,
): CellOfKind<Kind>[] {
  return [...body.cells]
    .sort((left, right) => left.row - right.row || left.col - right.col)
    .filter((cell): cell is CellOfKind<Kind> => cell.kind === kind);
}

export function listObjectIds(body: GridBody): string[] {
  return listCells(body, 'object').map(cell => cell.ref);
}

export function findCell(
  cells: readonly GridCell[],
  { row, col }: GridPosition,
): GridCell | undefined {
  return cells.find(cell => cell.row === row && cell.col === col);
}

export function listPositionRows(body: GridBody): GridPosition[][] {
  return Array.from({ length: body.rowCount }, (_row, row) =>
    Array.from({ length: body.columnCount }, (_column, col) => ({ row, col })),
  );
}

function getCellText(cell?: GridCell, titlesById?: TitlesById): string {
  switch (cell?.kind) {
    case 'header':
      return [cell.text, cell.detail].filter(Boolean).join(' ');
    case 'object':
      return titlesById?.get(cell.ref) ?? '';
    default:
      return '';
  }
}

function convertToMarkdown(body: GridBody, titlesById?: TitlesById): string {
  const [firstRow, ...otherRows] = listPositionRows(body).map(positions =>
    positions.map(position =>
      getCellText(findCell(body.cells, position), titlesById).replace(
        /[\\|]/g,
        '\\$&',
      ),
    ),
  );
  return [firstRow, firstRow.map(() => '---'), ...otherRows]
    .map(texts => `| ${texts.join(' | ')} |`)
    .join('\n');
}

export const gridType: ObjectTypeDefinition<GridBody> = {
  group: 'arrange',
  icon: 'view-grid-outline',
  fields: [],
  bodySchema: gridBodySchema,
  isContainer: true,
  createBody: () => ({ rowCount: 3, columnCount: 2, cells: [] }),
  getSearchText: body => body.cells.map(cell => getCellText(cell)).join('\n'),
  getSummary: body => ({
    excerpt: createExcerpt(
      listCells(body, 'header')
        .map(cell => cell.text)
        .join(', '),
    ),
  }),
  convertToMarkdown,
  getReferencedIds: listObjectIds,
  remapIds: (body, mapId) => ({
    ...body,
    cells: body.cells.map(cell =>
      cell.kind === 'object' ? { ...cell, ref: mapId(cell.ref) } : cell,
    ),
  }),
  getAssetKeys: body => listCells(body, 'image').map(cell => cell.ref),
};
