import type { IdGenerator } from '../platform/IdGenerator';
import type { SecureStorage } from '../platform/SecureStorage';

const DEVICE_ID_KEY = 'deviceId';

/** The id is in secure storage, which backups do not copy: two phones with one id lose edits. */
export async function loadDeviceId(
  secureStorage: SecureStorage,
  idGenerator: IdGenerator,
): Promise<string> {
  const storedId = await secureStorage.getItem(DEVICE_ID_KEY);
  if (storedId !== null) {
    return storedId;
  }
  const deviceId = idGenerator.createId();
  await secureStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}
