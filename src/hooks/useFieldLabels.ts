import { useCallback } from 'react';
import { isGeneratedFieldKey } from '../models/fields';
import { convertToField } from '../models/objectTypes/table';
import { useObjectTypes } from './useObjectTypes';
import { useRowColumns, type RowIdentity } from './useRowColumns';

/** Returns null for a field that the object's type or table no longer defines. */
export type GetFieldLabel = (key: string) => string | null;

/** Returns a function that gives the field labels of any of `objects`. */
export function useFieldLabelsByObject(
  objects: readonly RowIdentity[],
): (object: RowIdentity) => GetFieldLabel {
  const { getType } = useObjectTypes();
  const getRowColumns = useRowColumns(objects);

  return useCallback(
    object => {
      const fields = [
        ...getType(object.typeId).fields,
        ...getRowColumns(object).map(convertToField),
      ];
      return key =>
        fields.find(field => field.key === key)?.label ??
        (isGeneratedFieldKey(key) ? null : key);
    },
    [getRowColumns, getType],
  );
}

export function useFieldLabels(object: RowIdentity): GetFieldLabel {
  const getFieldLabels = useFieldLabelsByObject([object]);
  return getFieldLabels(object);
}
