import { z } from 'zod';
import {
  fieldValueSchema,
  isLinkValue,
  listScalarValues,
  type FieldValue,
  type ScalarValue,
} from '../fields';

const referenceSchema = z.discriminatedUnion('source', [
  z.object({ source: z.literal('previous') }),
  z.object({ source: z.literal('step'), stepId: z.string() }),
  z.object({ source: z.literal('trigger') }),
]);

const valueParameterSchema = z.discriminatedUnion('source', [
  referenceSchema,
  z.object({ source: z.literal('fixed'), value: fieldValueSchema }),
  z.object({
    source: z.literal('text'),
    parts: z.array(z.union([z.string(), referenceSchema])),
  }),
]);

export const parameterSchema = z.discriminatedUnion('source', [
  valueParameterSchema,
  z.object({
    source: z.literal('cells'),
    /** By column id. */
    cells: z.record(z.string(), valueParameterSchema),
  }),
]);

/** A value that is known only during a run. */
export type Reference = z.infer<typeof referenceSchema>;
export type TextPart = string | Reference;
export type ValueParameter = z.infer<typeof valueParameterSchema>;
export type Parameter = z.infer<typeof parameterSchema>;

export function createFixedParameter(value: FieldValue): ValueParameter {
  return { source: 'fixed', value };
}

export function createObjectsParameter(
  objectIds: readonly string[],
): ValueParameter {
  return createFixedParameter(objectIds.map(objectId => ({ objectId })));
}

export function createTextParameter(...parts: TextPart[]): ValueParameter {
  return { source: 'text', parts };
}

export function listReferences(parameter: Parameter | undefined): Reference[] {
  switch (parameter?.source) {
    case 'previous':
    case 'step':
    case 'trigger':
      return [parameter];
    case 'text':
      return parameter.parts.filter(part => typeof part !== 'string');
    case 'cells':
      return Object.values(parameter.cells).flatMap(listReferences);
    default:
      return [];
  }
}

export function mapReferences(
  parameter: Parameter,
  mapReference: (reference: Reference) => Reference,
): Parameter {
  function mapValue(value: ValueParameter): ValueParameter {
    switch (value.source) {
      case 'fixed':
        return value;
      case 'text':
        return createTextParameter(
          ...value.parts.map(part =>
            typeof part === 'string' ? part : mapReference(part),
          ),
        );
      default:
        return mapReference(value);
    }
  }

  if (parameter.source !== 'cells') {
    return mapValue(parameter);
  }
  const cells = Object.fromEntries(
    Object.entries(parameter.cells).map(([id, cell]) => [id, mapValue(cell)]),
  );
  return { source: 'cells', cells };
}

export function listFixedValues(
  parameter: Parameter | undefined,
): ScalarValue[] {
  if (parameter?.source === 'cells') {
    return Object.values(parameter.cells).flatMap(listFixedValues);
  }
  return parameter?.source === 'fixed' ? listScalarValues(parameter.value) : [];
}

export function listFixedObjectIds(parameter: Parameter | undefined): string[] {
  return listFixedValues(parameter)
    .filter(isLinkValue)
    .map(link => link.objectId);
}

export function listFixedStrings(parameter: Parameter | undefined): string[] {
  return listFixedValues(parameter).filter(value => typeof value === 'string');
}

/** Whether the user has entered nothing. A reference is never empty. */
export function isEmptyParameter(parameter: Parameter | undefined): boolean {
  switch (parameter?.source) {
    case undefined:
    case 'fixed':
      return listFixedValues(parameter).length === 0;
    case 'text':
      return parameter.parts.every(
        part => typeof part === 'string' && part.trim() === '',
      );
    case 'cells':
      return Object.values(parameter.cells).every(isEmptyParameter);
    default:
      return false;
  }
}
