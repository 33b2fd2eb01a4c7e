import { indexById } from '../../src/models/arrays';
import {
  isImageValue,
  isLinkValue,
  listScalarValues,
  listVisibleFields,
  getFieldValue,
  mapScalarValues,
  type ScalarValue,
} from '../../src/models/fields';
import { BUILT_IN_TYPES, isBuiltInTypeId } from '../../src/models/objectTypes';
import type { ObjectHeader } from '../../src/models/records';
import type { Services } from '../../src/services/createServices';

/** Returns one line of JSON per object. It holds no ids, so the same input gives the same lines. */
export async function formatObjects(
  { objectService }: Services,
  objects: readonly ObjectHeader[],
): Promise<string[]> {
  const targetIds = objects
    .flatMap(object => Object.values(object.fields).flatMap(listScalarValues))
    .filter(isLinkValue)
    .map(link => link.objectId);
  const targets = indexById(
    await objectService.listLiveHeaders(Array.from(new Set(targetIds))),
  );

  function formatValue(value: ScalarValue): ScalarValue {
    if (isLinkValue(value)) {
      return targets.get(value.objectId)?.title ?? '';
    }
    return isImageValue(value) ? '[image]' : value;
  }

  return objects.map(({ typeId, title, fields }) => {
    const definitions = isBuiltInTypeId(typeId)
      ? BUILT_IN_TYPES[typeId].fields
      : [];
    const entries = listVisibleFields(definitions, fields).map(
      ({ key, label }) => [
        label,
        mapScalarValues(getFieldValue(fields, key), formatValue),
      ],
    );
    return JSON.stringify({
      typeId,
      title,
      fields: Object.fromEntries(entries),
    });
  });
}
