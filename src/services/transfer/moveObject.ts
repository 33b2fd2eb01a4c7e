import { RecordNotFoundError, UserFacingError } from '../../models/errors';
import { isJsonEqual } from '../../models/json';
import { getBodyDefinition, isBuiltInTypeId } from '../../models/objectTypes';
import type { CustomType } from '../../models/records';
import { foldText } from '../../models/text';
import { ContainerRepository } from '../../repositories/ContainerRepository';
import { CustomTypeRepository } from '../../repositories/CustomTypeRepository';
import type { WriteTransaction } from '../objects/WriteTransaction';
import { getVisibleUniverse } from '../universes/universeRecords';

function hasAllFields(candidate: CustomType, source: CustomType): boolean {
  return source.fields.every(field =>
    candidate.fields.some(candidateField => isJsonEqual(candidateField, field)),
  );
}

/**
 * Returns the id of the type's counterpart in the universe, and creates it if
 * necessary. While a type with other fields has the name, "Client" becomes "Client 2".
 */
async function ensureTypeInUniverse(
  transaction: WriteTransaction,
  typeId: string,
  universeId: string,
): Promise<string> {
  if (isBuiltInTypeId(typeId)) {
    return typeId;
  }
  const allTypes = await new CustomTypeRepository(
    transaction.sql,
  ).listAllTypes();
  const source = allTypes.find(type => type.id === typeId);
  if (source === undefined) {
    throw new RecordNotFoundError('objectType', typeId);
  }
  const typesByName = new Map(
    allTypes
      .filter(type => type.universeId === universeId && type.deletedAt === null)
      .map(type => [foldText(type.name), type]),
  );

  let name = source.name;
  let candidate = typesByName.get(foldText(name));
  let suffix = 1;
  while (candidate !== undefined && !hasAllFields(candidate, source)) {
    suffix += 1;
    name = `${source.name} ${suffix}`;
    candidate = typesByName.get(foldText(name));
  }
  if (candidate !== undefined) {
    return candidate.id;
  }
  const [copy] = await transaction.saveCustomTypes([
    { ...source, ...transaction.createBaseRecord(), universeId, name },
  ]);
  return copy.id;
}

/** Moves the object with the objects that it contains. Ids do not change, so links stay. */
export async function moveObject(
  transaction: WriteTransaction,
  objectId: string,
  universeId: string,
): Promise<void> {
  const object = await transaction.getLiveObject(objectId);
  if (object.universeId === universeId) {
    return;
  }
  if (
    object.containerId !== null &&
    !getBodyDefinition(object.typeId).canLeaveContainer
  ) {
    throw new UserFacingError(
      `A contained object cannot move alone: objectId=${objectId}, containerId=${object.containerId}`,
      'editor.containedMove',
    );
  }
  await getVisibleUniverse(transaction.sql, universeId);

  const objects = [
    { ...object, containerId: null },
    ...(await new ContainerRepository(transaction.sql).listContainedObjects(
      objectId,
    )),
  ];
  for (const sourceTypeId of new Set(objects.map(source => source.typeId))) {
    const typeId = await ensureTypeInUniverse(
      transaction,
      sourceTypeId,
      universeId,
    );
    await transaction.saveObjects(
      objects
        .filter(source => source.typeId === sourceTypeId)
        .map(source => ({ ...source, universeId, typeId })),
    );
  }
}
