import { strFromU8, strToU8 } from 'fflate';
import type { Database } from '../../database/Database';
import { StorageError } from '../../models/storageErrors';
import { checkpointPreference } from '../../models/sync';
import type { Platform } from '../../platform/Platform';
import { PreferenceRepository } from '../../repositories/PreferenceRepository';

const DEVICE_ID_KEY = 'deviceId';
const CHECKPOINT_PATH = 'cache/sync/checkpoint';

/**
 * A write claims to have seen every earlier write with its `deviceId`. That is
 * false once the database was restored or replaced, and the keychain can survive both.
 * So the id is valid only while the database has the same checkpoint as a
 * file that backups exclude. A needless new id is harmless.
 */
export class DeviceIdentity {
  constructor(
    private readonly database: Database,
    private readonly platform: Platform,
  ) {}

  async loadDeviceId(): Promise<string> {
    const storedId = await this.platform.secureStorage.getItem(DEVICE_ID_KEY);
    if (storedId !== null && (await this.isCheckpointCurrent())) {
      return storedId;
    }
    return this.renewDeviceId();
  }

  async renewDeviceId(): Promise<string> {
    const { idGenerator, secureStorage } = this.platform;
    const deviceId = idGenerator.createId();
    await secureStorage.setItem(DEVICE_ID_KEY, deviceId);
    // The app must open on a full disk. Sync renews the checkpoint before it pushes.
    await this.renewCheckpoint().catch(error => {
      if (!(error instanceof StorageError && error.reason === 'full')) {
        throw error;
      }
    });
    return deviceId;
  }

  /** Must complete before revisions leave the device. */
  async renewCheckpoint(): Promise<void> {
    const { fileStorage, idGenerator } = this.platform;
    const checkpoint = idGenerator.createId();
    await this.database.runExclusive(sql =>
      new PreferenceRepository(sql).storeValue(
        checkpointPreference,
        checkpoint,
      ),
    );
    await fileStorage.writeFile(CHECKPOINT_PATH, strToU8(checkpoint));
  }

  private async isCheckpointCurrent(): Promise<boolean> {
    const { fileStorage } = this.platform;
    const checkpoint = await this.database.runExclusive(sql =>
      new PreferenceRepository(sql).getValue(checkpointPreference),
    );
    return (
      (await fileStorage.hasFile(CHECKPOINT_PATH)) &&
      strFromU8(await fileStorage.readFile(CHECKPOINT_PATH)) === checkpoint
    );
  }
}
