import { isGeneratedFieldKey, type FieldDefinition } from '../models/fields';
import { convertToField } from '../models/objectTypes/table';
import { useObjectTypes } from './useObjectTypes';
import { useRowColumns, type RowIdentity } from './useRowColumns';

/** Returns null for a field that the object's type or table no longer defines. */
export type GetFieldLabel = (key: string) => string | null;

export function findFieldLabel(
  fields: readonly FieldDefinition[],
  key: string,
): string | null {
  return (
    fields.find(field => field.key === key)?.label ??
    (isGeneratedFieldKey(key) ? null : key)
  );
}

export function useFieldLabels(object: RowIdentity): GetFieldLabel {
  const type = useObjectTypes().getType(object.typeId);
  const columns = useRowColumns([object])(object);
  const fields = [...type.fields, ...columns.map(convertToField)];
  return key => findFieldLabel(fields, key);
}
