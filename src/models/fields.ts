import { z } from 'zod';
import { isDateText } from './dates';

export const FIELD_KINDS = [
  'text',
  'number',
  'bool',
  'date',
  'image',
  'link',
  'select',
] as const;

const GENERATED_KEY_PATTERN = /^field:[0-9a-f-]{36}/;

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

/** Values by field key. A key that is neither defined nor generated is an extra field, and is also its label. */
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
  if (Array.isArray(value)) {
    return value.filter(element => element !== '');
  }
  return value === null || value === '' ? [] : [value];
}

export function isEmptyValue(value: FieldValue): boolean {
  return listScalarValues(value).length === 0;
}

/** Applies `mapElement` to a single value, or to each element of a list. */
export function mapScalarValues(
  value: FieldValue,
  mapElement: (element: ScalarValue) => ScalarValue,
): FieldValue {
  if (value === null) {
    return null;
  }
  return Array.isArray(value) ? value.map(mapElement) : mapElement(value);
}

export function createFieldKey(uuid: string): string {
  return `field:${uuid}`;
}

/** A generated key is never shown. Without a definition, its field was deleted or has not synced. */
export function isGeneratedFieldKey(key: string): boolean {
  return GENERATED_KEY_PATTERN.test(key);
}

/** The key of the text that a value had before its field changed kind, such as "12.50" for 12.5. */
export function getSourceTextKey(generatedKey: string): string {
  return `${generatedKey}:source`;
}

/** Assigning to `__proto__` replaces an object's prototype, so zod and the read cache drop that key. */
export function isReservedFieldName(name: string): boolean {
  return name === '__proto__' || isGeneratedFieldKey(name);
}

function omitKey(fields: FieldValues, omittedKey: string): FieldValues {
  return Object.fromEntries(
    Object.entries(fields).filter(([key]) => key !== omittedKey),
  );
}

function omitSourceText(fields: FieldValues, key: string): FieldValues {
  return isGeneratedFieldKey(key)
    ? omitKey(fields, getSourceTextKey(key))
    : fields;
}

export function setFieldValue(
  fields: FieldValues,
  key: string,
  value: FieldValue,
): FieldValues {
  return { ...omitSourceText(fields, key), [key]: value };
}

export function removeFieldValue(
  fields: FieldValues,
  key: string,
): FieldValues {
  return omitKey(omitSourceText(fields, key), key);
}

/** The field keeps its position among the others. */
export function renameExtraField(
  fields: FieldValues,
  previousKey: string,
  nextKey: string,
): FieldValues {
  return Object.fromEntries(
    Object.entries(fields).map(([key, value]) => [
      key === previousKey ? nextKey : key,
      value,
    ]),
  );
}

/** A list has the kind of its first element. An empty value counts as text. */
export function inferFieldKind(value: FieldValue): FieldKind {
  const [element = ''] = listScalarValues(value);
  switch (typeof element) {
    case 'string':
      return isDateText(element) ? 'date' : 'text';
    case 'number':
      return 'number';
    case 'boolean':
      return 'bool';
    default:
      return isLinkValue(element) ? 'link' : 'image';
  }
}

/** Returns the fields that an object shows: `definitions`, then one for each extra field. */
export function listVisibleFields(
  definitions: readonly FieldDefinition[],
  fields: FieldValues,
): FieldDefinition[] {
  const definedKeys = new Set(definitions.map(definition => definition.key));
  const extraFields = Object.entries(fields)
    .filter(([key]) => !definedKeys.has(key) && !isGeneratedFieldKey(key))
    .map(([key, value]) => ({
      key,
      label: key,
      kind: inferFieldKind(value),
      options: [],
    }));
  return [...definitions, ...extraFields];
}

export function matchesFieldKind(
  { kind, options }: Pick<FieldDefinition, 'kind' | 'options'>,
  value: FieldValue,
): boolean {
  return listScalarValues(value).every(element => {
    switch (kind) {
      case 'text':
        return typeof element === 'string';
      case 'select':
        return typeof element === 'string' && options.includes(element);
      default:
        return inferFieldKind(element) === kind;
    }
  });
}
