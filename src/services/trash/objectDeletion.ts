import { indexById } from '../../models/arrays';
import { RecordNotFoundError } from '../../models/errors';
import { ObjectRepository } from '../../repositories/ObjectRepository';
import { dropCyclicDependencies } from '../links/dependencyCycles';
import type { WriteTransaction } from '../objects/WriteTransaction';
import { restoreCustomTypes } from '../types/restoreCustomTypes';
import { restoreUniverse } from '../universes/universeDeletion';

export interface RestoreResult {
  /** The number of dependency links that were dropped because they would close a cycle. */
  droppedDependencyCount: number;
}

/** Moves the objects to Trash. Ignores ids that are missing or already deleted. */
export async function deleteObjects(
  transaction: WriteTransaction,
  objectIds: readonly string[],
): Promise<void> {
  const objects = await new ObjectRepository(transaction.sql).findByIds(
    objectIds,
  );
  await transaction.saveObjects(
    objects
      .filter(object => object.deletedAt === null)
      .map(object => ({ ...object, deletedAt: transaction.currentTime })),
  );
}

/** Also restores each deleted universe and custom type that the objects belong to. */
export async function restoreObjects(
  transaction: WriteTransaction,
  objectIds: readonly string[],
): Promise<RestoreResult> {
  const objects = await new ObjectRepository(transaction.sql).findByIds(
    objectIds,
  );
  const objectsById = indexById(objects);
  const missingId = objectIds.find(id => !objectsById.has(id));
  if (missingId !== undefined) {
    throw new RecordNotFoundError('object', missingId);
  }

  const deletedObjects = objects.filter(object => object.deletedAt !== null);
  const universeIds = new Set(deletedObjects.map(object => object.universeId));
  let droppedDependencyCount = 0;
  for (const universeId of universeIds) {
    const result = await restoreUniverse(transaction, universeId);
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
