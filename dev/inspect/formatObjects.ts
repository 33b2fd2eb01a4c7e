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
import { getTableId } from '../../src/models/objectTypes/table';
import type { ObjectHeader } from '../../src/models/records';
import type { Services } from '../../src/services/createServices';
import { omitError } from '../../src/services/tables/cellValues';

/** Adds the cells of each table row to its fields, by column label. */
async function addCells(
  { tableService }: Services,
  objects: readonly ObjectHeader[],
): Promise<ObjectHeader[]> {
  const cellsByRowId = new Map<string, ObjectHeader['fields']>();
  for (const tableId of new Set(
    objects.flatMap(object => getTableId(object) ?? []),
  )) {
    const { columns, rows } = await tableService.readTable(tableId);
    for (const { id, cells } of rows) {
      cellsByRowId.set(
        id,
        Object.fromEntries(
          columns.map(({ label }, index) => [label, omitError(cells[index])]),
        ),
      );
    }
  }
  return objects.map(object => ({
    ...object,
    fields: { ...cellsByRowId.get(object.id), ...object.fields },
  }));
}

/** Returns one line of JSON per object. It holds no ids, so the same input gives the same lines. */
export async function formatObjects(
  services: Services,
  headers: readonly ObjectHeader[],
): Promise<string[]> {
  const objects = await addCells(services, headers);
  const targetIds = objects
    .flatMap(object => Object.values(object.fields).flatMap(listScalarValues))
    .filter(isLinkValue)
    .map(link => link.objectId);
  const targets = indexById(
    await services.objectService.listLiveHeaders(
      Array.from(new Set(targetIds)),
    ),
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
