import { splitIntoChunks } from '../../models/arrays';
import { RecordNotFoundError } from '../../models/errors';
import type { FieldDefinition, FieldKind } from '../../models/fields';
import type { CustomType } from '../../models/records';
import type { DeviceLocale } from '../../platform/DeviceLocale';
import { CustomTypeRepository } from '../../repositories/CustomTypeRepository';
import { TypeUsageRepository } from '../../repositories/TypeUsageRepository';
import { applyFieldChange, buildField } from '../fields/changeFields';
import type { FieldChange } from '../fields/FieldChange';
import { getNumberSymbols } from '../fields/numberText';
import { validateName } from '../fields/validateName';
import type { DataStore } from '../objects/DataStore';
import type { WriteTransaction } from '../objects/WriteTransaction';
import {
  deleteObjects,
  restoreObjects,
  type RestoreResult,
} from '../trash/objectDeletion';
import { restoreCustomTypes } from './restoreCustomTypes';
import { listUnavailableTypeNames } from './typeNames';

const PAGE_SIZE = 200;

export type TypeDetails = Pick<
  CustomType,
  'id' | 'universeId' | 'name' | 'icon' | 'color'
>;

async function getLiveType(
  transaction: WriteTransaction,
  typeId: string,
): Promise<CustomType> {
  const customType = await new CustomTypeRepository(transaction.sql).findById(
    typeId,
  );
  if (customType === null || customType.deletedAt !== null) {
    throw new RecordNotFoundError('objectType', typeId);
  }
  return customType;
}

export class CustomTypeService {
  private readonly dataStore: DataStore;
  private readonly deviceLocale: DeviceLocale;

  constructor(dataStore: DataStore, deviceLocale: DeviceLocale) {
    this.dataStore = dataStore;
    this.deviceLocale = deviceLocale;
  }

  listAllTypes(): Promise<CustomType[]> {
    return this.dataStore.runRead(sql =>
      new CustomTypeRepository(sql).listAllTypes(),
    );
  }

  /** Includes objects in Trash. */
  async countFieldValues(typeId: string, fieldKey: string): Promise<number> {
    const objectIds = await this.dataStore.runRead(sql =>
      new TypeUsageRepository(sql).listIdsWithField(typeId, fieldKey),
    );
    return objectIds.length;
  }

  /** Creates the type, with no fields, when its id is new. */
  saveType(details: TypeDetails): Promise<void> {
    return this.dataStore.runWrite(async transaction => {
      const allTypes = await new CustomTypeRepository(
        transaction.sql,
      ).listAllTypes();
      const storedType = allTypes.find(type => type.id === details.id);
      // Sync can give two types one name, which must not block their other edits.
      const name =
        details.name === storedType?.name
          ? details.name
          : validateName(
              details.name,
              'type',
              listUnavailableTypeNames(details, allTypes),
            );
      const baseType = storedType ?? {
        ...transaction.createBaseRecord(),
        fields: [],
      };
      await transaction.saveCustomTypes([{ ...baseType, ...details, name }]);
    });
  }

  addField(
    typeId: string,
    label: string,
    kind: FieldKind,
  ): Promise<FieldDefinition> {
    return this.dataStore.runWrite(async transaction => {
      const customType = await getLiveType(transaction, typeId);
      const field = buildField(transaction, customType.fields, label, kind);
      await transaction.saveCustomTypes([
        { ...customType, fields: [...customType.fields, field] },
      ]);
      return field;
    });
  }

  /** Changes the definition and the values of the type's objects in one transaction. */
  changeField(
    typeId: string,
    fieldKey: string,
    change: FieldChange,
  ): Promise<void> {
    return this.dataStore.runWrite(async transaction => {
      const customType = await getLiveType(transaction, typeId);
      const usageRepository = new TypeUsageRepository(transaction.sql);
      const fields = await applyFieldChange(
        {
          transaction,
          numberSymbols: getNumberSymbols(this.deviceLocale.getLanguageTag()),
          listObjectIds: () =>
            usageRepository.listIdsWithField(typeId, fieldKey),
        },
        customType.fields,
        fieldKey,
        change,
      );
      await transaction.saveCustomTypes([{ ...customType, fields }]);
    });
  }

  /** Moves the type's objects to Trash, with the same `deletedAt` as the type. */
  deleteType(typeId: string): Promise<void> {
    return this.dataStore.runWrite(async transaction => {
      const customType = await getLiveType(transaction, typeId);
      const objectIds = await new TypeUsageRepository(
        transaction.sql,
      ).listLiveIds(typeId);
      for (const pageIds of splitIntoChunks(objectIds, PAGE_SIZE)) {
        await deleteObjects(transaction, pageIds);
      }
      await transaction.saveCustomTypes([
        { ...customType, deletedAt: transaction.currentTime },
      ]);
    });
  }

  /** Also restores the objects that were deleted with the type, but not those deleted earlier. */
  restoreType(typeId: string): Promise<RestoreResult> {
    return this.dataStore.runWrite(async transaction => {
      const { sql } = transaction;
      const customType = await new CustomTypeRepository(sql).findById(typeId);
      const objectIds = customType?.deletedAt
        ? await new TypeUsageRepository(sql).listIdsDeletedAt(
            typeId,
            customType.deletedAt,
          )
        : [];
      await restoreCustomTypes(transaction, [typeId]);
      let droppedDependencyCount = 0;
      for (const pageIds of splitIntoChunks(objectIds, PAGE_SIZE)) {
        const result = await restoreObjects(transaction, pageIds);
        droppedDependencyCount += result.droppedDependencyCount;
      }
      return { droppedDependencyCount };
    });
  }
}
