import type { SqlExecutor } from '../../database/SqlExecutor';
import { indexById } from '../../models/arrays';
import { getBodyDefinition } from '../../models/objectTypes';
import type { DataObject } from '../../models/records';
import { ContainerRepository } from '../../repositories/ContainerRepository';
import { ObjectRepository } from '../../repositories/ObjectRepository';
import type { WriteTransaction } from '../objects/WriteTransaction';

function isOwner({ typeId }: Pick<DataObject, 'typeId'>): boolean {
  return getBodyDefinition(typeId).ownsContainedObjects === true;
}

/** Returns the deleted versions of `objects` and of the live objects that they own. */
export async function buildDeletions(
  { sql, currentTime }: WriteTransaction,
  objects: readonly DataObject[],
): Promise<DataObject[]> {
  const repository = new ContainerRepository(sql);
  const deletions = indexById(
    objects.map(object => ({ ...object, deletedAt: currentTime })),
  );
  for (const owner of objects.filter(isOwner)) {
    // `deletedAt` identifies what to restore, so no earlier deletion in the container may share it.
    const deletedAt = Math.max(
      currentTime,
      (await repository.getLastDeletionTime(owner.id)) + 1,
    );
    for (const object of [
      owner,
      ...(await repository.listContainedObjects(owner.id)),
    ]) {
      deletions.set(object.id, { ...object, deletedAt });
    }
  }
  return [...deletions.values()];
}

/** Adds each object's deleted owner, and the objects that were deleted with an owner. */
export async function listObjectsToRestore(
  sql: SqlExecutor,
  deletedObjects: readonly DataObject[],
): Promise<DataObject[]> {
  const containerIds = new Set(
    deletedObjects.flatMap(object => object.containerId ?? []),
  );
  const containers = await new ObjectRepository(sql).findByIds([
    ...containerIds,
  ]);
  const ownersById = indexById(
    [...containers, ...deletedObjects].filter(isOwner),
  );
  const objectsById = indexById(deletedObjects);
  for (const owner of ownersById.values()) {
    if (owner.deletedAt !== null) {
      const ownedObjects = await new ContainerRepository(sql).listDeletedWith(
        owner.id,
        owner.deletedAt,
      );
      [owner, ...ownedObjects].forEach(object =>
        objectsById.set(object.id, object),
      );
    }
  }
  // The owner may have moved to another universe since the object was deleted.
  return Array.from(objectsById.values(), object => ({
    ...object,
    universeId: (ownersById.get(object.containerId ?? '') ?? object).universeId,
  }));
}

/** Returns `objectId`, and the deleted objects that could not be restored without it. */
export async function listIdsToPurge(
  sql: SqlExecutor,
  objectId: string,
): Promise<string[]> {
  const headers = await new ObjectRepository(sql).findHeadersByIds([objectId]);
  return headers.some(header => header.deletedAt !== null && isOwner(header))
    ? [
        objectId,
        ...(await new ContainerRepository(sql).listDeletedIds(objectId)),
      ]
    : [objectId];
}
