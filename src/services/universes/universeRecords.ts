import type { Universe } from '../../models/records';
import type { WriteTransaction } from '../objects/WriteTransaction';

export async function createUniverse(
  transaction: WriteTransaction,
  name: string,
): Promise<Universe> {
  const [universe] = await transaction.saveUniverses([
    { ...transaction.createBaseRecord(), name, hideUnusedTypes: false },
  ]);
  return universe;
}
