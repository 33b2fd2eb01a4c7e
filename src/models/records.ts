import { z } from 'zod';
import { fieldDefinitionSchema, fieldValueSchema } from './fields';

export const TYPE_COLORS = [
  'amber',
  'emerald',
  'blue',
  'orange',
  'violet',
  'pink',
  'cyan',
  'slate',
] as const;

/** Times are integer milliseconds since the epoch. The write path sets `updatedAt`. */
export const baseRecordSchema = z.object({
  id: z.guid(),
  createdAt: z.int(),
  updatedAt: z.int(),
  deletedAt: z.int().nullable(),
});

export const universeSchema = baseRecordSchema.extend({
  name: z.string(),
  hideUnusedTypes: z.boolean(),
});

/** A type that the user defined. Built-in types are code, in `objectTypes/`. */
export const customTypeSchema = baseRecordSchema.extend({
  universeId: z.guid(),
  name: z.string(),
  icon: z.string(),
  color: z.enum(TYPE_COLORS),
  fields: z.array(fieldDefinitionSchema),
});

export const dataObjectSchema = baseRecordSchema.extend({
  universeId: z.guid(),
  /** A built-in type's id, or the UUID of a custom type. */
  typeId: z.string().min(1),
  /** The table of a row, or the calendar of an event. */
  containerId: z.guid().nullable(),
  title: z.string(),
  isPinned: z.boolean(),
  fields: z.record(z.string(), fieldValueSchema),
  body: z.unknown(),
});

export const linkSchema = baseRecordSchema.extend({
  fromId: z.guid(),
  toId: z.guid(),
  kind: z.string().min(1),
});

export const savedQuerySchema = baseRecordSchema.extend({
  universeId: z.guid(),
  name: z.string(),
  text: z.string(),
  scope: z.enum(['universe', 'all']),
});

export type TypeColor = (typeof TYPE_COLORS)[number];
export type BaseRecord = z.infer<typeof baseRecordSchema>;
export type Universe = z.infer<typeof universeSchema>;
export type CustomType = z.infer<typeof customTypeSchema>;
export type Link = z.infer<typeof linkSchema>;
export type SavedQuery = z.infer<typeof savedQuerySchema>;

type ObjectAttributes = Omit<z.infer<typeof dataObjectSchema>, 'body'>;

export interface DataObject<Body = unknown> extends ObjectAttributes {
  body: Body;
}

/** What a list row shows of a body. It is derived when the object is stored. */
export interface BodySummary {
  excerpt?: string;
  itemCount?: number;
  doneCount?: number;
  /** The total of a timelog's closed sessions. */
  durationMs?: number;
  /** The start of a timelog's open session. */
  runningSince?: number;
  /** Replaces the type's tile. Its size is in pixels. */
  image?: { assetKey: string; width: number; height: number };
}

/** An object without its body, as lists read it. */
export interface ObjectHeader extends ObjectAttributes {
  summary: BodySummary;
}

export type RecordKind =
  | 'universe'
  | 'objectType'
  | 'object'
  | 'link'
  | 'automation'
  | 'savedQuery';

export function getTitlesById(
  headersById: ReadonlyMap<string, ObjectHeader>,
): Map<string, string> {
  return new Map(Array.from(headersById, ([id, { title }]) => [id, title]));
}
