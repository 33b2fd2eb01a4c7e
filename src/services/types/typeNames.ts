import { BUILT_IN_TYPE_IDS } from '../../models/objectTypes';
import type { CustomType } from '../../models/records';

/** Returns the names that `customType` cannot take, because a query could not tell the two types apart. */
export function listUnavailableTypeNames(
  customType: Pick<CustomType, 'id' | 'universeId'>,
  allTypes: readonly CustomType[],
): string[] {
  const siblingTypes = allTypes.filter(
    ({ id, universeId, deletedAt }) =>
      id !== customType.id &&
      universeId === customType.universeId &&
      deletedAt === null,
  );
  return [...BUILT_IN_TYPE_IDS, ...siblingTypes.map(type => type.name)];
}
