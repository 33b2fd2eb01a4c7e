import type { Link } from '../../models/records';
import { LinkRepository } from '../../repositories/LinkRepository';
import type { WriteTransaction } from '../objects/WriteTransaction';
import { findCyclicEdges } from './findCyclicEdges';

/** Takes the first link that touches `objectIds` and lies on a cycle, until none is left. */
function selectLinksToDrop(
  dependencies: readonly Link[],
  objectIds: ReadonlySet<string>,
): Link[] {
  const selectedLinks: Link[] = [];
  let cyclicLinks = findCyclicEdges(dependencies);
  while (true) {
    const selectedLink = cyclicLinks.find(
      link => objectIds.has(link.fromId) || objectIds.has(link.toId),
    );
    if (selectedLink === undefined) {
      return selectedLinks;
    }
    selectedLinks.push(selectedLink);
    cyclicLinks = findCyclicEdges(
      cyclicLinks.filter(link => link !== selectedLink),
    );
  }
}

/**
 * Deletes the dependencies of restored objects that close a cycle, newest first,
 * and returns their count. Call it after the objects have been saved as live.
 */
export async function dropCyclicDependencies(
  transaction: WriteTransaction,
  restoredObjectIds: readonly string[],
): Promise<number> {
  const repository = new LinkRepository(transaction.sql);
  if (!(await repository.hasDependencyFrom(restoredObjectIds))) {
    return 0;
  }
  const links = selectLinksToDrop(
    await repository.listLiveDependencies(),
    new Set(restoredObjectIds),
  );
  await transaction.saveLinks(
    links.map(link => ({ ...link, deletedAt: transaction.currentTime })),
  );
  return links.length;
}
