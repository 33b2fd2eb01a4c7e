import { isImageValue, listScalarValues } from './fields';
import { getBodyDefinition } from './objectTypes';
import type { DataObject } from './records';

/** Returns the distinct asset keys in the object's body and image fields. */
export function listAssetKeys(object: DataObject): string[] {
  const assetKeys = new Set(
    getBodyDefinition(object.typeId).getAssetKeys?.(object.body),
  );
  for (const value of Object.values(object.fields)) {
    for (const image of listScalarValues(value).filter(isImageValue)) {
      assetKeys.add(image.assetKey);
    }
  }
  return Array.from(assetKeys);
}
