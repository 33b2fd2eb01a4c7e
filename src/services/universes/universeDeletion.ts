import { RecordNotFoundError } from '../../models/errors';
import type { OperationOptions } from '../../models/operations';
import {
  UniverseContentRepository,
  type ContentFilter,
} from '../../repositories/UniverseContentRepository';
import { UniverseRepository } from '../../repositories/UniverseRepository';
import { dropCyclicDependencies } from '../links/dependencyCycles';
import type { WriteTransaction } from '../objects/WriteTransaction';
import type { RestoreResult } from '../trash/objectDeletion';
import { readUniverseContent } from './universeContent';
import { getVisibleUniverse } from './universeRecords';

/** Sets `deletedAt` on the records that `filter` selects. Returns the ids of the objects among them. */
async function setContentDeletedAt(
  transaction: WriteTransaction,
  filter: ContentFilter,
  deletedAt: number | null,
  options: OperationOptions,
): Promise<string[]> {
  const content = await readUniverseContent(transaction.sql, filter, options);
  await transaction.saveCustomTypes(
    content.customTypes.map(type => ({ ...type, deletedAt })),
  );
  await transaction.saveSavedQueries(
    content.savedQueries.map(query => ({ ...query, deletedAt })),
  );
  await transaction.saveAutomations(
    content.automations.map(automation => ({ ...automation, deletedAt })),
  );
  const objectIds: string[] = [];
  await content.forEachObjectPage(async objects => {
    await transaction.saveObjects(
      objects.map(object => ({ ...object, deletedAt })),
    );
    objectIds.push(...objects.map(object => object.id));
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
  await setContentDeletedAt(
    transaction,
    { universeId, deletedAt: null },
    deletedAt,
    options,
  );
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
  const objectIds = await setContentDeletedAt(
    transaction,
    { universeId, deletedAt: universe.deletedAt },
    null,
    options,
  );
  return {
    droppedDependencyCount: await dropCyclicDependencies(
      transaction,
      objectIds,
    ),
  };
}
