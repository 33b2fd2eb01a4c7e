import {
  ACCESSIBLE,
  ERROR_CODE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { FileStorage } from '../FileStorage';
import type { SecureStorage } from '../SecureStorage';

const SERVICE_PREFIX = 'app.asterism.';
const INSTALL_MARKER_PATH = 'documents/.installed';

/** Stores each item as the password of its own keychain service. */
export class KeychainStorage implements SecureStorage {
  private initialization: Promise<void> | null = null;

  constructor(private readonly fileStorage: FileStorage) {}

  async getItem(key: string): Promise<string | null> {
    await this.initializeKeychain();
    const credentials = await getGenericPassword({
      service: SERVICE_PREFIX + key,
    }).catch(error => {
      // Android's transfer to a new phone copies the items, but not the key that decrypts them.
      if (error.code === ERROR_CODE.INTERNAL_ERROR) {
        return null;
      }
      throw error;
    });
    return credentials ? credentials.password : null;
  }

  async setItem(key: string, value: string): Promise<void> {
    await this.initializeKeychain();
    const result = await setGenericPassword(key, value, {
      service: SERVICE_PREFIX + key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`Keychain did not store the item: key=${key}`);
    }
  }

  async deleteItem(key: string): Promise<void> {
    await this.initializeKeychain();
    await resetGenericPassword({ service: SERVICE_PREFIX + key });
  }

  /** Runs once per launch, and again after a failure. */
  private initializeKeychain(): Promise<void> {
    this.initialization ??= this.deleteItemsOfPreviousInstall().catch(error => {
      this.initialization = null;
      throw error;
    });
    return this.initialization;
  }

  /** On iOS, keychain items survive an uninstall and the marker file does not. */
  private async deleteItemsOfPreviousInstall(): Promise<void> {
    if (await this.fileStorage.hasFile(INSTALL_MARKER_PATH)) {
      return;
    }
    const services = await getAllGenericPasswordServices();
    await Promise.all(
      services
        .filter(service => service.startsWith(SERVICE_PREFIX))
        .map(service => resetGenericPassword({ service })),
    );
    await this.fileStorage.writeFile(INSTALL_MARKER_PATH, new Uint8Array());
  }
}
