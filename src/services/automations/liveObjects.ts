import type { SqlExecutor } from '../../database/SqlExecutor';
import { indexById, splitIntoChunks } from '../../models/arrays';
import type { ParameterKey } from '../../models/automations/ParameterDescriptor';
import {
  createObjectItem,
  type ObjectItem,
} from '../../models/automations/values';
import { RecordNotFoundError } from '../../models/errors';
import type {
  BaseRecord,
  DataObject,
  ObjectHeader,
} from '../../models/records';
import { hasSameContent } from '../../models/versions';
import { ObjectRepository } from '../../repositories/ObjectRepository';
import type { WriteTransaction } from '../objects/WriteTransaction';
import type { StepContext } from './StepDefinition';

// Bounds the bodies that a write holds in memory.
const PAGE_SIZE = 500;

/** Throws `RecordNotFoundError` when an id has no live record. */
function orderLiveRecords<Model extends BaseRecord>(
  ids: readonly string[],
  records: readonly Model[],
): Model[] {
  const recordsById = indexById(records);
  return ids.map(id => {
    const record = recordsById.get(id);
    if (record?.deletedAt !== null) {
      throw new RecordNotFoundError('object', id);
    }
    return record;
  });
}

/** In the order of `ids`. Throws `RecordNotFoundError` for a deleted object. */
export async function getLiveHeaders(
  sql: SqlExecutor,
  ids: readonly string[],
): Promise<ObjectHeader[]> {
  return orderLiveRecords(
    ids,
    await new ObjectRepository(sql).findHeadersByIds(ids),
  );
}

async function getLiveObjects<Body>(
  sql: SqlExecutor,
  ids: readonly string[],
): Promise<DataObject<Body>[]> {
  const objects = await new ObjectRepository(sql).findByIds(ids);
  return orderLiveRecords(ids, objects) as DataObject<Body>[];
}

/** Saves the objects that `applyUpdate` changes. Returns all of them. */
export async function updateObjects<Body>(
  transaction: WriteTransaction,
  ids: readonly string[],
  applyUpdate: (object: DataObject<Body>) => DataObject<Body>,
): Promise<ObjectItem[]> {
  const items: ObjectItem[] = [];
  for (const pageIds of splitIntoChunks(ids, PAGE_SIZE)) {
    const storedObjects = await getLiveObjects<Body>(transaction.sql, pageIds);
    const objects = storedObjects.map(applyUpdate);
    await transaction.saveObjects(
      objects.filter(
        (object, index) => !hasSameContent(object, storedObjects[index]),
      ),
    );
    items.push(...objects.map(createObjectItem));
  }
  return items;
}

/** Reads the bodies of the objects in the parameter `key`. */
export async function readBodies<Body>(
  { args, runRead }: StepContext,
  key: ParameterKey,
): Promise<Body[]> {
  const objects = await runRead(sql =>
    getLiveObjects<Body>(sql, args.listObjectIds(key)),
  );
  return objects.map(object => object.body);
}

/** Updates the bodies of the objects in the parameter `key`, in one transaction. */
export function updateBodies<Body>(
  { args, runWrite }: StepContext,
  key: ParameterKey,
  updateBody: (body: Body, transaction: WriteTransaction) => Body,
): Promise<ObjectItem[]> {
  return runWrite(transaction =>
    updateObjects<Body>(transaction, args.listObjectIds(key), object => ({
      ...object,
      body: updateBody(object.body, transaction),
    })),
  );
}
