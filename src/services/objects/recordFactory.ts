import type { FieldValues } from '../../models/fields';
import {
  BUILT_IN_TYPES,
  getBodyDefinition,
  getFieldRules,
  isBuiltInTypeId,
} from '../../models/objectTypes';
import type { BaseRecord, DataObject } from '../../models/records';

export interface NewObjectInput {
  universeId: string;
  typeId: string;
  containerId?: string | null;
  title?: string;
  fields?: FieldValues;
  body?: unknown;
}

export function createBaseRecord(id: string, currentTime: number): BaseRecord {
  return {
    id,
    createdAt: currentTime,
    updatedAt: currentTime,
    deletedAt: null,
  };
}

/** Fills what `input` omits with the type's defaults. The object is not stored yet. */
export function buildObject(
  baseRecord: BaseRecord,
  input: NewObjectInput,
): DataObject {
  const { universeId, typeId } = input;
  const defaultFieldValues = isBuiltInTypeId(typeId)
    ? BUILT_IN_TYPES[typeId].defaultFieldValues
    : {};
  const fields = { ...defaultFieldValues, ...input.fields };
  return {
    ...baseRecord,
    universeId,
    typeId,
    containerId: input.containerId ?? null,
    title: input.title ?? '',
    isPinned: false,
    fields:
      getFieldRules(typeId).completeNewFields?.(fields, baseRecord.createdAt) ??
      fields,
    body: input.body ?? getBodyDefinition(typeId).createBody(),
  };
}
