import { useObjectTypes } from '../../../hooks/useObjectTypes';
import { isGeneratedFieldKey } from '../../../models/fields';

/** Returns null for a field that its type no longer defines. */
export type GetFieldLabel = (key: string) => string | null;

export function useFieldLabels(typeId: string): GetFieldLabel {
  const { fields } = useObjectTypes().getType(typeId);
  return key =>
    fields.find(field => field.key === key)?.label ??
    (isGeneratedFieldKey(key) ? null : key);
}
