import type { z } from 'zod';
import type { SecureStorage } from '../../platform/SecureStorage';

/** One JSON value in secure storage. Null stands for no value. */
export class SecureItem<Value> {
  constructor(
    private readonly secureStorage: SecureStorage,
    private readonly key: string,
    private readonly schema: z.ZodType<Value>,
  ) {}

  async readValue(): Promise<Value | null> {
    const json = await this.secureStorage.getItem(this.key);
    return json === null ? null : this.schema.parse(JSON.parse(json));
  }

  writeValue(value: Value | null): Promise<void> {
    return value === null
      ? this.secureStorage.deleteItem(this.key)
      : this.secureStorage.setItem(this.key, JSON.stringify(value));
  }
}
