import { RecordNotFoundError } from '../../models/errors';
import type { OperationOptions } from '../../models/operations';
import {
  UniverseContentRepository,
  type ContentFilter,
} from '../../repositories/UniverseContentRepository';
import { UniverseRepository } from '../../repositories/UniverseRepository';
import { dropCyclicDependencies } from '../links/dependencyCycles';
import { deleteUniverseObjects } from '../objects/deleteUniverseObjects';
import type { WriteTransaction } from '../objects/WriteTransaction';
import type { RestoreResult } from '../trash/objectDeletion';
import { readObjectPages, readUniverseDefinitions } from './universeContent';
import { getVisibleUniverse } from './universeRecords';

/** Sets `deletedAt` on the custom types, saved queries and automations that `filter` selects. */
async function setDefinitionsDeletedAt(
  transaction: WriteTransaction,
  filter: ContentFilter,
  deletedAt: number | null,
): Promise<void> {
  const { customTypes, savedQueries, automations } =
    await readUniverseDefinitions(transaction.sql, filter);
  await transaction.saveCustomTypes(
    customTypes.map(type => ({ ...type, deletedAt })),
  );
  await transaction.saveSavedQueries(
    savedQueries.map(query => ({ ...query, deletedAt })),
  );
  await transaction.saveAutomations(
    automations.map(automation => ({ ...automation, deletedAt })),
  );
}

/** Returns the ids of the restored objects. */
async function restoreUniverseObjects(
  transaction: WriteTransaction,
  filter: ContentFilter,
  options: OperationOptions,
): Promise<string[]> {
  const pages = await readObjectPages(transaction.sql, filter, options);
  const objectIds: string[] = [];
  await pages.forEachObjectPage(async storedObjects => {
    await transaction.restoreStoredObjects(storedObjects);
    objectIds.push(...storedObjects.map(({ object }) => object.id));
  });
  return objectIds;
}

/** `deletedAt` identifies what to restore, so no earlier deletion in the universe may share it. */
async function findUnusedDeletionTime(
  transaction: WriteTransaction,
  universeId: string,
): Promise<number> {
  const repository = new UniverseContentRepository(transaction.sql);
  let deletedAt = transaction.currentTime;
  while (await repository.hasRecords({ universeId, deletedAt })) {
    deletedAt += 1;
  }
  return deletedAt;
}

/** Gives the universe and its live records one `deletedAt`. */
export async function deleteUniverse(
  transaction: WriteTransaction,
  universeId: string,
  options: OperationOptions = {},
): Promise<void> {
  const universe = await getVisibleUniverse(transaction.sql, universeId);
  // A visible universe can already be deleted. Its remaining objects then join that deletion.
  const deletedAt =
    universe.deletedAt ??
    (await findUnusedDeletionTime(transaction, universeId));
  await transaction.saveUniverses([{ ...universe, deletedAt }]);
  await setDefinitionsDeletedAt(
    transaction,
    { universeId, deletedAt: null },
    deletedAt,
  );
  await deleteUniverseObjects(transaction, universeId, deletedAt, options);
}

/** Restores the universe and only what was deleted with it. Does nothing to a live universe. */
export async function restoreUniverse(
  transaction: WriteTransaction,
  universeId: string,
  options: OperationOptions = {},
): Promise<RestoreResult> {
  const universe = await new UniverseRepository(transaction.sql).findById(
    universeId,
  );
  if (universe === null) {
    throw new RecordNotFoundError('universe', universeId);
  }
  if (universe.deletedAt === null) {
    return { droppedDependencyCount: 0 };
  }
  await transaction.saveUniverses([{ ...universe, deletedAt: null }]);
  const filter = { universeId, deletedAt: universe.deletedAt };
  await setDefinitionsDeletedAt(transaction, filter, null);
  const objectIds = await restoreUniverseObjects(transaction, filter, options);
  return {
    droppedDependencyCount: await dropCyclicDependencies(
      transaction,
      objectIds,
    ),
  };
}
