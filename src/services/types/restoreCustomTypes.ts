import { CustomTypeRepository } from '../../repositories/CustomTypeRepository';
import { createUniqueName } from '../fields/validateName';
import type { WriteTransaction } from '../objects/WriteTransaction';
import { listUnavailableTypeNames } from './typeNames';

/** Ignores built-in and live types. A type whose name has since been taken gets a number after it. */
export async function restoreCustomTypes(
  transaction: WriteTransaction,
  typeIds: readonly string[],
): Promise<void> {
  const repository = new CustomTypeRepository(transaction.sql);
  const customTypes = await repository.findByIds([...new Set(typeIds)]);
  for (const customType of customTypes.filter(
    type => type.deletedAt !== null,
  )) {
    const name = createUniqueName(
      customType.name,
      listUnavailableTypeNames(customType, await repository.listAllTypes()),
    );
    await transaction.saveCustomTypes([
      { ...customType, name, deletedAt: null },
    ]);
  }
}
