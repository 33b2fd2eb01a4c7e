import {
  getFieldValue,
  listScalarValues,
  type FieldValue,
} from '../../models/fields';
import type { ObjectHeader } from '../../models/records';
import {
  listFilterFields,
  type ResolvedField,
  type ResolvedQuery,
  type UserField,
} from '../../repositories/query/resolvedQuery';

/** One object's value of a field that the query mentions. */
export interface ResultField {
  key: string;
  label: string;
  /** Null when empty. `createdAt` and `updatedAt` are instants, and `table` is a link. */
  value: FieldValue;
}

function readUserField(header: ObjectHeader, field: UserField): ResultField {
  const { label, keys, exclusions } = field;
  const key = keys.find(
    candidate =>
      listScalarValues(getFieldValue(header.fields, candidate)).length > 0 &&
      !exclusions.some(
        ({ typeId, fieldKey }) =>
          typeId === header.typeId && fieldKey === candidate,
      ),
  );
  return key === undefined
    ? { key: keys[0] ?? field.definitions[0].key, label, value: null }
    : { key, label, value: header.fields[key] };
}

/** Returns null for `title` and `type`, which every row shows, and for links, which a header lacks. */
export function readResultField(
  header: ObjectHeader,
  field: ResolvedField,
): ResultField | null {
  if (field.source === 'user') {
    return readUserField(header, field);
  }
  const { label } = field;
  if (label === 'createdAt' || label === 'updatedAt') {
    return { key: label, label, value: new Date(header[label]).toISOString() };
  }
  if (label === 'table') {
    const objectId = header.containerId;
    return {
      key: label,
      label,
      value: objectId === null ? null : { objectId },
    };
  }
  return null;
}

export function listMentionedFields(query: ResolvedQuery): ResolvedField[] {
  return Array.from(new Set([...listFilterFields(query), query.sortField]));
}
