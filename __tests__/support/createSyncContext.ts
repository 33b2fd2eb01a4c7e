import { connectInProcess } from '../../dev/memoryServer/connectInProcess';
import { MemoryServer } from '../../dev/memoryServer/MemoryServer';
import { MemoryNetworkStatus } from '../../dev/node/MemoryNetworkStatus';
import { createServices } from '../../src/services/createServices';
import { createEmptyTestContext } from './createTestContext';

export const EMAIL = 'mika@example.com';

/** A signed-out test context whose requests go to `server`. It syncs only when a test calls `syncNow`. */
export async function createTestDevice(server: MemoryServer) {
  const connection = connectInProcess(server);
  const httpAdapter = jest.fn(connection.httpAdapter);
  const openSocket = jest.fn(connection.openSocket);
  const networkStatus = new MemoryNetworkStatus();
  const context = await createEmptyTestContext({
    platform: {
      networkStatus,
      serverConnection: { ...connection, httpAdapter, openSocket },
    },
  });

  const device = {
    ...context,
    httpAdapter,
    openSocket,
    networkStatus,
    syncNow: () => device.syncService.syncNow(),
    async signIn(email = EMAIL) {
      await device.accountService.requestCode(email);
      await device.accountService.verifyCode(
        server.signInStore.getLatestMail(email).code,
      );
    },
    /** Creates the services again, over the same database, keychain and files. */
    async restartApp() {
      const services = await createServices(context.platform);
      Object.assign(device, services, { services });
    },
    renameObject: (objectId: string, title: string) =>
      device.objectService.updateObject(objectId, object => ({
        ...object,
        title,
      })),
    findTitle: async (objectId: string) =>
      (await device.objectService.findObject(objectId))?.title ?? null,
    /** Runs `action` after the server has handled the next request, and before the response arrives. */
    interceptNextResponse(action: () => Promise<unknown>) {
      httpAdapter.mockImplementationOnce(async config => {
        const response = await connection.httpAdapter(config);
        await action();
        return response;
      });
    },
  };
  return device;
}

/** A signed-in device on a new server, with no calls recorded in `httpAdapter`. */
export async function createSignedInDevice() {
  const server = new MemoryServer();
  const device = await createTestDevice(server);
  await device.signIn();
  device.httpAdapter.mockClear();
  return { ...device, server, account: server.getOrCreateAccount(EMAIL) };
}

/** Two synced devices of one account, which holds the universe "Studio" and the note "Draft". */
export async function createSyncContext() {
  const server = new MemoryServer();

  async function addDevice() {
    const device = await createTestDevice(server);
    await device.signIn();
    await device.syncNow();
    return device;
  }

  const phone = await addDevice();
  const universe = await phone.createUniverse('Studio');
  const note = await phone.objectService.createObject({
    universeId: universe.id,
    typeId: 'note',
    title: 'Draft',
  });
  await phone.syncNow();
  const tablet = await addDevice();
  // The tablet's edits are the later ones.
  phone.clock.advanceTime(1000);
  tablet.clock.advanceTime(2000);

  async function syncDevices() {
    await phone.syncNow();
    await tablet.syncNow();
    await phone.syncNow();
  }

  const account = server.getOrCreateAccount(EMAIL);
  return {
    server,
    account,
    phone,
    tablet,
    universe,
    note,
    addDevice,
    syncDevices,
  };
}
