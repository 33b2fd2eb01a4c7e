import { listScalarValues } from '../../models/fields';
import { getBodyDefinition } from '../../models/objectTypes';
import type { DataObject } from '../../models/records';

/** Returns the text of the object's body and field values. */
export function getSearchableText(object: DataObject): string {
  const bodyText = getBodyDefinition(object.typeId).getSearchText(object.body);
  const fieldTexts = Object.values(object.fields)
    .flatMap(listScalarValues)
    .filter(value => typeof value === 'string' || typeof value === 'number');
  return [bodyText, ...fieldTexts].join('\n');
}
