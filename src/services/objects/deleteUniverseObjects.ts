import { MAX_PARAMETER_COUNT } from '../../database/SqlExecutor';
import { splitIntoChunks } from '../../models/arrays';
import { reportProgress, type OperationOptions } from '../../models/operations';
import { FieldCountRepository } from '../../repositories/FieldCountRepository';
import { ObjectIndexRepository } from '../../repositories/ObjectIndexRepository';
import {
  ObjectRepository,
  type ObjectKey,
} from '../../repositories/ObjectRepository';
import { TypeCountRepository } from '../../repositories/TypeCountRepository';
import { UniverseContentRepository } from '../../repositories/UniverseContentRepository';
import { deleteCellIndexes } from '../tables/cellIndex';
import type { WriteTransaction } from './WriteTransaction';

/** Reads the derived tables, so it must run while the objects are live. */
async function addToChangeSet(
  { sql, changes }: WriteTransaction,
  universeId: string,
  objectKeys: readonly ObjectKey[],
): Promise<void> {
  const typeCounts = await new TypeCountRepository(sql).listCounts();
  const relatedIds = await new UniverseContentRepository(
    sql,
  ).listRelatedObjectIds(universeId);
  changes.recordKinds.add('object');
  changes.universeIds.add(universeId);
  objectKeys.forEach(({ id }) => changes.objectIds.add(id));
  relatedIds.forEach(id => changes.relatedObjectIds.add(id));
  typeCounts
    .filter(count => count.universeId === universeId)
    .forEach(({ typeId }) => changes.typeIds.add(typeId));
}

/**
 * Has the effect of saving each live object of the universe with `deletedAt`,
 * but reads and writes none of their content.
 */
export async function deleteUniverseObjects(
  transaction: WriteTransaction,
  universeId: string,
  deletedAt: number,
  options: OperationOptions,
): Promise<void> {
  const { sql } = transaction;
  const objectKeys = await new UniverseContentRepository(
    sql,
  ).listLiveObjectKeys(universeId);
  await addToChangeSet(transaction, universeId, objectKeys);

  let completedCount = 0;
  for (const page of splitIntoChunks(objectKeys, MAX_PARAMETER_COUNT)) {
    const rowIds = page.map(({ rowId }) => rowId);
    await transaction.saveRevisions(
      'object',
      page.map(({ id }) => ({ id, deletedAt })),
    );
    await new ObjectRepository(sql).copyRevisionTimes(rowIds);
    await new ObjectIndexRepository(sql).deleteEntries(rowIds);
    completedCount += page.length;
    reportProgress(options, { completedCount, totalCount: objectKeys.length });
  }
  await deleteCellIndexes(sql, universeId);
  await new FieldCountRepository(sql).deleteUniverseEntries(universeId);
  await new TypeCountRepository(sql).deleteUniverseEntries(universeId);
}
