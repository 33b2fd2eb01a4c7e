import type { Link } from '../../models/records';
import {
  BodyDependencyRepository,
  type BodyDependency,
} from '../../repositories/BodyDependencyRepository';
import { LinkRepository } from '../../repositories/LinkRepository';
import type { WriteTransaction } from '../objects/WriteTransaction';
import { removeBodyDependency } from './bodyDependencies';
import { findCyclicEdges } from './findCyclicEdges';

type StoredDependency = Link | BodyDependency;

function isBodyDependency(
  dependency: StoredDependency,
): dependency is BodyDependency {
  return 'ownerId' in dependency;
}

function involvesAnyObject(
  dependency: StoredDependency,
  objectIds: ReadonlySet<string>,
): boolean {
  return (
    objectIds.has(dependency.fromId) ||
    objectIds.has(dependency.toId) ||
    (isBodyDependency(dependency) && objectIds.has(dependency.ownerId))
  );
}

/** Takes the first dependency that involves `objectIds` and lies on a cycle, until none is left. */
function selectDependenciesToDrop(
  dependencies: readonly StoredDependency[],
  objectIds: ReadonlySet<string>,
): StoredDependency[] {
  const selectedDependencies: StoredDependency[] = [];
  let cyclicDependencies = findCyclicEdges(dependencies);
  while (true) {
    const selected = cyclicDependencies.find(dependency =>
      involvesAnyObject(dependency, objectIds),
    );
    if (selected === undefined) {
      return selectedDependencies;
    }
    selectedDependencies.push(selected);
    cyclicDependencies = findCyclicEdges(
      cyclicDependencies.filter(dependency => dependency !== selected),
    );
  }
}

/**
 * Drops the dependencies of restored objects that close a cycle, and returns their count.
 * Those in bodies go first, because their objects stay related, and then the newest links.
 * Call it after the objects have been saved as live.
 */
export async function dropCyclicDependencies(
  transaction: WriteTransaction,
  restoredObjectIds: readonly string[],
): Promise<number> {
  const objectIds = new Set(restoredObjectIds);
  const linkRepository = new LinkRepository(transaction.sql);
  const bodyDependencies = await new BodyDependencyRepository(
    transaction.sql,
  ).listLiveDependencies();
  const hasDependencies =
    bodyDependencies.some(dependency =>
      involvesAnyObject(dependency, objectIds),
    ) || (await linkRepository.hasDependencyFrom(restoredObjectIds));
  if (!hasDependencies) {
    return 0;
  }
  const dependencies = selectDependenciesToDrop(
    [...bodyDependencies, ...(await linkRepository.listLiveDependencies())],
    objectIds,
  );
  for (const dependency of dependencies) {
    if (isBodyDependency(dependency)) {
      await removeBodyDependency(transaction, dependency);
    } else {
      await transaction.saveLinks([
        { ...dependency, deletedAt: transaction.currentTime },
      ]);
    }
  }
  return dependencies.length;
}
