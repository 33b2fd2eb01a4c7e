import { ObjectRepository } from '../../repositories/ObjectRepository';
import type { WriteTransaction } from '../objects/WriteTransaction';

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

export async function restoreObjects(
  transaction: WriteTransaction,
  objectIds: readonly string[],
): Promise<RestoreResult> {
  const objects = await new ObjectRepository(transaction.sql).findByIds(
    objectIds,
  );
  await transaction.saveObjects(
    objects
      .filter(object => object.deletedAt !== null)
      .map(object => ({ ...object, deletedAt: null })),
  );
  return { droppedDependencyCount: 0 };
}
