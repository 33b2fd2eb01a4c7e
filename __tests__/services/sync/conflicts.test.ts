import { restoreVersion } from '../../../src/services/history/versions';
import { createSyncContext } from '../../support/createSyncContext';

/** The phone's title "Earlier" has lost to the tablet's "Later". */
async function createConflictContext() {
  const context = await createSyncContext();
  await context.phone.renameObject(context.note.id, 'Earlier');
  await context.tablet.renameObject(context.note.id, 'Later');
  await context.syncDevices();
  const [conflict] = await context.phone.conflictService.listConflicts();
  return { ...context, conflict };
}

test('the later of two concurrent edits wins', async () => {
  const { phone, note } = await createConflictContext();

  expect(await phone.findTitle(note.id)).toBe('Later');
});

test.each([
  ['phone', true],
  ['tablet', false],
])(
  'the %s lists the loser as an unseen conflict',
  async (deviceName, isFromThisDevice) => {
    const context = await createConflictContext();

    expect(
      await context[deviceName].conflictService.listConflicts(),
    ).toMatchObject([
      {
        title: 'Earlier',
        sourceKind: 'object',
        isSeen: false,
        isFromThisDevice,
      },
    ]);
  },
);

test('History lists the loser once, as a conflict', async () => {
  const { phone, note } = await createConflictContext();

  const { entries } = await phone.historyService.getHistory(note.id, 30);

  expect(entries).toMatchObject([
    { isCurrent: true, change: { reason: 'sync' } },
    { conflict: { title: 'Earlier' } },
  ]);
});

test('a conflict that is restored from History syncs', async () => {
  const { phone, tablet, note, conflict, syncDevices } =
    await createConflictContext();

  await phone.dataStore.runWrite(transaction =>
    restoreVersion(transaction, {
      objectId: note.id,
      updatedAt: conflict.updatedAt,
      conflictId: conflict.id,
    }),
  );
  await syncDevices();

  expect(await tablet.findTitle(note.id)).toBe('Earlier');
});

test('a seen conflict stays seen when everything is pulled again', async () => {
  const { phone, conflict } = await createConflictContext();
  await phone.conflictService.markConflictsSeen([conflict.id]);

  await phone.syncService.setMode('off');
  await phone.syncService.setMode('cloud');
  await phone.syncNow();

  expect(await phone.conflictService.listConflicts()).toMatchObject([
    { isSeen: true },
  ]);
});

test('a sequential edit adds the replaced version to History', async () => {
  const { phone, tablet, note, syncDevices } = await createSyncContext();
  await tablet.renameObject(note.id, 'Edited');

  await syncDevices();

  expect(
    await phone.selectRows('SELECT title, reason FROM object_versions'),
  ).toEqual([{ title: 'Draft', reason: 'sync' }]);
});

test('unsaved typing takes part in the conflict', async () => {
  const { phone, tablet, note } = await createSyncContext();
  await tablet.renameObject(note.id, 'Later');
  await tablet.syncNow();
  const { session, openSession } = phone.editingService.createSession({
    objectId: note.id,
  });
  const closeSession = openSession();
  phone.interceptNextResponse(async () =>
    session.updateObject(object => ({ ...object, title: 'Typed' })),
  );

  await phone.syncNow();
  await closeSession();

  expect(await phone.conflictService.listConflicts()).toMatchObject([
    { title: 'Typed' },
  ]);
});

test('restoring the conflict of a universe keeps the name that it replaces', async () => {
  const { phone, tablet, universe, syncDevices } = await createSyncContext();
  await phone.universeService.updateUniverse(universe.id, { name: 'Earlier' });
  await tablet.universeService.updateUniverse(universe.id, { name: 'Later' });
  await syncDevices();
  const [conflict] = await phone.conflictService.listConflicts();

  await phone.conflictService.restoreConflict(conflict.id);

  expect(await phone.universeService.listUniverses()).toMatchObject([
    { name: 'Earlier' },
  ]);
  expect(await phone.conflictService.listConflicts()).toMatchObject([
    { title: 'Later', isSeen: true },
    { title: 'Earlier', isSeen: true },
  ]);
});

test('an edit on a restored database does not silently replace a newer one of the same phone', async () => {
  const { phone, note } = await createSyncContext();
  // Copies of these two tables stand in for a backup of the database file.
  const connection = await phone.platform.sqlDriver.openConnection();
  await connection.executeSql(
    'CREATE TABLE saved_revisions AS SELECT * FROM record_revisions',
    [],
  );
  await connection.executeSql(
    'CREATE TABLE saved_preferences AS SELECT * FROM preferences',
    [],
  );
  await phone.renameObject(note.id, 'After the backup');
  await phone.syncNow();
  await connection.executeSql(
    'REPLACE INTO record_revisions SELECT * FROM saved_revisions',
    [],
  );
  await connection.executeSql(
    'REPLACE INTO preferences SELECT * FROM saved_preferences',
    [],
  );
  await phone.restartApp();
  phone.clock.advanceTime(1000);

  await phone.renameObject(note.id, 'After the restore');
  await phone.syncNow();

  expect(await phone.conflictService.listConflicts()).toMatchObject([
    { title: 'After the backup' },
  ]);
});

test('a restart keeps the device id', async () => {
  const { phone } = await createSyncContext();
  const deviceId = await phone.platform.secureStorage.getItem('deviceId');

  await phone.restartApp();

  expect(await phone.platform.secureStorage.getItem('deviceId')).toBe(deviceId);
});
