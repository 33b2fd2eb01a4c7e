import { indexById } from '../../models/arrays';
import { getBodyDefinition } from '../../models/objectTypes';
import type { Dependency } from '../../models/objectTypes/ObjectTypeDefinition';
import type { DataObject } from '../../models/records';
import type { BodyDependency } from '../../repositories/BodyDependencyRepository';
import { LinkRepository } from '../../repositories/LinkRepository';
import { ObjectRepository } from '../../repositories/ObjectRepository';
import type { WriteTransaction } from '../objects/WriteTransaction';
import { DependencyCycleError } from './linkErrors';

export function listBodyDependencies(object: DataObject): Dependency[] {
  return getBodyDefinition(object.typeId).getDependencies?.(object.body) ?? [];
}

function getDependencyKey({ fromId, toId }: Dependency): string {
  return `${fromId}/${toId}`;
}

function listAddedDependencies(
  previous: DataObject,
  next: DataObject,
): Dependency[] {
  const previousKeys = new Set(
    listBodyDependencies(previous).map(getDependencyKey),
  );
  return listBodyDependencies(next).filter(
    dependency => !previousKeys.has(getDependencyKey(dependency)),
  );
}

/**
 * Collects the dependencies that the transaction adds to the bodies of live objects. The
 * returned function throws `DependencyCycleError` if one of them lies on a cycle. A copy
 * adds no cycle, and a restore has `dropCyclicDependencies`, so neither is checked.
 */
export function trackAddedDependencies(
  transaction: WriteTransaction,
): () => Promise<void> {
  const addedDependencies: Dependency[] = [];

  transaction.observeObjectWrites(async objects => {
    const owners = objects.filter(
      object =>
        object.deletedAt === null && listBodyDependencies(object).length > 0,
    );
    const previousOwners = indexById(
      await new ObjectRepository(transaction.sql).findByIds(
        owners.map(owner => owner.id),
      ),
    );
    for (const owner of owners) {
      const previous = previousOwners.get(owner.id);
      if (previous?.deletedAt === null) {
        addedDependencies.push(...listAddedDependencies(previous, owner));
      }
    }
  });

  return async () => {
    const repository = new LinkRepository(transaction.sql);
    for (const { fromId, toId } of addedDependencies) {
      // The forward path is missing when `toId` is deleted, or a later write removed the dependency.
      if (
        (await repository.hasDependencyPath(toId, fromId)) &&
        (await repository.hasDependencyPath(fromId, toId))
      ) {
        throw new DependencyCycleError(fromId, toId);
      }
    }
  };
}

export async function removeBodyDependency(
  transaction: WriteTransaction,
  dependency: BodyDependency,
): Promise<void> {
  const owner = await transaction.getLiveObject(dependency.ownerId);
  const definition = getBodyDefinition(owner.typeId);
  const body = definition.removeDependency?.(owner.body, dependency);
  await transaction.saveObjects([{ ...owner, body: body ?? owner.body }]);
}
