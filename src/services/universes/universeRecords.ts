import type { SqlExecutor } from '../../database/SqlExecutor';
import { RecordNotFoundError } from '../../models/errors';
import type { Universe } from '../../models/records';
import { UniverseRepository } from '../../repositories/UniverseRepository';
import type { WriteTransaction } from '../objects/WriteTransaction';

/** Throws `RecordNotFoundError` unless the universe is one that the user sees in the list. */
export async function getVisibleUniverse(
  sql: SqlExecutor,
  universeId: string,
): Promise<Universe> {
  const universes = await new UniverseRepository(sql).listVisibleUniverses();
  const universe = universes.find(({ id }) => id === universeId);
  if (universe === undefined) {
    throw new RecordNotFoundError('universe', universeId);
  }
  return universe;
}

export async function createUniverse(
  transaction: WriteTransaction,
  name: string,
): Promise<Universe> {
  const [universe] = await transaction.saveUniverses([
    { ...transaction.createBaseRecord(), name, hideUnusedTypes: false },
  ]);
  return universe;
}
