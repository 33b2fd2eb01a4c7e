import { indexById } from '../../models/arrays';
import { RecordNotFoundError } from '../../models/errors';
import type { OperationOptions } from '../../models/operations';
import { ObjectRepository } from '../../repositories/ObjectRepository';
import { dropCyclicDependencies } from '../links/dependencyCycles';
import type { WriteTransaction } from '../objects/WriteTransaction';
import { restoreCustomTypes } from '../types/restoreCustomTypes';
import { restoreUniverse } from '../universes/universeDeletion';
import { buildDeletions, listObjectsToRestore } from './ownedObjects';

export interface RestoreResult {
  /** The number of dependency links that were dropped because they would close a cycle. */
  droppedDependencyCount: number;
}

/** Moves the objects to Trash with those that they own. Ignores ids that are missing or already deleted. */
export async function deleteObjects(
  transaction: WriteTransaction,
  objectIds: readonly string[],
): Promise<void> {
  const objects = await new ObjectRepository(transaction.sql).findByIds(
    objectIds,
  );
  const liveObjects = objects.filter(object => object.deletedAt === null);
  await transaction.saveObjects(await buildDeletions(transaction, liveObjects));
}

/** Also restores each deleted universe, custom type and owner that the objects belong to. `options` apply to the universes. */
export async function restoreObjects(
  transaction: WriteTransaction,
  objectIds: readonly string[],
  options: OperationOptions = {},
): Promise<RestoreResult> {
  const objects = await new ObjectRepository(transaction.sql).findByIds(
    objectIds,
  );
  const objectsById = indexById(objects);
  const missingId = objectIds.find(id => !objectsById.has(id));
  if (missingId !== undefined) {
    throw new RecordNotFoundError('object', missingId);
  }

  const deletedObjects = await listObjectsToRestore(
    transaction.sql,
    objects.filter(object => object.deletedAt !== null),
  );
  const universeIds = new Set(deletedObjects.map(object => object.universeId));
  let droppedDependencyCount = 0;
  for (const universeId of universeIds) {
    const result = await restoreUniverse(transaction, universeId, options);
    droppedDependencyCount += result.droppedDependencyCount;
  }
  await restoreCustomTypes(
    transaction,
    deletedObjects.map(object => object.typeId),
  );
  await transaction.saveObjects(
    deletedObjects.map(object => ({ ...object, deletedAt: null })),
  );
  droppedDependencyCount += await dropCyclicDependencies(
    transaction,
    deletedObjects.map(object => object.id),
  );
  return { droppedDependencyCount };
}
