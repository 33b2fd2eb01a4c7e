import { z } from 'zod';

export const FIELD_KINDS = [
  'text',
  'number',
  'bool',
  'date',
  'image',
  'link',
  'select',
] as const;

export const fieldDefinitionSchema = z.object({
  /** Identifies the field's values. It does not change when the label does. */
  key: z.string().min(1),
  label: z.string(),
  kind: z.enum(FIELD_KINDS),
  options: z.array(z.string()),
});

/**
 * A value describes itself, so an object can be indexed before its type has
 * synced. A date is a string in one of the two forms of `dates.ts`.
 */
const scalarValueSchema = z.union([
  z.string(),
  z.number(),
  z.boolean(),
  z.strictObject({ objectId: z.string() }),
  z.strictObject({ assetKey: z.string() }),
]);

export const fieldValueSchema = z.union([
  scalarValueSchema,
  z.array(scalarValueSchema),
  z.null(),
]);

export type FieldKind = (typeof FIELD_KINDS)[number];
export type FieldDefinition = z.infer<typeof fieldDefinitionSchema>;
export type ScalarValue = z.infer<typeof scalarValueSchema>;
export type FieldValue = z.infer<typeof fieldValueSchema>;
export type LinkValue = { objectId: string };
export type ImageValue = { assetKey: string };

/** Values by field key. A key without a definition is an extra field, and is also its label. */
export type FieldValues = Record<string, FieldValue>;

export function isLinkValue(value: FieldValue): value is LinkValue {
  return typeof value === 'object' && value !== null && 'objectId' in value;
}

export function isImageValue(value: FieldValue): value is ImageValue {
  return typeof value === 'object' && value !== null && 'assetKey' in value;
}

/** Ignores inherited properties, because users can name a field "constructor". */
export function getFieldValue(fields: FieldValues, key: string): FieldValue {
  return Object.hasOwn(fields, key) ? fields[key] : null;
}

/** Returns the non-empty elements of `value`. A single value counts as a list of one. */
export function listScalarValues(value: FieldValue): ScalarValue[] {
  if (value === null) {
    return [];
  }
  const elements = Array.isArray(value) ? value : [value];
  return elements.filter(element => element !== '');
}
