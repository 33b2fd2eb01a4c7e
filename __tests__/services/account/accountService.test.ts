import { MemoryServer } from '../../../dev/memoryServer/MemoryServer';
import {
  appearancePreference,
  entitlementPreference,
} from '../../../src/models/preferences';
import { listChangedTags } from '../../../src/store/tags';
import {
  createSyncContext,
  createTestDevice,
  EMAIL,
} from '../../support/createSyncContext';
import { createEmptyTestContext } from '../../support/createTestContext';

const OTHER_EMAIL = 'noor@example.com';

describe('without an account', () => {
  test('makes no request', async () => {
    const device = await createTestDevice(new MemoryServer());
    await device.accountService.skipSignIn();
    device.syncService.startAutomaticSync();

    await device.createUniverse('Studio');
    await device.syncNow();

    expect(device.httpAdapter).not.toHaveBeenCalled();
    expect(device.openSocket).not.toHaveBeenCalled();
  });

  test('skipping survives a restart', async () => {
    const device = await createTestDevice(new MemoryServer());
    await device.accountService.skipSignIn();

    await device.restartApp();

    expect(device.accountService.getState().status).toBe('skipped');
  });
});

describe('sign-in', () => {
  test('the link works after a restart', async () => {
    const server = new MemoryServer();
    const device = await createTestDevice(server);
    await device.accountService.requestCode(EMAIL);
    await device.restartApp();

    await device.accountService.verifyLink(
      server.signInStore.getLatestMail().linkToken,
    );

    expect(device.accountService.getState()).toEqual({
      status: 'signedIn',
      email: EMAIL,
      pendingEmail: null,
      switchEmail: null,
    });
  });

  test.each([
    ['requestCode', 'mika', 'api.signIn.invalidEmail'],
    ['requestCode', 'mi..ka@example.com', 'api.signIn.invalidEmail'],
    ['verifyCode', '12345', 'api.signIn.invalidCode'],
    ['verifyLink', 'token', 'api.signIn.noRequest'],
  ])('%s(%j) rejects with %s', async (method, input, messageKey) => {
    const { accountService } = await createTestDevice(new MemoryServer());

    await expect(accountService[method](input)).rejects.toMatchObject({
      messageKey,
    });
  });

  test('data made before the first sign-in joins the account', async () => {
    const { server, phone } = await createSyncContext();
    const device = await createTestDevice(server);
    await device.createUniverse('Home');

    await device.signIn();
    await device.syncNow();
    await phone.syncNow();

    expect(await phone.universeService.listUniverses()).toHaveLength(2);
  });
});

describe('the session', () => {
  test('survives a restart', async () => {
    const { phone } = await createSyncContext();

    await phone.restartApp();

    expect(phone.accountService.getState().status).toBe('signedIn');
  });

  test('expires on a 401', async () => {
    const { server, phone } = await createSyncContext();
    server.setSwitches({ refusalStatus: 401 });

    await phone.syncNow();

    expect(phone.accountService.getState()).toMatchObject({
      status: 'expired',
      email: EMAIL,
    });
  });

  test('ends on sign-out while offline', async () => {
    const { server, phone } = await createSyncContext();
    server.setSwitches({ isOffline: true });

    await phone.accountService.signOut();

    expect(await phone.platform.secureStorage.getItem('session')).toBeNull();
  });

  test('uploads the edits that were made while signed out', async () => {
    const { phone, tablet, note, syncDevices } = await createSyncContext();
    await phone.accountService.signOut();
    await phone.renameObject(note.id, 'Edited');

    await phone.signIn();
    await syncDevices();

    expect(await tablet.findTitle(note.id)).toBe('Edited');
  });

  test('is not resumed by a reinstall that finds the token in the keychain', async () => {
    const { phone } = await createSyncContext();

    const { accountService } = await createEmptyTestContext({
      platform: { secureStorage: phone.platform.secureStorage },
    });

    expect(accountService.getSession()).toBeNull();
  });

  test('is expired in a database that was restored without its keychain', async () => {
    const { phone } = await createSyncContext();

    const { accountService } = await createEmptyTestContext({
      platform: { sqlDriver: phone.platform.sqlDriver },
    });

    expect(accountService.getState().status).toBe('expired');
  });
});

describe('a different account', () => {
  async function createSwitchContext() {
    const context = await createSyncContext();
    await context.phone.renameObject(context.note.id, 'Unsent');
    await context.phone.accountService.signOut();
    await context.phone.signIn(OTHER_EMAIL);
    return context;
  }

  test('waits for confirmation', async () => {
    const { phone } = await createSwitchContext();

    expect(phone.accountService.getState()).toMatchObject({
      status: 'signedOut',
      email: EMAIL,
      switchEmail: OTHER_EMAIL,
    });
  });

  test('leaves the data when it is cancelled', async () => {
    const { phone, note } = await createSwitchContext();

    await phone.accountService.cancelSignIn();

    expect(await phone.findTitle(note.id)).toBe('Unsent');
  });

  test('never receives the previous data', async () => {
    const { server, phone } = await createSwitchContext();

    await phone.accountService.confirmAccountSwitch();
    await phone.syncNow();

    expect(phone.syncService.getStatus().state).toBe('synced');
    expect(
      server.getOrCreateAccount(OTHER_EMAIL).recordStore.listRecords(),
    ).toEqual([]);
  });

  test('never receives the unsaved draft of an open editor', async () => {
    const { phone, note } = await createSwitchContext();
    const { session, openSession } = phone.editingService.createSession({
      newObject: { universeId: note.universeId, typeId: 'text' },
    });
    const closeSession = openSession();
    session.updateBody(() => ({ text: 'Private' }), { coalesceKey: 'text' });

    await phone.accountService.confirmAccountSwitch();
    await closeSession();

    expect(await phone.syncService.countUnsyncedChanges()).toBe(0);
  });

  test.each([
    'universes',
    'objects',
    'object_bodies',
    'title_search',
    'type_counts',
  ])('starts with an empty table %s', async tableName => {
    const { phone } = await createSwitchContext();

    await phone.accountService.confirmAccountSwitch();

    expect(await phone.selectRows(`SELECT 1 FROM ${tableName}`)).toEqual([]);
  });

  test('invalidates every cached object', async () => {
    const { phone } = await createSwitchContext();
    const changedTags = [];
    phone.dataStore.subscribeToChanges(changes =>
      changedTags.push(...listChangedTags(changes)),
    );

    await phone.accountService.confirmAccountSwitch();

    expect(changedTags).toContainEqual({ type: 'objectIds' });
  });

  test('keeps the appearance', async () => {
    const { phone } = await createSwitchContext();
    await phone.preferenceService.setPreference(appearancePreference, 'dark');

    await phone.accountService.confirmAccountSwitch();

    expect(
      await phone.preferenceService.getPreference(appearancePreference),
    ).toBe('dark');
  });
});

test('every record counts as unsynced after the account is deleted', async () => {
  const { phone } = await createSyncContext();

  await phone.accountService.deleteAccount();

  expect(await phone.syncService.countUnsyncedChanges()).toBe(2);
});

test('the data joins an account that was deleted and created again', async () => {
  const { phone, note, addDevice } = await createSyncContext();
  await phone.accountService.deleteAccount();

  await phone.signIn();
  await phone.syncNow();

  const newDevice = await addDevice();
  expect(await newDevice.findTitle(note.id)).toBe('Draft');
});

test.each([
  ['free', ['full'], 'full'],
  ['free', ['full', 'free'], 'free'],
  ['full', ['free'], 'full'],
  ['full', ['full', 'free'], 'full'],
])(
  'a %s device whose account reports %j is %s',
  async (localEntitlement, accountEntitlements, expected) => {
    const { account, phone } = await createSyncContext();
    await phone.preferenceService.setPreference(
      entitlementPreference,
      localEntitlement,
    );

    for (const entitlement of accountEntitlements) {
      account.user.entitlement = entitlement;
      await phone.syncNow();
    }

    expect(
      await phone.preferenceService.getPreference(entitlementPreference),
    ).toBe(expected);
  },
);
