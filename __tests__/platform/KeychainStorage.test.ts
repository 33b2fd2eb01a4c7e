import {
  getAllGenericPasswordServices,
  getGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { createMemoryFileStorage } from '../../dev/node/createMemoryFileStorage';
import { KeychainStorage } from '../../src/platform/native/KeychainStorage';

const mockCredentials = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only' },
  ERROR_CODE: { INTERNAL_ERROR: 'E_INTERNAL_ERROR' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'no-auth' },
  getAllGenericPasswordServices: jest.fn(async () => [
    ...mockCredentials.keys(),
  ]),
  getGenericPassword: jest.fn(
    async ({ service }) => mockCredentials.get(service) ?? false,
  ),
  resetGenericPassword: async ({ service }) => mockCredentials.delete(service),
  setGenericPassword: jest.fn(async (username, password, { service }) => {
    mockCredentials.set(service, { username, password });
    return { service };
  }),
}));

let fileStorage;
let storage;

beforeEach(() => {
  mockCredentials.clear();
  fileStorage = createMemoryFileStorage();
  storage = new KeychainStorage(fileStorage);
});

test('returns null for a missing item', async () => {
  await storage.setItem('other', 'secret');

  expect(await storage.getItem('token')).toBeNull();
});

test('keeps an item across a restart', async () => {
  await storage.setItem('token', 'secret');

  expect(await new KeychainStorage(fileStorage).getItem('token')).toBe(
    'secret',
  );
});

test('discards an item from a previous install', async () => {
  await storage.setItem('token', 'secret');

  const reinstalledStorage = new KeychainStorage(createMemoryFileStorage());

  expect(await reinstalledStorage.getItem('token')).toBeNull();
});

test('returns null for an item that cannot be decrypted', async () => {
  getGenericPassword.mockRejectedValueOnce({ code: 'E_INTERNAL_ERROR' });

  expect(await storage.getItem('token')).toBeNull();
});

test.each([
  'E_STORAGE_ACCESS_ERROR',
  'E_AUTH_INTERACTION_NOT_ALLOWED',
  'E_AUTH_INVALIDATED',
])('does not mistake the failure %s for a missing item', async code => {
  getGenericPassword.mockRejectedValueOnce({ code });

  await expect(storage.getItem('token')).rejects.toEqual({ code });
});

test('deletes an item', async () => {
  await storage.setItem('token', 'secret');

  await storage.deleteItem('token');

  expect(await storage.getItem('token')).toBeNull();
});

test('stores items for this device only, without a biometric prompt', async () => {
  await storage.setItem('token', 'secret');

  expect(setGenericPassword).toHaveBeenLastCalledWith('token', 'secret', {
    service: 'app.asterism.token',
    accessible: 'this-device-only',
    storage: 'no-auth',
  });
});

test('rejects when the keychain does not store the item', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(storage.setItem('token', 'secret')).rejects.toThrow(
    'did not store the item: key=token',
  );
});

test('recovers after the keychain was unavailable', async () => {
  getAllGenericPasswordServices.mockRejectedValueOnce(
    new Error('Device is locked'),
  );
  await expect(storage.getItem('token')).rejects.toThrow('Device is locked');

  expect(await storage.getItem('token')).toBeNull();
});
