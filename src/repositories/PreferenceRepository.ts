import type { Preference } from '../models/preferences';
import { Repository } from './Repository';

export class PreferenceRepository extends Repository {
  async getValue<Value>(preference: Preference<Value>): Promise<Value> {
    const row = await this.sql.selectFirstRow<{ value: string }>(
      'SELECT value FROM preferences WHERE key = ?',
      [preference.key],
    );
    return row === null
      ? preference.defaultValue
      : preference.schema.parse(JSON.parse(row.value));
  }

  storeValue<Value>(
    preference: Preference<Value>,
    value: Value,
  ): Promise<void> {
    return this.sql.executeStatement(
      'INSERT OR REPLACE INTO preferences (key, value) VALUES (?, ?)',
      [preference.key, JSON.stringify(preference.schema.parse(value))],
    );
  }
}
