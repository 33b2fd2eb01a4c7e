import type { Platform } from '../../platform/Platform';

/** A random value that is created on first use. Neither a backup nor a reinstall carries it over. */
export class InstallationToken {
  private pendingValue: Promise<string> | null = null;

  constructor(
    private readonly platform: Pick<Platform, 'idGenerator' | 'secureStorage'>,
    private readonly key: string,
  ) {}

  /** Concurrent first calls share one value. */
  getValue(): Promise<string> {
    return this.pendingValue ?? this.cacheValue(this.loadValue());
  }

  renewValue(): Promise<string> {
    return this.cacheValue(this.createValue());
  }

  private cacheValue(value: Promise<string>): Promise<string> {
    this.pendingValue = value.catch(error => {
      this.pendingValue = null;
      throw error;
    });
    return this.pendingValue;
  }

  private async loadValue(): Promise<string> {
    const storedValue = await this.platform.secureStorage.getItem(this.key);
    return storedValue ?? this.createValue();
  }

  private async createValue(): Promise<string> {
    const value = this.platform.idGenerator.createSecret();
    await this.platform.secureStorage.setItem(this.key, value);
    return value;
  }
}
