import type { CustomType } from '../../models/records';
import { CustomTypeRepository } from '../../repositories/CustomTypeRepository';
import type { DataStore } from '../objects/DataStore';

export class CustomTypeService {
  private readonly dataStore: DataStore;

  constructor(dataStore: DataStore) {
    this.dataStore = dataStore;
  }

  listAllTypes(): Promise<CustomType[]> {
    return this.dataStore.runRead(sql =>
      new CustomTypeRepository(sql).listAllTypes(),
    );
  }
}
