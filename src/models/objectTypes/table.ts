import { z } from 'zod';
import {
  FIELD_KINDS,
  fieldValueSchema,
  isLinkValue,
  type FieldDefinition,
} from '../fields';
import type { DataObject } from '../records';
import type { ObjectTypeDefinition } from './ObjectTypeDefinition';

export const MAX_ROW_COUNT = 20_000;
export const MAX_COLUMN_COUNT = 200;

export const TABLE_TYPE_ID = 'table';
export const ROW_TYPE_ID = 'record';
/** The first column, whose cells are the titles of the rows. */
export const TITLE_COLUMN_ID = 'title';
export const CURRENCY_CODE_PATTERN = /^[A-Z]{3}$/;

export const NUMBER_STYLES = [
  'plain',
  'number',
  'currency',
  'percent',
] as const;
export const TOTAL_KINDS = [
  'none',
  'sum',
  'average',
  'min',
  'max',
  'count',
] as const;

const numberFormatSchema = z.object({
  style: z.enum(NUMBER_STYLES).default('plain'),
  /** Null shows the decimals that the value has. */
  decimalCount: z.int().min(0).max(10).nullable().default(null),
  currency: z.string().regex(CURRENCY_CODE_PATTERN).default('EUR'),
});

const columnSchema = z.object({
  /** `TITLE_COLUMN_ID`, or the key of the column's values in the fields of each row. */
  id: z.string().min(1),
  label: z.string(),
  kind: z.enum([...FIELD_KINDS, 'formula']).default('text'),
  options: z.array(z.string()).default([]),
  formula: z.string().default(''),
  /** In points, at the default text size. */
  width: z.number().positive().default(112),
  format: numberFormatSchema.prefault({}),
  total: z.enum(TOTAL_KINDS).default('none'),
});

const filterSchema = z.object({
  id: z.string(),
  columnId: z.string(),
  operator: z.enum([
    'contains',
    'equals',
    'notEquals',
    'lessThan',
    'greaterThan',
    'isEmpty',
    'isNotEmpty',
  ]),
  value: fieldValueSchema,
});

const tableBodySchema = z.object({
  columns: z
    .array(columnSchema)
    .max(MAX_COLUMN_COUNT)
    .refine(columns => columns[0]?.id === TITLE_COLUMN_ID),
  /** Only orders the rows, and may include deleted ones. A row belongs to the table through its `containerId`. */
  rowIds: z.array(z.string()),
  filters: z.array(filterSchema).default([]),
});

export type NumberFormat = z.infer<typeof numberFormatSchema>;
export type TableColumn = z.infer<typeof columnSchema>;
export type ColumnInput = Omit<z.input<typeof columnSchema>, 'id'>;
export type ColumnKind = TableColumn['kind'];
export type TotalKind = TableColumn['total'];
export type TableFilter = z.infer<typeof filterSchema>;
export type TableBody = z.infer<typeof tableBodySchema>;
export type Table = DataObject<TableBody>;

/** A column without its presentation. */
export type ColumnDefinition = Omit<TableColumn, 'width' | 'format' | 'total'>;
export type RowContent = Pick<DataObject, 'title' | 'fields'>;

/** Fills what `input` omits with the defaults. */
export function buildColumn(id: string, input: ColumnInput): TableColumn {
  return columnSchema.parse({ ...input, id });
}

/** Returns null for an object that is not a row. */
export function getTableId({
  typeId,
  containerId,
}: Pick<DataObject, 'typeId' | 'containerId'>): string | null {
  return typeId === ROW_TYPE_ID ? containerId : null;
}

export function convertToField({
  id,
  label,
  kind,
  options,
}: ColumnDefinition): FieldDefinition {
  return { key: id, label, kind: kind === 'formula' ? 'text' : kind, options };
}

function describeColumn({ label, kind, formula }: TableColumn): string {
  return kind === 'formula' ? `- ${label} = ${formula}` : `- ${label}`;
}

export const tableType: ObjectTypeDefinition<TableBody> = {
  group: 'data',
  icon: 'table',
  fields: [],
  ownsContainedObjects: true,
  bodySchema: tableBodySchema,
  createBody: () => ({
    columns: [buildColumn(TITLE_COLUMN_ID, { label: 'Name', width: 140 })],
    rowIds: [],
    filters: [],
  }),
  getSearchText: body => body.columns.map(column => column.label).join('\n'),
  getSummary: body => ({ itemCount: body.columns.length }),
  // The rows are separate objects. `readTable` returns their cells.
  convertToMarkdown: body => body.columns.map(describeColumn).join('\n'),
  remapIds: (body, mapId) => ({
    ...body,
    rowIds: body.rowIds.map(rowId => mapId(rowId)),
    filters: body.filters.map(filter =>
      isLinkValue(filter.value)
        ? { ...filter, value: { objectId: mapId(filter.value.objectId) } }
        : filter,
    ),
  }),
};
