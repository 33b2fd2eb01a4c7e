import {
  isLinkValue,
  listScalarValues,
  mapScalarValues,
  type FieldValue,
  type ScalarValue,
} from './fields';
import { getBodyDefinition } from './objectTypes';
import type { IdMapper } from './objectTypes/ObjectTypeDefinition';
import type { DataObject } from './records';

/** A mention of another object that is part of an object's own content, unlike a `Link`. */
export interface ObjectReference {
  targetId: string;
  origin: 'body' | 'container' | 'field';
  /** Empty unless `origin` is `field`. */
  fieldKey: string;
}

export function listObjectReferences(object: DataObject): ObjectReference[] {
  const definition = getBodyDefinition(object.typeId);
  const bodyIds = definition.getReferencedIds?.(object.body) ?? [];
  const references: ObjectReference[] = bodyIds.map(targetId => ({
    targetId,
    origin: definition.isContainer ? 'container' : 'body',
    fieldKey: '',
  }));
  for (const [fieldKey, value] of Object.entries(object.fields)) {
    for (const link of listScalarValues(value).filter(isLinkValue)) {
      references.push({ targetId: link.objectId, origin: 'field', fieldKey });
    }
  }
  return references.filter(reference => reference.targetId !== object.id);
}

function remapScalarValue(value: ScalarValue, mapId: IdMapper): ScalarValue {
  return isLinkValue(value) ? { objectId: mapId(value.objectId) } : value;
}

function remapFieldValue(value: FieldValue, mapId: IdMapper): FieldValue {
  return mapScalarValues(value, element => remapScalarValue(element, mapId));
}

/** Passes the object's own id, and every id inside it, through `mapId`. */
export function remapObjectIds(
  object: DataObject,
  mapId: IdMapper,
): DataObject {
  const definition = getBodyDefinition(object.typeId);
  const fieldEntries = Object.entries(object.fields).map(
    ([key, value]) => [key, remapFieldValue(value, mapId)] as const,
  );
  return {
    ...object,
    id: mapId(object.id),
    universeId: mapId(object.universeId),
    typeId: mapId(object.typeId),
    containerId: object.containerId === null ? null : mapId(object.containerId),
    fields: Object.fromEntries(fieldEntries),
    body: definition.remapIds?.(object.body, mapId) ?? object.body,
  };
}
