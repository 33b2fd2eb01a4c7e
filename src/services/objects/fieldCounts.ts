import type { SqlExecutor } from '../../database/SqlExecutor';
import { listScalarValues, type FieldValue } from '../../models/fields';
import { getIndexedValueKind } from '../../models/indexedValues';
import type { DataObject } from '../../models/records';
import {
  FieldCountRepository,
  type FieldCount,
  type FieldShape,
} from '../../repositories/FieldCountRepository';

type ObjectVersion = Omit<DataObject, 'body'>;

function listShapes(value: FieldValue): FieldShape[] {
  const kinds = listScalarValues(value).map(getIndexedValueKind);
  if (kinds.length === 0) {
    return ['empty'];
  }
  return kinds.length === 1 ? kinds : ['list', ...kinds];
}

function getCountKey(count: FieldCount): string {
  return `${count.universeId}/${count.typeId}/${count.shape}/${count.fieldKey}`;
}

function addDeltas(
  deltas: Map<string, FieldCount>,
  version: ObjectVersion | null,
  amount: number,
): void {
  if (version === null || version.deletedAt !== null) {
    return;
  }
  const { universeId, typeId } = version;
  for (const [fieldKey, value] of Object.entries(version.fields)) {
    for (const shape of listShapes(value)) {
      const delta = { universeId, typeId, fieldKey, shape, valueCount: amount };
      const key = getCountKey(delta);
      delta.valueCount += deltas.get(key)?.valueCount ?? 0;
      deltas.set(key, delta);
    }
  }
}

/** Runs no statement when the writes change only values, not their shapes. */
export async function updateFieldCounts(
  sql: SqlExecutor,
  writes: readonly { previous: ObjectVersion | null; object: ObjectVersion }[],
): Promise<void> {
  const deltasByKey = new Map<string, FieldCount>();
  for (const { previous, object } of writes) {
    addDeltas(deltasByKey, previous, -1);
    addDeltas(deltasByKey, object, 1);
  }
  const deltas = [...deltasByKey.values()].filter(
    delta => delta.valueCount !== 0,
  );

  const repository = new FieldCountRepository(sql);
  const typeIds = [...new Set(deltas.map(delta => delta.typeId))];
  const storedCounts = await repository.listCounts(typeIds);
  const countsByKey = new Map(
    storedCounts.map(count => [getCountKey(count), count.valueCount]),
  );
  await repository.storeCounts(
    deltas.map(delta => ({
      ...delta,
      valueCount: delta.valueCount + (countsByKey.get(getCountKey(delta)) ?? 0),
    })),
  );
}
