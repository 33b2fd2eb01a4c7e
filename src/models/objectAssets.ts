import { isImageValue, listScalarValues } from './fields';
import { getBodyDefinition } from './objectTypes';
import type { DataObject } from './records';

/** Returns the distinct asset keys in the object's body and image fields. */
export function listAssetKeys(object: DataObject): string[] {
  const bodyKeys =
    getBodyDefinition(object.typeId).getAssetKeys?.(object.body) ?? [];
  const fieldKeys = Object.values(object.fields)
    .flatMap(listScalarValues)
    .filter(isImageValue)
    .map(image => image.assetKey);
  return Array.from(new Set(bodyKeys.concat(fieldKeys)));
}
