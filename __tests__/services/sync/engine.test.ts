import { AxiosError } from 'axios';
import { loadSampleData } from '../../../dev/sampleData/loadSampleData';
import { entitlementPreference } from '../../../src/models/preferences';
import { createSyncContext } from '../../support/createSyncContext';

test('every kind of record arrives as it was stored', async () => {
  const { phone, tablet, syncDevices } = await createSyncContext();
  await phone.preferenceService.setPreference(entitlementPreference, 'full');
  await loadSampleData(phone.services);
  const readTables = device =>
    Promise.all(
      [
        'SELECT * FROM universes ORDER BY id',
        'SELECT * FROM object_types ORDER BY id',
        'SELECT * FROM links ORDER BY id',
        'SELECT * FROM saved_queries ORDER BY id',
        'SELECT * FROM type_counts',
        'SELECT id, updated_at, title, fields, body FROM objects JOIN object_bodies ON object_row_id = row_id ORDER BY id',
      ].map(statement => device.selectRows(statement)),
    );

  await syncDevices();

  expect(await readTables(tablet)).toEqual(await readTables(phone));
});

test('pulled records ignore the free limits', async () => {
  const { phone, tablet, syncDevices } = await createSyncContext();
  await phone.createUniverse('A');
  await phone.createUniverse('B');
  await tablet.createUniverse('C');

  await syncDevices();

  expect(await phone.universeService.listUniverses()).toHaveLength(4);
});

test('an edit made while its record is in flight is pushed too', async () => {
  const { phone, tablet, note, syncDevices } = await createSyncContext();
  await phone.renameObject(note.id, 'First');
  phone.interceptNextResponse(() => phone.renameObject(note.id, 'Second'));

  await syncDevices();

  expect(await tablet.findTitle(note.id)).toBe('Second');
});

test('reports no progress for an edit made while a page is in flight', async () => {
  const { phone, note } = await createSyncContext();
  await phone.renameObject(note.id, 'First');
  phone.interceptNextResponse(() => phone.renameObject(note.id, 'Second'));
  const progressValues = new Set();
  phone.syncService.subscribeToStatus(({ progress }) =>
    progressValues.add(progress),
  );

  await phone.syncNow();

  expect([...progressValues]).toEqual([null]);
});

test('reports progress after each page of a large sync', async () => {
  const { account, phone, tablet } = await createSyncContext();
  await phone.createUniverse('A');
  await phone.createUniverse('B');
  await phone.syncNow();
  account.recordStore.pageSize = 1;
  const listener = jest.fn();
  tablet.syncService.subscribeToStatus(({ progress }) => listener(progress));

  await tablet.syncNow();

  expect(listener).toHaveBeenCalledWith({
    uploadedCount: 0,
    downloadedCount: 1,
  });
});

describe.each([
  [{ isOffline: true }, 'offline', 'api.errors.offline'],
  [{ delayMs: 20_000 }, 'failed', 'api.errors.timeout'],
  [{ refusalStatus: 409 }, 'failed', 'api.errors.conflict'],
  [{ refusalStatus: 413 }, 'failed', 'api.errors.tooLarge'],
  [{ refusalStatus: 429 }, 'failed', 'api.errors.rateLimited'],
  [{ refusalStatus: 500 }, 'failed', 'api.errors.server'],
])('with the switches %j', (switches, state, messageKey) => {
  async function createFailedContext() {
    const context = await createSyncContext();
    await context.phone.renameObject(context.note.id, 'Edited');
    context.server.setSwitches(switches);
    await context.phone.syncNow();
    return context;
  }

  test('the status has the error and the waiting edit', async () => {
    const { phone } = await createFailedContext();

    expect(phone.syncService.getStatus()).toMatchObject({
      state,
      error: { messageKey },
      pendingCount: 1,
    });
  });

  test('the edit arrives once the server recovers', async () => {
    const { server, tablet, note, syncDevices } = await createFailedContext();

    server.setSwitches({ isOffline: false, delayMs: 0, refusalStatus: null });
    await syncDevices();

    expect(await tablet.findTitle(note.id)).toBe('Edited');
  });
});

describe('a rejected record', () => {
  async function createRejectedContext() {
    const context = await createSyncContext();
    context.account.recordStore.isOverQuota = true;
    await context.phone.renameObject(context.note.id, 'Edited');
    await context.phone.syncNow();
    return context;
  }

  test('is listed with its reason', async () => {
    const { phone, note } = await createRejectedContext();

    expect(await phone.syncService.listRejections()).toEqual([
      { id: note.id, kind: 'object', title: 'Edited', reason: 'quotaExceeded' },
    ]);
  });

  test('is pushed again by the next manual sync', async () => {
    const { account, tablet, note, syncDevices } =
      await createRejectedContext();

    account.recordStore.isOverQuota = false;
    await syncDevices();

    expect(await tablet.findTitle(note.id)).toBe('Edited');
  });

  test('does not block a page that a proxy refuses as a whole', async () => {
    const { phone, tablet, note, syncDevices } = await createSyncContext();
    const sendRequest = phone.httpAdapter.getMockImplementation();
    const refusal = new AxiosError('Refused', undefined, undefined, undefined, {
      status: 413,
    });
    phone.httpAdapter.mockImplementation(config =>
      config.data.includes('Oversized')
        ? Promise.reject(refusal)
        : sendRequest(config),
    );
    await phone.renameObject(note.id, 'Oversized');
    await phone.createUniverse('Home');

    await syncDevices();

    expect(await tablet.universeService.listUniverses()).toHaveLength(2);
    expect(await phone.syncService.listRejections()).toMatchObject([
      { title: 'Oversized', reason: 'tooLarge' },
    ]);
  });
});

test('pushes everything again after the server was restored from a backup', async () => {
  const { account, phone, tablet, note, syncDevices } =
    await createSyncContext();
  const restoreBackup = account.recordStore.createBackup();
  await phone.renameObject(note.id, 'Edited');
  await phone.syncNow();

  restoreBackup();
  await syncDevices();

  expect(await tablet.findTitle(note.id)).toBe('Edited');
});

test('turning sync off discards the response in flight', async () => {
  const { phone, tablet, note } = await createSyncContext();
  await tablet.renameObject(note.id, 'Edited');
  await tablet.syncNow();
  phone.interceptNextResponse(() => phone.syncService.setMode('off'));

  await phone.syncNow();

  expect(await phone.findTitle(note.id)).toBe('Draft');
});

test('turning sync on again queues every record', async () => {
  const { phone } = await createSyncContext();

  await phone.syncService.setMode('off');
  await phone.syncService.setMode('cloud');

  expect(phone.syncService.getStatus().pendingCount).toBe(2);
});
