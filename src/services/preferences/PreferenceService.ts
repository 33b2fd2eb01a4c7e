import type { Preference } from '../../models/preferences';
import { PreferenceRepository } from '../../repositories/PreferenceRepository';
import type { DataStore } from '../objects/DataStore';

export class PreferenceService {
  private readonly dataStore: DataStore;

  constructor(dataStore: DataStore) {
    this.dataStore = dataStore;
  }

  getPreference<Value>(preference: Preference<Value>): Promise<Value> {
    return this.dataStore.runRead(sql =>
      new PreferenceRepository(sql).getValue(preference),
    );
  }

  setPreference<Value>(
    preference: Preference<Value>,
    value: Value,
  ): Promise<void> {
    return this.dataStore.runWrite(transaction =>
      transaction.savePreference(preference, value),
    );
  }
}
