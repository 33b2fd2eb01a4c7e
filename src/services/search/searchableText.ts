import { isInstant } from '../../models/dates';
import { listScalarValues, type FieldValues } from '../../models/fields';
import { getBodyDefinition } from '../../models/objectTypes';
import type { DataObject } from '../../models/records';

interface FieldText {
  fieldKey: string;
  text: string;
}

/** Omits instants: their stored UTC text can name another day than the one that the user sees. */
export function listFieldTexts(fields: FieldValues): FieldText[] {
  return Object.entries(fields).flatMap(([fieldKey, fieldValue]) =>
    listScalarValues(fieldValue)
      .filter(
        value =>
          typeof value === 'number' ||
          (typeof value === 'string' && !isInstant(value)),
      )
      .map(value => ({ fieldKey, text: String(value) })),
  );
}

/** Returns the text of the object's body and field values. */
export function getSearchableText(object: DataObject): string {
  const bodyText = getBodyDefinition(object.typeId).getSearchText(object.body);
  const fieldTexts = listFieldTexts(object.fields).map(field => field.text);
  return [bodyText, ...fieldTexts].join('\n');
}
